import type { ReactElement } from 'react';

import { sliceSeries } from '../../analysis/history/series';
import { Notice } from '../../components/common/Notice';
import { VARIATION_WINDOW_NIGHTS } from '../../constants/analysis';
import type { ResultView } from '../../store/selectors';
import type { Dimension } from '../../types/metric';
import { getRangeEndingOn, listDates, shiftDate } from '../../utils/localDate';
import { formatCount } from '../../utils/text';
import { CHART_DAYS } from './metricTrend';

/** Dates since the first recorded one that have no value, with or without events of their own. */
function countOmittedDays({ history, date }: ResultView): number {
  const range = getRangeEndingOn(shiftDate(date, -1), CHART_DAYS);
  const firstDate = history.screenTimeDays[0]?.date ?? date;
  const dayCount = listDates(range).filter((entry) => entry >= firstDate).length;
  return dayCount - sliceSeries(history.series.screenTime, range).length;
}

/** Explains a dimension whose numbers are not plain readings. */
export function DimensionNote({
  view,
  dimension,
}: {
  view: ResultView;
  dimension: Dimension;
}): ReactElement | null {
  if (dimension === 'consistency') {
    return (
      <Notice
        icon="information-outline"
        title="Lower means more regular"
        text={`Each value is how much your sleep times moved around over ${formatCount(VARIATION_WINDOW_NIGHTS, 'night')}.`}
      />
    );
  }
  if (dimension !== 'screenTime') return null;

  const omittedCount = countOmittedDays(view);
  const omission =
    omittedCount > 0
      ? ` ${omittedCount} of the last ${formatCount(CHART_DAYS, 'day')} ${omittedCount === 1 ? 'was' : 'were'} left out, because iOS reported only part of the day or reported it unreliably.`
      : '';
  return (
    <Notice
      icon="information-outline"
      title="The daily figure is approximate"
      text={`iOS reports time in apps in steps of 10 minutes or more, starting on the day you connect.${omission}`}
    />
  );
}
