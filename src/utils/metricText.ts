import { METRICS } from '../constants/metrics';
import { ALL_PERIODS, PERIODS } from '../constants/periods';
import { NO_BREAK_SPACE } from '../constants/text';
import type { MetricScore, Period } from '../types/analysis';
import type { Metric } from '../types/metric';
import type { Quantity } from '../types/quantity';
import type { LocalDate } from '../types/time';
import type { Formatter } from './createFormatter';
import { shiftDate } from './localDate';

/** What a sentence needs to name a date and a value. */
export interface TextContext {
  formatter: Formatter;
  today: LocalDate;
}

/** How a metric is shown: `origin` is subtracted from each value first. */
export interface MetricScale {
  quantity: Quantity;
  origin: number;
}

/** A temperature is shown as its difference from `baselineValue`, once there is one. */
export function getMetricScale(metric: Metric, baselineValue: number | null): MetricScale {
  const { quantity } = METRICS[metric];
  return quantity === 'temperature' && baselineValue !== null
    ? { quantity: 'temperatureDifference', origin: baselineValue }
    : { quantity, origin: 0 };
}

export function formatScaledValue(formatter: Formatter, scale: MetricScale, value: number): string {
  return formatter.formatQuantity(scale.quantity, value - scale.origin);
}

/** "a night" or "a day" for a total that stands for several days; otherwise empty. */
function describeRate(metric: Metric, period: Period): string {
  const { isTotal, span } = METRICS[metric];
  if (period === 'today' || !isTotal) return '';
  return span === 'night' ? 'a night' : 'a day';
}

/** One more digit when the score differs but both values would round to the same number. */
function getScorePrecision(formatter: Formatter, score: MetricScore): number {
  const { quantity } = METRICS[score.metric];
  const hasEqualTexts =
    formatter.formatQuantity(quantity, score.value) ===
    formatter.formatQuantity(quantity, score.baselineValue);
  return (
    formatter.units[quantity].fractionDigits + Number(hasEqualTexts && score.state !== 'usual')
  );
}

/** "6 h 04 min a night" */
export function formatScoreValue(formatter: Formatter, score: MetricScore, period: Period): string {
  const { quantity, origin } = getMetricScale(score.metric, score.baselineValue);
  const value = formatter.formatQuantity(
    quantity,
    score.value - origin,
    getScorePrecision(formatter, score),
  );
  return `${value} ${describeRate(score.metric, period)}`.trim();
}

export function formatBaselineValue(formatter: Formatter, score: MetricScore): string {
  const { quantity } = METRICS[score.metric];
  return formatter.formatQuantity(
    quantity,
    score.baselineValue,
    getScorePrecision(formatter, score),
  );
}

/** "today", "yesterday" or "Sat, Jan 9". */
export function describeDate({ formatter, today }: TextContext, date: LocalDate): string {
  if (date === today) return 'today';
  return date === shiftDate(today, -1) ? 'yesterday' : formatter.formatDate(date, 'medium');
}

/** The day or night that the value of `metric` on `date` describes, to end a sentence with. */
export function describeSpan(context: TextContext, metric: Metric, date: LocalDate): string {
  const day = describeDate(context, date);
  const onDay = date >= shiftDate(context.today, -1) ? day : `on ${day}`;
  switch (METRICS[metric].span) {
    case 'night':
      return date === context.today ? 'last night' : `the night that ended ${onDay}`;
    case 'sevenNights':
      return `over the 7${NO_BREAK_SPACE}nights to ${day}`;
    default:
      return onDay;
  }
}

/** "2.1 spreads above your usual" */
export function describeZScore(formatter: Formatter, z: number): string {
  if (Math.abs(z) < 0.05) return 'Right at your usual';
  // A size just under a threshold must not be rounded up to it.
  const limits = ALL_PERIODS.map((period) => PERIODS[period].threshold).filter(
    (threshold) => Math.abs(z) < threshold,
  );
  const size = Math.min(Math.abs(z), ...limits.map((threshold) => threshold - 0.1));
  const spreads = `${formatter.formatNumber(size, 1)}${NO_BREAK_SPACE}spreads`;
  return `${spreads} ${z > 0 ? 'above' : 'below'} your usual`;
}
