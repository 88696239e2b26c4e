import { greatest, sum } from 'd3-array';

import {
  DEFAULT_NIGHT_END_MS,
  MAIN_SESSION_MINIMUM_MS,
  SLEEP_SETTLING_MS,
} from '../../constants/analysis';
import { MINUTE_MS } from '../../constants/time';
import type { AuxiliaryMetric, Metric } from '../../types/metric';
import type { Measurement, ReadingType } from '../../types/reading';
import { getMinuteOfDay, toWallTime } from '../../utils/localDate';
import { computeTopSourceMean, type DailyValue } from './dailyValues';
import { getMidpoint, mergeIntervals, sumDurations } from './intervals';
import { buildSleepSessions, type SleepSession } from './sleepSessions';
import { getWallEnd, getWallMidpoint, isOnDate } from './wallTimes';

export type ValuesByMetric = Partial<Record<Metric | AuxiliaryMetric, DailyValue | null>>;

function computeSessionMean(
  readings: readonly Measurement[],
  session: SleepSession,
): DailyValue | null {
  const mean = computeTopSourceMean(
    readings.filter((reading) => {
      const midpoint = getMidpoint(reading);
      return midpoint >= session.start && midpoint <= session.end;
    }),
  );
  return mean && { ...mean, settledAt: session.end + SLEEP_SETTLING_MS };
}

function computeDefaultNightMean(
  readings: readonly Measurement[],
  wallMidnight: number,
): DailyValue | null {
  const wallNightEnd = wallMidnight + DEFAULT_NIGHT_END_MS;
  const nightReadings = readings.filter((reading) => {
    const wallMidpoint = getWallMidpoint(reading);
    return wallMidpoint >= wallMidnight && wallMidpoint <= wallNightEnd;
  });
  const mean = computeTopSourceMean(nightReadings);
  const utcOffset = nightReadings.at(-1)?.endOffset ?? 0;
  return mean && { ...mean, settledAt: wallNightEnd - utcOffset * MINUTE_MS };
}

function computeTimeInBed(
  readings: readonly Measurement[],
  wallMidnight: number,
): DailyValue | null {
  const inBed = readings.filter(
    (reading) => reading.sleepStage === 'inBed' && isOnDate(getWallEnd(reading), wallMidnight),
  );
  const [source] = inBed;
  const value = sumDurations(mergeIntervals(inBed)) / MINUTE_MS;
  return source ? { value, sampleCount: inBed.length, source } : null;
}

/** Sleep and the vitals that are averaged over it, for the night that ends on the date. */
export function computeNightValues(
  getReadings: (type: ReadingType) => readonly Measurement[],
  wallMidnight: number,
): ValuesByMetric {
  const sleepReadings = getReadings('sleep');
  const sessions = buildSleepSessions(sleepReadings).filter(({ end, endOffset }) =>
    isOnDate(toWallTime(end, endOffset), wallMidnight),
  );
  const main = greatest(sessions, ({ asleepMs }) => asleepMs);
  if (!main || main.asleepMs < MAIN_SESSION_MINIMUM_MS) {
    return {
      timeInBedOnly: main ? null : computeTimeInBed(sleepReadings, wallMidnight),
      respiratoryRate: computeDefaultNightMean(getReadings('respiratoryRate'), wallMidnight),
      bloodOxygen: computeDefaultNightMean(getReadings('bloodOxygen'), wallMidnight),
    };
  }

  const shared = {
    source: main.source,
    sampleCount: sum(sessions, ({ sampleCount }) => sampleCount),
    settledAt: main.end + SLEEP_SETTLING_MS,
  };
  const wallMidpoint = toWallTime(getMidpoint(main), main.endOffset);
  return {
    sleepDuration: { ...shared, value: sum(sessions, ({ asleepMs }) => asleepMs) / MINUTE_MS },
    sleepMidpoint: { ...shared, value: getMinuteOfDay(wallMidpoint) },
    bedtime: { ...shared, value: getMinuteOfDay(toWallTime(main.start, main.startOffset)) },
    respiratoryRate: computeSessionMean(getReadings('respiratoryRate'), main),
    bloodOxygen: computeSessionMean(getReadings('bloodOxygen'), main),
  };
}
