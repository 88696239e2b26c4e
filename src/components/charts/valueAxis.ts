import { extent, nice, ticks } from 'd3-array';

import type { Formatter } from '../../utils/createFormatter';
import { convertToDisplayUnit } from '../../utils/displayUnits';
import type { MetricScale } from '../../utils/metricText';
import { NO_BREAK_SPACE } from '../../constants/text';

const TICK_COUNT = 3;
const HOUR_MINUTES = 60;

export interface ValueAxis {
  /** Maps a stored value to 0 at the bottom of the axis and 1 at its top. */
  getFraction(value: number): number;
  ticks: { fraction: number; label: string }[];
}

function countFractionDigits(values: readonly number[]): number {
  return Math.max(...values.map((value) => String(value).split('.')[1]?.length ?? 0));
}

/** An axis that holds `values`, with ticks that are round numbers in the unit on screen. */
export function buildValueAxis(
  values: readonly number[],
  { quantity, origin }: MetricScale,
  startsAtZero: boolean,
  formatter: Formatter,
): ValueAxis {
  const unit = formatter.units[quantity];
  const isDuration = quantity === 'duration' || quantity === 'approximateDuration';
  const isInHours =
    quantity === 'timeOfDay' || (isDuration && Math.max(...values) > 2 * HOUR_MINUTES);
  const convertValue = (value: number): number =>
    convertToDisplayUnit(value - origin, unit) / (isInHours ? HOUR_MINUTES : 1);

  const [smallest = 0, largest = 0] = extent(values, convertValue);
  // Equal values still need an axis, and one finer than the displayed precision would mislead.
  const minimumSpan = isInHours ? 1 : TICK_COUNT * 10 ** -unit.fractionDigits;
  const lowestStart =
    quantity === 'timeOfDay' || quantity === 'temperatureDifference' ? -Infinity : 0;
  const start = startsAtZero ? 0 : Math.max(Math.min(smallest, largest - minimumSpan), lowestStart);
  const [low, high] = nice(start, Math.max(largest, start + minimumSpan), TICK_COUNT);
  const tickValues = ticks(low, high, TICK_COUNT);

  function formatTick(tick: number): string {
    if (quantity === 'timeOfDay') return formatter.formatTime(tick * HOUR_MINUTES);
    const number = formatter.formatNumber(tick, countFractionDigits(tickValues));
    if (isDuration) return `${number}${NO_BREAK_SPACE}${isInHours ? 'h' : 'min'}`;
    return quantity === 'temperatureDifference' && tick > 0 ? `+${number}` : number;
  }

  const getTickFraction = (tick: number): number => (tick - low) / (high - low);
  return {
    getFraction: (value) => getTickFraction(convertValue(value)),
    ticks: tickValues.map((tick) => ({ fraction: getTickFraction(tick), label: formatTick(tick) })),
  };
}
