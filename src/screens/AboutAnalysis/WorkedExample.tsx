import type { ReactElement } from 'react';

import { computeDistribution, computeZScore } from '../../analysis/scoring/baseline';
import { DotPlot } from '../../components/charts/DotPlot';
import { Legend } from '../../components/charts/Legend';
import { buildValueAxis } from '../../components/charts/valueAxis';
import { Card } from '../../components/common/Card';
import { CardLabel } from '../../components/common/CardLabel';
import { Text } from '../../components/common/Text';
import { MAD_TO_SD } from '../../constants/analysis';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFormatter } from '../../store/selectors';
import { describeZScore, getMetricScale } from '../../utils/metricText';

const BASELINE_VALUES = [
  54, 55, 55, 56, 56, 56, 56, 56, 57, 57, 57, 58, 58, 58, 58, 58, 58, 59, 59, 59, 60, 60, 60, 60,
  60, 61, 61, 62,
];
const EXAMPLE_VALUE = 64;

export function WorkedExample(): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  const distribution = computeDistribution('restingHeartRate', BASELINE_VALUES);
  const { median, mad, robustSd } = distribution;
  const z = computeZScore(EXAMPLE_VALUE, distribution);
  const spreadText = formatter.formatNumber(robustSd, 1);
  const formatRate = (value: number): string => formatter.formatQuantity('heartRate', value);

  return (
    <Card isHighlighted>
      <CardLabel icon="heart-pulse" title="An example: resting heart rate" />
      <Text variant="heading">{describeZScore(formatter, z)}</Text>
      <DotPlot
        baselineValues={BASELINE_VALUES}
        band={{ low: median - robustSd, median, high: median + robustSd }}
        value={EXAMPLE_VALUE}
        axis={buildValueAxis(
          [...BASELINE_VALUES, EXAMPLE_VALUE],
          getMetricScale('restingHeartRate', null),
          false,
          formatter,
        )}
        summary={`Dot plot of ${BASELINE_VALUES.length} days around ${formatRate(median)}, with today at ${formatRate(EXAMPLE_VALUE)}.`}
      />
      <Legend symbol="band" text="The usual range: one spread either side" />
      <Text color="textSecondary">
        Each dot is one of {BASELINE_VALUES.length} earlier days. The middle one, the median, is{' '}
        {formatRate(median)}. A typical day lies {formatRate(mad)} from it (the MAD), so one spread
        is {formatter.formatNumber(MAD_TO_SD, 4)} × {mad} = {spreadText}. Today is{' '}
        {formatRate(EXAMPLE_VALUE)}:
      </Text>
      <Text variant="row" align="center">
        z = ({EXAMPLE_VALUE} − {median}) ÷ {spreadText} = {formatter.formatNumber(z, 1)}
      </Text>
    </Card>
  );
}
