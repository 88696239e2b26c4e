import { max } from 'd3-array';
import type { ReactElement } from 'react';

import { Notice } from '../../components/common/Notice';
import { findLatestReadingDay, getAvailability } from '../../components/results/missingData';
import { ALL_METRICS } from '../../constants/metrics';
import type { ResultView } from '../../store/selectors';
import type { Metric } from '../../types/metric';
import { countDaysBetween } from '../../utils/localDate';

/** Today can still score yesterday, so data is stale only from the day after that. */
const STALE_AFTER_DAYS = 2;

const HEALTH_METRICS = ALL_METRICS.filter((metric) => metric !== 'screenTime');
const WEARABLE_METRICS: Metric[] = [
  'sleepDuration',
  'restingHeartRate',
  'heartRateVariability',
  'respiratoryRate',
];

export function StaleDataNotice({ view }: { view: ResultView }): ReactElement | null {
  const { date, today, formatter } = view;
  const latestDate = max(HEALTH_METRICS, (metric) => findLatestReadingDay(view, metric)?.date);
  if (date !== today || !latestDate || countDaysBetween(latestDate, today) < STALE_AFTER_DAYS)
    return null;
  return (
    <Notice
      icon="clock-alert-outline"
      title={`No new readings since ${formatter.formatDate(latestDate, 'short')}`}
      text="Open Health to let your devices catch up, and check that Selfsame may still read it."
    />
  );
}

export function PhoneOnlyNotice({ view }: { view: ResultView }): ReactElement | null {
  const { series } = view.history;
  const lacksWearableData = WEARABLE_METRICS.every(
    (metric) =>
      series[metric].length === 0 &&
      ['noReadings', 'available'].includes(getAvailability(view, metric)),
  );
  if (series.steps.length === 0 || !lacksWearableData) return null;
  return (
    <Notice
      icon="watch"
      title="Activity only, for now"
      text="Sleep, Heart, Vitals and Consistency need a watch, a ring or a sleep app that saves to Health. They fill in by themselves once one does."
    />
  );
}
