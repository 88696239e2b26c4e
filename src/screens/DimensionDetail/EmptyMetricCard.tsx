import type { ReactElement } from 'react';

import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Text } from '../../components/common/Text';
import { MetricHeader } from '../../components/results/MetricHeader';
import { getAvailability, hasOnlyTimeInBed } from '../../components/results/missingData';
import { VARIATION_MINIMUM_NIGHTS, VARIATION_WINDOW_NIGHTS } from '../../constants/analysis';
import { METRICS } from '../../constants/metrics';
import { NO_DATA_CHECK_PERMISSIONS } from '../../constants/text';
import { useOpenReadings } from '../../hooks/useOpenReadings';
import type { ResultView } from '../../store/selectors';
import type { Metric } from '../../types/metric';
import { useNavigation } from '@react-navigation/native';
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

  if (availability === 'available') {
    return (
      <Card>
        <MetricHeader metric={metric} onPress={() => openReadings(metric)} />
        <Text color="textSecondary">{explainMissingValues(view, metric)}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="row">{METRICS[metric].label}</Text>
      <Text color="textSecondary">
        {availability === 'turnedOff' ? 'Turned off in Settings.' : NO_DATA_CHECK_PERMISSIONS}
      </Text>
      <ChipRow>
        <Chip title="Adjust health types" onPress={() => navigation.navigate('HealthTypes')} />
      </ChipRow>
    </Card>
  );
}
