import type { Database } from '../types/dependencies';
import type { DailyAggregate } from '../types/metric';
import type { DateRange, LocalDate } from '../types/time';
import { insertRows } from './sql';

export type DailyMetricKey = [date: LocalDate, metric: DailyAggregate['metric']];

/** Deletes the rows of `keys`, since a recomputed date may have no value, and adds `aggregates`. */
export async function replaceDailyMetrics(
  database: Database,
  keys: readonly DailyMetricKey[],
  aggregates: readonly DailyAggregate[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM daily_metrics
     WHERE (date, metric) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  await insertRows(
    database,
    'INSERT INTO daily_metrics',
    ['date', 'metric', 'value', 'sample_count', 'source_id', 'source_name', 'settled_at'],
    aggregates.map((row) => [
      row.date,
      row.metric,
      row.value,
      row.sampleCount,
      row.sourceId,
      row.sourceName,
      row.settledAt,
    ]),
  );
}

export function loadDailyMetrics(
  database: Database,
  { from, to }: DateRange,
): Promise<DailyAggregate[]> {
  return database.getAllAsync(
    `SELECT date, metric, value, sample_count AS sampleCount, source_id AS sourceId,
            source_name AS sourceName, settled_at AS settledAt
     FROM daily_metrics WHERE date BETWEEN ? AND ? ORDER BY date`,
    [from, to],
  );
}

export async function listDatesAfter(database: Database, date: LocalDate): Promise<LocalDate[]> {
  const rows = await database.getAllAsync<{ date: LocalDate }>(
    'SELECT DISTINCT date FROM daily_metrics WHERE date > ?',
    [date],
  );
  return rows.map((row) => row.date);
}

export async function deleteDailyMetricsBefore(database: Database, date: LocalDate): Promise<void> {
  await database.runAsync('DELETE FROM daily_metrics WHERE date < ?', [date]);
}
