import type { Database } from '../types/dependencies';
import type { Instant, LocalDate } from '../types/time';

/** `update` is the clock at the start of the last update; `analysis` dates the stored results. */
type CheckpointName = 'update' | 'analysis';

export interface Checkpoint {
  now: Instant;
  today: LocalDate;
}

export async function loadCheckpoint(
  database: Database,
  name: CheckpointName,
): Promise<Checkpoint | undefined> {
  const rows = await database.getAllAsync<Checkpoint>(
    'SELECT instant AS now, date AS today FROM checkpoints WHERE name = ?',
    [name],
  );
  return rows[0];
}

export async function saveCheckpoint(
  database: Database,
  name: CheckpointName,
  { now, today }: Checkpoint,
): Promise<void> {
  await database.runAsync(
    'INSERT OR REPLACE INTO checkpoints (name, instant, date) VALUES (?, ?, ?)',
    [name, now, today],
  );
}
