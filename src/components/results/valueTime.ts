import { findLatestMeasured } from '../../analysis/history/series';
import { METRICS } from '../../constants/metrics';
import type { ResultView } from '../../store/selectors';
import type { Metric } from '../../types/metric';
import type { LocalDate } from '../../types/time';
import { describeSpan } from '../../utils/metricText';
import { capitalize } from '../../utils/text';

/** When the value of `date` was measured. A carried value is older than its date. */
export function describeValueTime(view: ResultView, metric: Metric, date: LocalDate): string {
  if (!METRICS[metric].isCarriedForward) return describeSpan(view, metric, date);
  const measuredDate = findLatestMeasured(view.history.series[metric], date)?.date ?? date;
  return `measured ${describeSpan(view, metric, measuredDate)}`;
}

/** The same, to stand alone under a value. */
export function formatValueTime(view: ResultView, metric: Metric, date: LocalDate): string {
  return capitalize(describeValueTime(view, metric, date).replace(/^on /, ''));
}
