import type { ReactElement } from 'react';

import { describeState } from '../../../analysis/scoring/stateText';
import { Card } from '../../../components/common/Card';
import { CardLabel } from '../../../components/common/CardLabel';
import { Text } from '../../../components/common/Text';
import { MetricContributions } from '../../../components/results/MetricContributions';
import { DIMENSIONS } from '../../../constants/dimensions';
import type { DimensionState } from '../../../types/analysis';
import type { Formatter } from '../../../utils/createFormatter';
import { describeZScore } from '../../../utils/metricText';
import { uncapitalize } from '../../../utils/text';

export function DimensionParts({
  state,
  formatter,
}: {
  state: DimensionState;
  formatter: Formatter;
}): ReactElement {
  const { label, icon } = DIMENSIONS[state.dimension];
  const stateText = uncapitalize(describeState(state));
  return (
    <Card>
      <CardLabel icon={icon} title={`What makes up ${label}`} />
      <MetricContributions state={state} formatter={formatter} />
      <Text color="textSecondary">
        {state.metrics.length > 1
          ? `These count equally. Their average is ${uncapitalize(describeZScore(formatter, state.z ?? 0))}, so ${label} reads “${stateText}”.`
          : `This is the only measure compared, so ${label} reads “${stateText}”.`}
      </Text>
    </Card>
  );
}
