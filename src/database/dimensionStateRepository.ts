import type { DimensionState, MetricScore } from '../types/analysis';
import type { Database } from '../types/dependencies';
import { loadBaselines, replaceBaselines } from './baselineRepository';
import { insertRows } from './sql';

/** The JSON of the `evidence` column. Each score's baseline is a row of `baselines`. */
interface Evidence extends Pick<DimensionState, 'progress' | 'days'> {
  metrics: Omit<MetricScore, 'baseline'>[];
}

function serializeEvidence({ progress, days, metrics }: DimensionState): string {
  const scores = metrics.map((score) => ({ ...score, baseline: undefined }));
  return JSON.stringify({ progress, days, metrics: scores } satisfies Evidence);
}

export async function replaceDimensionStates(
  database: Database,
  states: readonly DimensionState[],
): Promise<void> {
  await replaceBaselines(
    database,
    states.flatMap(({ period, metrics }) => metrics.map(({ baseline }) => ({ period, baseline }))),
  );
  await database.runAsync('DELETE FROM dimension_states', []);
  await insertRows(
    database,
    'INSERT INTO dimension_states',
    ['period', 'dimension', 'z', 'state', 'days_available', 'evidence'],
    states.map((row) => [
      row.period,
      row.dimension,
      row.z,
      row.state,
      row.daysAvailable,
      serializeEvidence(row),
    ]),
  );
}

export async function loadDimensionStates(database: Database): Promise<DimensionState[]> {
  const baselines = await loadBaselines(database);
  const rows = await database.getAllAsync<
    Omit<DimensionState, keyof Evidence> & { evidence: string }
  >(
    `SELECT period, dimension, z, state, days_available AS daysAvailable, evidence
     FROM dimension_states ORDER BY rowid`,
    [],
  );
  return rows.map(({ evidence, ...fields }) => {
    const { metrics, progress, days } = JSON.parse(evidence) as Evidence;
    const scores = metrics.flatMap((score) =>
      baselines
        .filter(
          ({ period, baseline }) => period === fields.period && baseline.metric === score.metric,
        )
        .map(({ baseline }) => ({ ...score, baseline })),
    );
    return { ...fields, progress, days, metrics: scores };
  });
}
