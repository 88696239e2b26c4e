import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formatter } from '../../utils/createFormatter';
import type { MetricScale } from '../../utils/metricText';
import { Text } from '../common/Text';

interface ValueHeadlineProps {
  /** Null shows a dash. */
  value: number | null;
  scale: MetricScale;
  /** The day or the days that the value describes. */
  caption: string;
  formatter: Formatter;
}

export function ValueHeadline({
  value,
  scale,
  caption,
  formatter,
}: ValueHeadlineProps): ReactElement {
  const { number, unit } = formatter.formatQuantityParts(
    scale.quantity,
    (value ?? NaN) - scale.origin,
  );
  return (
    <View accessible>
      <View style={styles.row}>
        {scale.quantity === 'approximateDuration' && value !== null && (
          <Text color="textSecondary">About</Text>
        )}
        <Text variant="value" numberOfLines={1} adjustsFontSizeToFit style={styles.number}>
          {number}
        </Text>
        {unit !== '' && <Text color="textSecondary">{unit}</Text>}
      </View>
      <Text color="textSecondary">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  number: { flexShrink: 1 },
});
