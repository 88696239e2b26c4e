import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { formatPeriodDates } from '../../components/results/periodText';
import { sizes, spacing } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/storeHooks';
import type { ResultView } from '../../store/selectors';
import { EMPTY_READING_FILTER, readingFilterChanged } from '../../store/slices/viewSlice';
import { HistorySheet } from './calendar/HistorySheet';
import { UpdatedButton } from './UpdatedButton';

export function OverviewHeader({ view }: { view: ResultView | null }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);

  function openAllReadings(): void {
    dispatch(readingFilterChanged(EMPTY_READING_FILTER));
    navigation.navigate('AllCollectedData');
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          Overview
        </Text>
        <IconButton
          icon="format-list-bulleted"
          label="All Collected Data"
          onPress={openAllReadings}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {view && (
        <View style={styles.dateRow}>
          <Touchable
            aria-label={`History: ${formatPeriodDates(view)}`}
            onPress={() => setIsHistoryVisible(true)}
            style={styles.dateButton}
          >
            <Text variant="label">{formatPeriodDates(view)}</Text>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
          <UpdatedButton view={view} />
          <HistorySheet
            view={view}
            isVisible={isHistoryVisible}
            onClose={() => setIsHistoryVisible(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  dateButton: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
});
