import { groups, least, max, pairs, sort } from 'd3-array';

import {
  SCREEN_TIME_LATEST_EVENT_MINIMUM_MS,
  SCREEN_TIME_THRESHOLDS,
} from '../../constants/screenTime';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { ScreenTimeDay, ScreenTimeEvent, ScreenTimeOmission } from '../../types/screenTime';
import type { LocalDate } from '../../types/time';
import { getWallDate, toWallTime } from '../../utils/localDate';

export type RecordedEvent = Omit<ScreenTimeEvent, 'id'>;

const STEPS_BY_THRESHOLD = new Map(
  pairs([0, ...SCREEN_TIME_THRESHOLDS], (previous, minutes) => [minutes, minutes - previous]),
);

function getWallTime({ recordedAt, utcOffset }: RecordedEvent): number {
  return toWallTime(recordedAt, utcOffset);
}

/** The first event of each threshold, by rising minutes. iOS can fire a threshold twice. */
function selectFirstEvents(events: readonly RecordedEvent[]): RecordedEvent[] {
  const thresholds = events.filter(({ kind }) => kind === 'threshold');
  const firstEvents = groups(thresholds, ({ minutes }) => minutes).flatMap(
    ([, repeats]) => least(repeats, ({ recordedAt }) => recordedAt) ?? [],
  );
  return sort(firstEvents, ({ minutes }) => minutes);
}

/**
 * Idle time is the time since midnight minus the usage, and true idle time never falls. Midnight
 * is the origin because the interval's start is reported only when the phone is next used.
 */
function isFasterThanClock(thresholds: readonly RecordedEvent[], wallMidnight: number): boolean {
  const midnight = wallMidnight - (thresholds[0]?.utcOffset ?? 0) * MINUTE_MS;
  let largestIdleMinutes = 0;
  for (const { recordedAt, minutes } of thresholds) {
    const idleMinutes = (recordedAt - midnight) / MINUTE_MS - minutes;
    if (idleMinutes < largestIdleMinutes - (STEPS_BY_THRESHOLD.get(minutes) ?? 0)) return true;
    largestIdleMinutes = Math.max(largestIdleMinutes, idleMinutes);
  }
  return false;
}

function summarizeDay(
  events: readonly RecordedEvent[],
  wallMidnight: number,
  today: LocalDate,
): ScreenTimeDay {
  const date = getWallDate(wallMidnight);
  const thresholds = selectFirstEvents(events);
  const latestTimeOfDay = (max(thresholds, getWallTime) ?? wallMidnight) - wallMidnight;

  let omission: ScreenTimeOmission | null = null;
  if (events.some(({ kind }) => kind === 'connection')) omission = 'connectionDay';
  else if (!events.some(({ kind }) => kind === 'intervalStart')) omission = 'missingStart';
  else if (isFasterThanClock(thresholds, wallMidnight)) omission = 'fasterThanClock';
  else if (date < today && latestTimeOfDay <= SCREEN_TIME_LATEST_EVENT_MINIMUM_MS) {
    omission = 'endedEarly';
  }
  const minutes = thresholds.at(-1)?.minutes ?? 0;
  return { date, minutes, thresholdCount: thresholds.length, omission };
}

/** One entry for each date with an event, in date order. */
export function summarizeScreenTime(
  events: readonly RecordedEvent[],
  today: LocalDate,
): ScreenTimeDay[] {
  return groups(events, (event) => Math.floor(getWallTime(event) / DAY_MS) * DAY_MS)
    .sort(([a], [b]) => a - b)
    .map(([wallMidnight, dayEvents]) => summarizeDay(dayEvents, wallMidnight, today));
}
