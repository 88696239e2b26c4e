import type { Baseline, Period } from '../types/analysis';
import type { Database } from '../types/dependencies';
import { insertRows } from './sql';

export interface PeriodBaseline {
  period: Period;
  baseline: Baseline;
}

export async function replaceBaselines(
  database: Database,
  baselines: readonly PeriodBaseline[],
): Promise<void> {
  await database.runAsync('DELETE FROM baselines', []);
  await insertRows(
    database,
    'INSERT INTO baselines',
    ['period', 'metric', 'computed_for', 'median', 'mad', 'robust_sd', 'days_used', 'ready'],
    baselines.map(({ period, baseline }) => [
      period,
      baseline.metric,
      baseline.computedFor,
      baseline.median,
      baseline.mad,
      baseline.robustSd,
      baseline.daysUsed,
      baseline.ready,
    ]),
  );
}

export async function loadBaselines(database: Database): Promise<PeriodBaseline[]> {
  type BaselineRow = Omit<Baseline, 'ready'> & { period: Period; ready: number };
  const rows = await database.getAllAsync<BaselineRow>(
    `SELECT period, metric, computed_for AS computedFor, median, mad, robust_sd AS robustSd,
            days_used AS daysUsed, ready
     FROM baselines`,
    [],
  );
  return rows.map(({ period, ready, ...fields }) => ({
    period,
    baseline: { ...fields, ready: ready === 1 },
  }));
}
