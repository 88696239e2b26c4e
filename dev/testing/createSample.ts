import { range } from 'd3-array';

import { MINUTE_MS } from '../../src/constants/time';
import type { HealthSample } from '../../src/types/healthSource';
import type { ReadingSource, SleepStage } from '../../src/types/reading';
import type { LocalDate } from '../../src/types/time';
import { shiftDate } from '../../src/utils/localDate';
import { FakeClock } from '../fakes/FakeClock';
import { WATCH } from '../history/sources';
import { toInstant } from '../history/toInstant';
import { getPastDate, NOW, parseMinuteOfDay, TEST_TIME_ZONE, YESTERDAY } from './testDates';

export const RING: ReadingSource = {
  sourceId: 'com.example.ring',
  sourceName: 'Ring',
  sourceKind: 'app',
};

export const TRACKER_APP: ReadingSource = {
  sourceId: 'com.example.tracker',
  sourceName: 'Tracker',
  sourceKind: 'app',
};

export const MANUAL_ENTRY: ReadingSource = {
  sourceId: 'com.apple.Health',
  sourceName: 'Health',
  sourceKind: 'manual',
};

export interface SampleOptions {
  id?: string;
  /** The date on which the sample ends. The default is yesterday. */
  date?: LocalDate;
  source?: ReadingSource;
  sleepStage?: SleepStage;
  /** The sample's own zone, in which its times are read. */
  timeZone?: string;
}

const phoneClock = new FakeClock(NOW, TEST_TIME_ZONE);
let sampleCount = 0;

/** `times` is "09:00" or "09:00-09:10". A start later than the end is on the previous date. */
export function createSample(
  value: number,
  times = '12:00',
  { id, date = YESTERDAY, source = WATCH, sleepStage, timeZone }: SampleOptions = {},
): HealthSample {
  const clock = timeZone ? new FakeClock(NOW, timeZone) : phoneClock;
  const [startMinute = 0, endMinute = startMinute] = times.split('-').map(parseMinuteOfDay);
  sampleCount += 1;
  return {
    ...source,
    id: id ?? `sample-${sampleCount}`,
    value,
    start: toInstant(clock, startMinute > endMinute ? shiftDate(date, -1) : date, startMinute),
    end: toInstant(clock, date, endMinute),
    sleepStage: sleepStage ?? null,
    timeZone: timeZone ?? null,
  };
}

export function createSleepSample(times: string, options: SampleOptions = {}): HealthSample {
  const sample = createSample(0, times, { sleepStage: 'asleep', ...options });
  return { ...sample, value: (sample.end - sample.start) / MINUTE_MS };
}

/** One sample at noon on each of the `dayCount` dates before today, with the id "<prefix>-<daysAgo>". */
export function createDailySamples(
  idPrefix: string,
  value: number,
  dayCount: number,
): HealthSample[] {
  return range(dayCount, 0, -1).map((daysAgo) =>
    createSample(value, '12:00', { id: `${idPrefix}-${daysAgo}`, date: getPastDate(daysAgo) }),
  );
}
