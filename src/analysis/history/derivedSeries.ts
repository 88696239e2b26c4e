import { sort } from 'd3-array';

import {
  CARRY_FORWARD_DAYS,
  VARIATION_MINIMUM_NIGHTS,
  VARIATION_WINDOW_NIGHTS,
} from '../../constants/analysis';
import type { DailyAggregate, Metric } from '../../types/metric';
import type { ScreenTimeDay } from '../../types/screenTime';
import type { LocalDate } from '../../types/time';
import { getRangeEndingOn, listDates, shiftDate } from '../../utils/localDate';
import { computeCircularSd } from './circularTime';
import { createImpliedValue, findOnDate, sliceSeries } from './series';

/** `nights` holds minutes of day: bedtimes or midpoints. */
export function deriveVariation<Night extends DailyAggregate>(
  metric: Metric,
  nights: readonly Night[],
): Night[] {
  return nights.flatMap((night) => {
    const week = sliceSeries(nights, getRangeEndingOn(night.date, VARIATION_WINDOW_NIGHTS));
    if (week.length < VARIATION_MINIMUM_NIGHTS) return [];
    const value = computeCircularSd(week.map((entry) => entry.value));
    return { ...night, metric, value, sampleCount: week.length };
  });
}

/** Steps show that a device was worn, so a missing flight or workout on that date is a true 0. */
export function addZeroDays(
  series: readonly DailyAggregate[],
  steps: readonly DailyAggregate[],
): DailyAggregate[] {
  const [first] = series;
  if (!first) return [];
  const zeroDays = steps
    .filter(({ date }) => date > first.date && !findOnDate(series, date))
    .map(({ date }) => createImpliedValue(first.metric, date, 0));
  return sort([...series, ...zeroDays], ({ date }) => date);
}

export function carryForward(
  series: readonly DailyAggregate[],
  today: LocalDate,
): DailyAggregate[] {
  return series.flatMap((entry, index) => {
    const nextDate = series[index + 1]?.date ?? shiftDate(today, 1);
    const carriedDates = listDates({ from: shiftDate(entry.date, 1), to: shiftDate(nextDate, -1) });
    return [
      entry,
      ...carriedDates
        .slice(0, CARRY_FORWARD_DAYS)
        .map((date) => ({ ...entry, date, sampleCount: 0 })),
    ];
  });
}

export function deriveScreenTime(days: readonly ScreenTimeDay[]): DailyAggregate[] {
  return days
    .filter(({ omission, minutes }) => omission === null && minutes > 0)
    .map(({ date, minutes, thresholdCount }) => ({
      ...createImpliedValue('screenTime', date, minutes),
      sampleCount: thresholdCount,
    }));
}
