import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDifferent } from '../../analysis/scoring/classification';
import { METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import { spacing } from '../../constants/theme';
import type { DimensionState } from '../../types/analysis';
import type { Formatter } from '../../utils/createFormatter';
import { describeZScore, formatBaselineValue, formatScoreValue } from '../../utils/metricText';
import { DeviationGauge } from '../charts/DeviationGauge';
import { Text } from '../common/Text';

interface MetricContributionsProps {
  state: DimensionState;
  formatter: Formatter;
}

/** Each scored metric's part in a dimension, which is their plain mean. */
export function MetricContributions({
  state: { period, metrics },
  formatter,
}: MetricContributionsProps): ReactElement {
  return (
    <View style={styles.list}>
      {metrics.map((score) => (
        <View accessible key={score.metric}>
          <View style={styles.row}>
            <Text variant="label" style={styles.title}>
              {METRICS[score.metric].label}
            </Text>
            <DeviationGauge
              z={score.z}
              threshold={PERIODS[period].threshold}
              isEmphasized={isDifferent(score.state)}
            />
          </View>
          <Text variant="caption" color="textSecondary">
            {formatScoreValue(formatter, score, period)} · usually{' '}
            {formatBaselineValue(formatter, score)}
          </Text>
          <Text variant="caption" color={isDifferent(score.state) ? 'accentText' : 'textSecondary'}>
            {describeZScore(formatter, score.z)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
