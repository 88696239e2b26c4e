import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findRejectionReason } from '../../analysis/aggregation/countedReadings';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { READING_TYPES } from '../../constants/sourceTypes';
import { NO_BREAK_SPACE } from '../../constants/text';
import { colors, radii, spacing } from '../../constants/theme';
import type { ListedReading } from '../../types/reading';
import type { Instant } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { formatSourceName } from '../../utils/text';
import {
  formatReadingTimes,
  formatReadingValue,
  getReadingTitle,
  REJECTION_TEXTS,
} from './readingText';

interface ReadingRowProps {
  reading: ListedReading;
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
  now: Instant;
  formatter: Formatter;
}

export function ReadingRow({
  reading,
  isFirstOfDate,
  isLastOfDate,
  now,
  formatter,
}: ReadingRowProps): ReactElement {
  const { number, unit } = formatReadingValue(formatter, reading);
  const rejectionReason = findRejectionReason(reading.type, reading, now);
  return (
    <View style={[styles.card, isFirstOfDate && styles.cardTop, isLastOfDate && styles.cardBottom]}>
      <View accessible role="listitem" style={[styles.row, !isFirstOfDate && styles.divided]}>
        <Icon name={READING_TYPES[reading.type].icon} size={20} color="accentText" />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <Text variant="label">{getReadingTitle(reading)}</Text>
            <Text variant="row" color={rejectionReason ? 'textSecondary' : 'text'}>
              {number}
              {unit !== '' && (
                <Text variant="caption" color="textSecondary">
                  {NO_BREAK_SPACE + unit}
                </Text>
              )}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {formatReadingTimes(formatter, reading)} · {formatSourceName(reading.sourceName)}
          </Text>
          {rejectionReason && (
            <Text variant="caption" color="accentText">
              {REJECTION_TEXTS[rejectionReason]}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  cardTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    // On undivided rows too: FlashList ignores a height that is within a pixel of its estimate, and
    // the translucent rows then overlap.
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  divided: { borderTopColor: colors.divider },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
