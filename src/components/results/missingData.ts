import { findLatestMeasured, sliceSeries } from '../../analysis/history/series';
import { getPeriodRange } from '../../analysis/scoring/metricScore';
import { METRICS } from '../../constants/metrics';
import { READING_TYPES } from '../../constants/sourceTypes';
import { NO_DATA_CHECK_PERMISSIONS } from '../../constants/text';
import type { ResultView } from '../../store/selectors';
import type { DailyMetric, Metric } from '../../types/metric';
import { shiftDate } from '../../utils/localDate';

export const UNAVAILABLE_TEXTS = {
  turnedOff: 'Turned off in Settings',
  notImported: 'Not read from Health yet',
  noReadings: NO_DATA_CHECK_PERMISSIONS,
};

type Availability = keyof typeof UNAVAILABLE_TEXTS | 'available';

export function getAvailability({ settings, cursors }: ResultView, metric: Metric): Availability {
  const { importType } = METRICS[metric];
  if (importType === 'screenTime') return 'available';
  if (!settings.enabledTypes.includes(READING_TYPES[importType].sourceType)) return 'turnedOff';
  const cursor = cursors.find(({ type }) => type === importType);
  if (cursor?.hasReadings) return 'available';
  return cursor?.lastSync ? 'noReadings' : 'notImported';
}

export function findLatestReadingDay(
  { history, date }: ResultView,
  metric: Metric,
): DailyMetric | undefined {
  return findLatestMeasured(history.series[metric], date);
}

/** Whether the period has nights with time in bed and none with sleep. */
export function hasOnlyTimeInBed({ history, period, date }: ResultView): boolean {
  const range = { from: shiftDate(getPeriodRange(period, date).from, -1), to: date };
  return (
    sliceSeries(history.timeInBedOnly, range).length > 0 &&
    sliceSeries(history.series.sleepDuration, range).length === 0
  );
}
