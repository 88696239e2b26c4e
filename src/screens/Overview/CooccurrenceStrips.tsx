import type { ReactElement } from 'react';

import { getPeriodRange } from '../../analysis/scoring/metricScore';
import { DayStrip } from '../../components/charts/DayStrip';
import { DIMENSIONS } from '../../constants/dimensions';
import type { ResultView } from '../../store/selectors';
import type { Insight } from '../../types/analysis';
import { listInsightDimensions } from './insightParts';

export function CooccurrenceStrips({
  view,
  insight,
}: {
  view: ResultView;
  insight: Insight;
}): ReactElement {
  const { result, period, date, formatter } = view;
  return (
    <>
      {listInsightDimensions(result, insight).map(({ state, deviation }) => (
        <DayStrip
          key={state.dimension}
          label={DIMENSIONS[state.dimension].label}
          range={getPeriodRange(period, date)}
          days={state.days}
          direction={deviation.direction}
          formatter={formatter}
        />
      ))}
    </>
  );
}
