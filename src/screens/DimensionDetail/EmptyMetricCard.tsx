import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { IconBadge } from '../../components/common/IconBadge';
import { Text } from '../../components/common/Text';
import { MetricHeader } from '../../components/results/MetricHeader';
import {
  getAvailability,
  hasOnlyTimeInBed,
  UNAVAILABLE_TEXTS,
} from '../../components/results/missingData';
import { VARIATION_MINIMUM_NIGHTS, VARIATION_WINDOW_NIGHTS } from '../../constants/analysis';
import { DIMENSIONS } from '../../constants/dimensions';
import { METRICS } from '../../constants/metrics';
import { colors, radii, spacing } from '../../constants/theme';
import { useOpenReadings } from '../../hooks/useOpenReadings';
import type { ResultView } from '../../store/selectors';
import type { Metric } from '../../types/metric';
import { formatCount } from '../../utils/text';
import { CHART_DAYS } from './metricTrend';

function explainMissingValues(view: ResultView, metric: Metric): string {
  const { importType, span } = METRICS[metric];
  if (importType === 'sleep' && hasOnlyTimeInBed(view)) {
    return 'Only time in bed is recorded, which isn’t time asleep. A watch, a ring or a sleep app can record sleep itself.';
  }
  if (span === 'sevenNights') {
    return `This needs sleep on at least ${VARIATION_MINIMUM_NIGHTS} of ${formatCount(VARIATION_WINDOW_NIGHTS, 'night')}.`;
  }
  if (importType === 'screenTime')
    return 'No daily figure yet. The first comes from the day after you connect.';
  return `No daily values in these ${formatCount(CHART_DAYS, 'day')}.`;
}

export function EmptyMetricCard({
  view,
  metric,
}: {
  view: ResultView;
  metric: Metric;
}): ReactElement {
  const navigation = useNavigation();
  const openReadings = useOpenReadings();
  const availability = getAvailability(view, metric);
  const { label, dimension } = METRICS[metric];
  const isAvailable = availability === 'available';

  return (
    <Card>
      {isAvailable ? (
        <MetricHeader metric={metric} onPress={() => openReadings(metric)} />
      ) : (
        <Text variant="row">{label}</Text>
      )}
      <View style={styles.emptyPlot}>
        <IconBadge name={DIMENSIONS[dimension].icon} tone="accent" />
        <Text color="textSecondary" align="center">
          {isAvailable ? explainMissingValues(view, metric) : UNAVAILABLE_TEXTS[availability]}
        </Text>
        {!isAvailable && (
          <Chip title="Adjust health types" onPress={() => navigation.navigate('HealthTypes')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyPlot: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
});
