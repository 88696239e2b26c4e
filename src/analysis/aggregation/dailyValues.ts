import { greatest, mean, sum } from 'd3-array';

import { DAY_MS } from '../../constants/time';
import type { Measurement, ReadingSource } from '../../types/reading';
import type { Instant } from '../../types/time';
import { dropOverlappedReadings, groupBySource, type SourceGroup } from './sourcePriority';
import { getWallEnd, getWallMidpoint, getWallStart, isOnDate } from './wallTimes';

export interface DailyValue {
  value: number;
  sampleCount: number;
  source: ReadingSource;
  settledAt?: Instant;
}

/** `readings` are counted readings, and may include some of the neighbouring dates. */
export type Reducer = (readings: readonly Measurement[], wallMidnight: number) => DailyValue | null;

/** The fraction of a reading's value that belongs to the date. */
type ShareGetter = (reading: Measurement, wallMidnight: number) => number;

const getShareByStart: ShareGetter = (reading, wallMidnight) =>
  Number(isOnDate(getWallStart(reading), wallMidnight));

const getProportionalShare: ShareGetter = (reading, wallMidnight) => {
  const start = getWallStart(reading);
  const end = getWallEnd(reading);
  if (end <= start) return getShareByStart(reading, wallMidnight);
  const overlap = Math.min(end, wallMidnight + DAY_MS) - Math.max(start, wallMidnight);
  return Math.max(overlap, 0) / (end - start);
};

function sumGroup(group: SourceGroup, wallMidnight: number, getShare: ShareGetter): DailyValue {
  let value = 0;
  let sampleCount = 0;
  for (const reading of group.readings) {
    const share = getShare(reading, wallMidnight);
    value += reading.value * share;
    if (share > 0) sampleCount += 1;
  }
  return { value, sampleCount, source: group.source };
}

function sumWithoutOverlaps(
  groups: readonly SourceGroup[],
  wallMidnight: number,
  getShare: ShareGetter,
): DailyValue | null {
  const parts = dropOverlappedReadings(groups).map((group) =>
    sumGroup(group, wallMidnight, getShare),
  );
  const largestPart = greatest(parts, (part) => part.value);
  if (!largestPart || largestPart.value === 0) return null;
  return {
    value: sum(parts, (part) => part.value),
    sampleCount: sum(parts, (part) => part.sampleCount),
    source: largestPart.source,
  };
}

/** The sum after the overlap rule, and never less than any one source's own total. */
export const computeDailyTotal: Reducer = (readings, wallMidnight) => {
  const groups = groupBySource(readings);
  let total = sumWithoutOverlaps(groups, wallMidnight, getProportionalShare);
  // The first group loses no reading, so its own total cannot be the larger one.
  for (const group of groups.slice(1)) {
    const ownTotal = sumGroup(group, wallMidnight, getProportionalShare);
    if (ownTotal.value > (total?.value ?? 0)) total = ownTotal;
  }
  return total;
};

export const computeWorkoutTotal: Reducer = (readings, wallMidnight) =>
  sumWithoutOverlaps(groupBySource(readings), wallMidnight, getShareByStart);

function computeMean(readings: readonly Measurement[]): DailyValue | null {
  const [source] = readings;
  const value = mean(readings, (reading) => reading.value);
  return source && value !== undefined ? { value, sampleCount: readings.length, source } : null;
}

export function computeTopSourceMean(readings: readonly Measurement[]): DailyValue | null {
  return computeMean(groupBySource(readings)[0]?.readings ?? []);
}

export const computeDailyMean: Reducer = (readings, wallMidnight) =>
  computeTopSourceMean(
    readings.filter((reading) => isOnDate(getWallMidpoint(reading), wallMidnight)),
  );

export const computeMeanByEnd: Reducer = (readings, wallMidnight) =>
  computeMean(readings.filter((reading) => isOnDate(getWallEnd(reading), wallMidnight)));

export const findLatestValue: Reducer = (readings, wallMidnight) => {
  const sameDate = readings.filter((reading) => isOnDate(getWallEnd(reading), wallMidnight));
  const latest = greatest(sameDate, (reading) => reading.end);
  return latest ? { value: latest.value, sampleCount: sameDate.length, source: latest } : null;
};
