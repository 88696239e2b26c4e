import { max } from 'd3-array';

import { listScoredMetrics, METRICS } from '../../constants/metrics';

import type { ResultView } from '../../store/selectors';
import type { DimensionState, MetricScore } from '../../types/analysis';
import { formatScoreValue } from '../../utils/metricText';
import { capitalize } from '../../utils/text';
import {
  findLatestReadingDay,
  getAvailability,
  hasOnlyTimeInBed,
  UNAVAILABLE_TEXTS,
} from './missingData';
import { describeExpectedDate } from './periodText';
import { describeValueTime } from './valueTime';

function summarizeScore(view: ResultView, score: MetricScore): string {
  const { formatter, period } = view;
  const span = period === 'today' ? describeValueTime(view, score.metric, score.date) : '';
  const words = [
    METRICS[score.metric].summaryPrefix,
    formatScoreValue(formatter, score, period),
    span,
  ];
  return capitalize(words.filter(Boolean).join(' '));
}

function explainMissingData(view: ResultView, state: DimensionState): string {
  const metrics = listScoredMetrics(state.dimension);
  if (state.dimension === 'screenTime' && view.settings.screenTimeRevoked)
    return 'Access was turned off in iOS';
  const availabilities = metrics.map((metric) => getAvailability(view, metric));
  if (!availabilities.includes('available')) {
    if (availabilities.includes('notImported')) return UNAVAILABLE_TEXTS.notImported;
    return UNAVAILABLE_TEXTS[availabilities.includes('noReadings') ? 'noReadings' : 'turnedOff'];
  }
  if (metrics.some((metric) => METRICS[metric].importType === 'sleep') && hasOnlyTimeInBed(view)) {
    return 'Only time in bed is recorded';
  }
  const latestDate = max(metrics, (metric) => findLatestReadingDay(view, metric)?.date);
  if (!latestDate) return 'No values yet';
  const latest = `latest on ${view.formatter.formatDate(latestDate, 'short')}`;
  return view.period === 'today' ? `No value to compare · ${latest}` : `Too few values · ${latest}`;
}

/** The line under a dimension's state: its values, when learning ends, or why it has no data. */
export function getDimensionCaption(view: ResultView, state: DimensionState): string | null {
  if (state.progress) {
    return view.date === view.today
      ? `Ready ${describeExpectedDate(view, state.progress, 'short')}`
      : null;
  }
  if (state.state === 'noData') return explainMissingData(view, state);
  // Heart's two metrics weigh the same; elsewhere the first is the one that people know.
  const shownScores = state.metrics.slice(0, state.dimension === 'heart' ? 2 : 1);
  return shownScores.map((score) => summarizeScore(view, score)).join(' · ');
}
