import { getBand } from '../../analysis/scoring/baseline';
import type { Baseline } from '../../types/analysis';
import type { Formatter } from '../../utils/createFormatter';
import type { MetricScale } from '../../utils/metricText';
import { formatCount } from '../../utils/text';
import type { TrendBand } from '../charts/TrendPlot';

export function getTrendBand(baseline: Baseline): TrendBand {
  const [low, high] = getBand(baseline);
  return { low, median: baseline.median, high };
}

/** "Your usual: 56–60 bpm, from 27 days" */
export function describeBand(
  formatter: Formatter,
  baseline: Baseline,
  { quantity, origin }: MetricScale,
): string {
  const [low, high] = getBand(baseline);
  const range = formatter.formatQuantityRange(quantity, low - origin, high - origin);
  return `Your usual: ${range}, from ${formatCount(baseline.daysUsed, 'day')}`;
}
