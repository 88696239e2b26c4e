import type { ReactElement } from 'react';

import { describeState } from '../../analysis/scoring/stateText';
import { Card } from '../../components/common/Card';
import { CardLabel } from '../../components/common/CardLabel';
import { Text } from '../../components/common/Text';
import { getDimensionCaption } from '../../components/results/dimensionCaption';
import type { ResultView } from '../../store/selectors';
import type { DimensionState } from '../../types/analysis';
import { describeZScore, formatBaselineValue } from '../../utils/metricText';

export function DeviationCard({
  view,
  state,
}: {
  view: ResultView;
  state: DimensionState;
}): ReactElement {
  const [score] = state.metrics;
  return (
    <Card isHighlighted>
      <CardLabel icon="cellphone" title="Against your usual" />
      <Text variant="heading">{describeState(state)}</Text>
      <Text color="textSecondary">
        {getDimensionCaption(view, state)}.
        {score &&
          ` ${describeZScore(view.formatter, score.z)} of ${formatBaselineValue(view.formatter, score)}.`}
      </Text>
      <Text variant="caption" color="textSecondary">
        This uses an approximate daily figure of time in apps, so it won’t match the report’s total.
      </Text>
    </Card>
  );
}
