import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { SCREEN_TIME_THRESHOLDS } from '../../src/constants/screenTime';
import type { ScreenTimeEvent } from '../../src/types/screenTime';
import type { Clock, LocalDate } from '../../src/types/time';
import { getClockDate, shiftDate } from '../../src/utils/localDate';
import { toInstant } from './toInstant';

/** The faults that developers report of iOS's threshold events. */
export type ScreenTimeFault =
  'repeated' | 'burst' | 'atZeroMinutes' | 'stopsAtNoon' | 'missingStart';

export interface ScreenTimePlan {
  minutes: number;
  fault?: ScreenTimeFault;
}

const FIRST_USE_MINUTE = 7 * 60;
const LAST_USE_MINUTE = 23 * 60;

function listEventMinutes(evenMinute: number, fault: ScreenTimeFault | undefined): number[] {
  switch (fault) {
    case 'repeated':
      return [evenMinute, evenMinute + 1];
    case 'burst':
      return [16 * 60];
    case 'atZeroMinutes':
      return [1, evenMinute];
    case 'stopsAtNoon':
      return evenMinute < 12 * 60 ? [evenMinute] : [];
    default:
      return [evenMinute];
  }
}

/** The monitor's events for a date whose usage is spread evenly over the waking hours. */
export function createDayEvents(
  clock: Clock,
  date: LocalDate,
  { minutes: usage, fault }: ScreenTimePlan,
): ScreenTimeEvent[] {
  function createEvent(
    kind: ScreenTimeEvent['kind'],
    minutes: number,
    minuteOfDay: number,
  ): ScreenTimeEvent {
    const recordedAt = toInstant(clock, date, minuteOfDay);
    const utcOffset = clock.getUtcOffset(recordedAt);
    return { id: `${kind}-${minutes}-${recordedAt}`, kind, minutes, recordedAt, utcOffset };
  }

  const thresholds = SCREEN_TIME_THRESHOLDS.filter((minutes) => minutes <= usage).flatMap(
    (minutes) => {
      const evenMinute =
        FIRST_USE_MINUTE + (minutes / usage) * (LAST_USE_MINUTE - FIRST_USE_MINUTE);
      return listEventMinutes(evenMinute, fault).map((minute) =>
        createEvent('threshold', minutes, minute),
      );
    },
  );
  if (fault === 'missingStart') return thresholds;
  return [createEvent('intervalStart', 0, FIRST_USE_MINUTE), ...thresholds];
}

/** Events for `dayCount` complete days and for today so far. */
export function generateScreenTime(
  clock: Clock,
  dayCount: number,
  adjustDay: (daysAgo: number) => Partial<ScreenTimePlan> = () => ({}),
): ScreenTimeEvent[] {
  const now = clock.getNow();
  const getMinutes = randomNormal.source(randomLcg(11))(205, 24);
  return range(dayCount, -1, -1)
    .flatMap((daysAgo) =>
      createDayEvents(clock, shiftDate(getClockDate(clock, now), -daysAgo), {
        minutes: getMinutes(),
        ...adjustDay(daysAgo),
      }),
    )
    .filter(({ recordedAt }) => recordedAt <= now);
}
