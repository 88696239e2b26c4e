import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { METRICS } from '../../constants/metrics';
import { sizes, spacing } from '../../constants/theme';
import type { Metric } from '../../types/metric';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** A card's title, which leads to the readings behind the metric. */
export function MetricHeader({
  metric,
  onPress,
}: {
  metric: Metric;
  onPress: () => void;
}): ReactElement {
  const { label, importType } = METRICS[metric];
  const linkTitle = importType === 'screenTime' ? 'Report' : 'Readings';
  return (
    <Touchable
      aria-label={`${label}, ${linkTitle}`}
      onPress={() => onPress()}
      style={styles.header}
    >
      <Text variant="row" style={styles.title}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary">
        {linkTitle}
      </Text>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins fit a full-size target into the card's padding.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -10,
    marginBottom: -spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
