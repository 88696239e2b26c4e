import type { Database } from '../types/dependencies';
import type { ReadingType } from '../types/reading';
import type { LocalDate } from '../types/time';
import { insertRows } from './sql';

/** A date whose daily values no longer match the stored readings of `type`. */
export interface PendingDate {
  date: LocalDate;
  type: ReadingType;
}

export async function addPendingDates(
  database: Database,
  types: readonly ReadingType[],
  dates: readonly LocalDate[],
): Promise<void> {
  const rows = dates.flatMap((date) => types.map((type) => [date, type]));
  await insertRows(database, 'INSERT OR IGNORE INTO pending_dates', ['date', 'type'], rows);
}

export function loadPendingDates(database: Database, lastDate: LocalDate): Promise<PendingDate[]> {
  return database.getAllAsync(
    'SELECT date, type FROM pending_dates WHERE date <= ? ORDER BY date',
    [lastDate],
  );
}

export async function deletePendingDatesBefore(database: Database, date: LocalDate): Promise<void> {
  await database.runAsync('DELETE FROM pending_dates WHERE date < ?', [date]);
}
