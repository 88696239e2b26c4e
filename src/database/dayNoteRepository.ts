import type { Database } from '../types/dependencies';
import type { DayNote } from '../types/metric';
import type { LocalDate } from '../types/time';
import { insertRows } from './sql';

/** Replaces the note of each date in `notes`. An empty note leaves no row. */
export async function saveDayNotes(database: Database, notes: readonly DayNote[]): Promise<void> {
  await insertRows(
    database,
    'INSERT OR REPLACE INTO day_notes',
    ['date', 'tags', 'is_excluded'],
    notes.map(({ date, tags, isExcluded }) => [date, JSON.stringify(tags), isExcluded]),
  );
  await database.runAsync(`DELETE FROM day_notes WHERE tags = '[]' AND NOT is_excluded`, []);
}

export async function loadDayNotes(database: Database): Promise<DayNote[]> {
  const rows = await database.getAllAsync<{ date: LocalDate; tags: string; isExcluded: number }>(
    'SELECT date, tags, is_excluded AS isExcluded FROM day_notes ORDER BY date',
    [],
  );
  return rows.map(({ date, tags, isExcluded }) => ({
    date,
    tags: JSON.parse(tags) as string[],
    isExcluded: isExcluded === 1,
  }));
}
