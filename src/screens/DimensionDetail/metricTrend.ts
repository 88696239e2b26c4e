import { listSourceChanges, type SourceChange } from '../../analysis/evidence/sourceChanges';
import { unwrapTimes } from '../../analysis/history/circularTime';
import { findOnDate, sliceSeries } from '../../analysis/history/series';
import { computeBaseline } from '../../analysis/scoring/baseline';
import { isRunning } from '../../analysis/scoring/metricScore';
import type { TrendPoint } from '../../components/charts/TrendPlot';
import { getDayNote } from '../../components/context/dayNoteEdits';
import { METRICS } from '../../constants/metrics';
import type { ResultView } from '../../store/selectors';
import type { Baseline } from '../../types/analysis';
import type { DailyMetric, Metric } from '../../types/metric';
import type { DateRange } from '../../types/time';
import { getRangeEndingOn, listDates, shiftDate } from '../../utils/localDate';
import { getMetricScale, type MetricScale } from '../../utils/metricText';

export const CHART_DAYS = 30;

export interface MetricTrend {
  metric: Metric;
  points: TrendPoint[];
  /** The newest value that is not running. It is the one that Today scores, when Today can. */
  latestDay: DailyMetric | undefined;
  runningDay: DailyMetric | undefined;
  /** The baseline of `latestDay`; null for a metric that is not scored. */
  baseline: Baseline | null;
  scale: MetricScale;
  sourceChanges: SourceChange[];
}

export function isCarriedValue(metric: Metric, day: DailyMetric): boolean {
  return METRICS[metric].isCarriedForward === true && day.sampleCount === 0;
}

/** Ends on the chosen date once that has a final value, else on the day before. */
function getChartRange({ history, date, today }: ResultView, metric: Metric): DateRange {
  const day = findOnDate(history.series[metric], date);
  const endsOnDate = date < today || (day !== undefined && !isRunning(history, metric, day));
  return getRangeEndingOn(endsOnDate ? date : shiftDate(date, -1), CHART_DAYS);
}

export function hasChartValues(view: ResultView, metric: Metric): boolean {
  const { from } = getChartRange(view, metric);
  return sliceSeries(view.history.series[metric], { from, to: view.date }).length > 0;
}

export function buildMetricTrend(view: ResultView, metric: Metric): MetricTrend {
  const { history, notes, date } = view;
  const { quantity, isUnscored } = METRICS[metric];
  const range = getChartRange(view, metric);
  const allDays = sliceSeries(history.series[metric], { from: range.from, to: date });
  const days = allDays.filter((day) => !isRunning(history, metric, day));
  const storedValues = days.map(({ value }) => value);
  const values = quantity === 'timeOfDay' ? unwrapTimes(storedValues) : storedValues;

  const latestDay = days.at(-1);
  const baseline = isUnscored
    ? null
    : computeBaseline(history, metric, 'today', latestDay?.date ?? date);
  const sourceChanges = listSourceChanges(history, metric, range);
  const points = listDates(range).map((pointDate) => {
    const { tags, isExcluded } = getDayNote(notes, pointDate);
    return {
      date: pointDate,
      value: values[days.findIndex((day) => day.date === pointDate)] ?? null,
      hasTags: tags.length > 0,
      isExcluded,
      isSourceChange: sourceChanges.some((change) => change.date === pointDate),
    };
  });

  return {
    metric,
    points,
    latestDay,
    runningDay: allDays.findLast((day) => !days.includes(day) && !isCarriedValue(metric, day)),
    baseline,
    scale: getMetricScale(metric, baseline?.ready ? baseline.median : null),
    sourceChanges,
  };
}
