import type { Insight } from '../types/analysis';
import type { Database } from '../types/dependencies';
import type { Dimension } from '../types/metric';
import { insertRows } from './sql';

export async function replaceInsights(
  database: Database,
  insights: readonly Insight[],
): Promise<void> {
  await database.runAsync('DELETE FROM insights', []);
  await insertRows(
    database,
    'INSERT INTO insights',
    [
      'id',
      'period',
      'kind',
      'dimensions',
      'metric',
      'direction',
      'second_metric',
      'second_direction',
      'magnitude',
      'text',
      'detail',
      'created_at',
    ],
    insights.map((row) => [
      row.id,
      row.period,
      row.kind,
      JSON.stringify(row.dimensions),
      row.metric,
      row.direction,
      row.secondMetric,
      row.secondDirection,
      row.magnitude,
      row.text,
      row.detail,
      row.createdAt,
    ]),
  );
}

export async function loadInsights(database: Database): Promise<Insight[]> {
  const rows = await database.getAllAsync<Omit<Insight, 'dimensions'> & { dimensions: string }>(
    `SELECT id, period, kind, dimensions, metric, direction, second_metric AS secondMetric,
            second_direction AS secondDirection, magnitude, text, detail, created_at AS createdAt
     FROM insights ORDER BY rowid`,
    [],
  );
  return rows.map((row) => ({ ...row, dimensions: JSON.parse(row.dimensions) as Dimension[] }));
}
