import { MAXIMUM_READING_DURATION_MS } from '../../constants/analysis';
import { READING_TYPES } from '../../constants/sourceTypes';
import type { Measurement, ReadingType } from '../../types/reading';
import type { Instant } from '../../types/time';

export type RejectionReason = 'future' | 'reversed' | 'tooLong' | 'outOfRange' | 'unknownStage';

/** Why the analysis leaves `reading` out at `now`; null when it counts. */
export function findRejectionReason(
  type: ReadingType,
  { start, end, value, sleepStage }: Measurement,
  now: Instant,
): RejectionReason | null {
  const { validRange } = READING_TYPES[type];
  if (start > now) return 'future';
  if (end < start) return 'reversed';
  if (end - start > MAXIMUM_READING_DURATION_MS) return 'tooLong';
  // Negated, so that NaN is out of range.
  if (!(value >= validRange[0] && value <= validRange[1])) return 'outOfRange';
  return sleepStage === 'unknown' ? 'unknownStage' : null;
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareReadings(a: Measurement, b: Measurement): number {
  return (
    a.start - b.start ||
    a.end - b.end ||
    a.value - b.value ||
    compareText(a.sourceId, b.sourceId) ||
    compareText(a.sleepStage ?? '', b.sleepStage ?? '')
  );
}

/** The valid readings in order of start, with equal readings of one source counted once. */
export function selectCountedReadings(
  type: ReadingType,
  readings: readonly Measurement[],
  now: Instant,
): Measurement[] {
  return readings
    .filter((reading) => findRejectionReason(type, reading, now) === null)
    .sort(compareReadings)
    .filter((reading, index, sorted) => {
      const previous = sorted[index - 1];
      return previous === undefined || compareReadings(previous, reading) !== 0;
    });
}
