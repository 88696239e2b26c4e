import type { ReactElement } from 'react';

import { getBaselineRange } from '../../analysis/scoring/baseline';
import { getDirection, listDatesOutsideBand } from '../../analysis/scoring/classification';
import { getPeriodRange } from '../../analysis/scoring/metricScore';
import { describeState } from '../../analysis/scoring/stateText';
import { DayStrip } from '../../components/charts/DayStrip';
import { Card } from '../../components/common/Card';
import { CardLabel } from '../../components/common/CardLabel';
import { Text } from '../../components/common/Text';
import { getDimensionCaption } from '../../components/results/dimensionCaption';
import { MetricContributions } from '../../components/results/MetricContributions';
import { formatPeriodDates } from '../../components/results/periodText';
import { WEEK_MINIMUM_DAYS } from '../../constants/analysis';
import { PERIODS } from '../../constants/periods';
import type { ResultView } from '../../store/selectors';
import type { DimensionState } from '../../types/analysis';
import { describeZScore } from '../../utils/metricText';
import { formatCount, uncapitalize } from '../../utils/text';

function explainScore(
  { period, date, formatter }: ResultView,
  { days, state }: DimensionState,
  z: number,
): string {
  const distance = uncapitalize(describeZScore(formatter, z));
  const threshold = formatCount(PERIODS[period].threshold, 'spread');
  if (period === '30d') {
    const baselineDates = formatter.formatDateRange(getBaselineRange(period, date));
    const rule = state === 'usual' ? ` A difference needs ${threshold}.` : '';
    return `The middle of these days was ${distance}, taken from ${baselineDates}.${rule}`;
  }
  const direction = getDirection(z);
  const dayCount = formatCount(listDatesOutsideBand(days, direction).length, 'day');
  const rule =
    state === 'usual'
      ? ` A difference needs ${threshold} and ${formatCount(WEEK_MINIMUM_DAYS, 'day')}.`
      : '';
  return `On average ${distance}, and ${direction} than the usual range on ${dayCount}.${rule}`;
}

/** Why the dimension has its state in 7 Days or 30 Days. */
export function PeriodResultCard({
  view,
  state,
}: {
  view: ResultView;
  state: DimensionState;
}): ReactElement {
  const { period, date, formatter } = view;
  const { z } = state;
  return (
    <Card isHighlighted>
      <CardLabel
        icon="calendar-range"
        title={`${PERIODS[period].label} · ${formatPeriodDates(view)}`}
      />
      <Text variant="heading">{describeState(state)}</Text>
      <Text color="textSecondary">
        {z === null ? getDimensionCaption(view, state) : explainScore(view, state, z)}
      </Text>
      {z !== null && (
        <>
          <DayStrip
            range={getPeriodRange(period, date)}
            days={state.days}
            direction={getDirection(z)}
            formatter={formatter}
          />
          <MetricContributions state={state} formatter={formatter} />
        </>
      )}
    </Card>
  );
}
