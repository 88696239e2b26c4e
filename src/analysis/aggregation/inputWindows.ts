// A date's values depend only on the readings inside its input window, and a changed reading
// invalidates exactly the dates whose windows hold it. So a refresh equals a rebuild.
import { MAXIMUM_READING_DURATION_MS } from '../../constants/analysis';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import type { ReadingType } from '../../types/reading';
import type { LocalDate } from '../../types/time';
import { getWallDate, getWallMidnight } from '../../utils/localDate';

/** How far the window reaches into the neighbouring dates, for overlaps and whole sessions. */
const MARGINS_MS: Partial<Record<ReadingType, number>> = {
  sleep: DAY_MS,
  workouts: DAY_MS,
  respiratoryRate: 12 * HOUR_MS,
  bloodOxygen: 12 * HOUR_MS,
};
const DEFAULT_MARGIN_MS = HOUR_MS;

/** Wall times of a counted reading can be further apart than its instants, across a DST change. */
const MAXIMUM_WALL_DURATION_MS = MAXIMUM_READING_DURATION_MS + 2 * HOUR_MS;

/** A reading is inside when `earliestStart <= wallStart < end` and `wallEnd >= start`. */
export interface InputWindow {
  type: ReadingType;
  earliestStart: number;
  start: number;
  end: number;
}

export interface WallInterval {
  wallStart: number;
  wallEnd: number;
}

export function getInputWindow(type: ReadingType, date: LocalDate): InputWindow {
  const marginMs = MARGINS_MS[type] ?? DEFAULT_MARGIN_MS;
  const start = getWallMidnight(date) - marginMs;
  return {
    type,
    earliestStart: start - MAXIMUM_WALL_DURATION_MS,
    start,
    end: getWallMidnight(date) + DAY_MS + marginMs,
  };
}

/** The dates whose input windows hold one of `intervals`. */
export function listAffectedDates(
  type: ReadingType,
  intervals: readonly WallInterval[],
): LocalDate[] {
  const marginMs = MARGINS_MS[type] ?? DEFAULT_MARGIN_MS;
  const dayNumbers = new Set<number>();
  for (const { wallStart, wallEnd } of intervals) {
    const wallLimit = Math.min(wallEnd, wallStart + MAXIMUM_WALL_DURATION_MS) + marginMs;
    for (let day = Math.floor((wallStart - marginMs) / DAY_MS); day * DAY_MS <= wallLimit; day++) {
      dayNumbers.add(day);
    }
  }
  return [...dayNumbers].map((day) => getWallDate(day * DAY_MS));
}
