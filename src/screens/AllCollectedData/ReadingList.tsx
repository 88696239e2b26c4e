import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '../../components/common/PullToRefresh';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFormatter } from '../../store/selectors';
import type { ListedReading } from '../../types/reading';
import type { Instant } from '../../types/time';
import { getWallDate } from '../../utils/localDate';
import { DateHeading } from './DateHeading';
import { ReadingRow } from './ReadingRow';

/** The default `minimumViewTime` of 250 ms would leave the previous date above the rows. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface ReadingListProps {
  readings: readonly ListedReading[];
  now: Instant;
  onEndReached: () => void;
}

interface DateSeparatorProps {
  leadingItem: ListedReading;
  trailingItem: ListedReading;
}

function isSameDate(reading: ListedReading, other: ListedReading | undefined): boolean {
  return other !== undefined && getWallDate(reading.wallStart) === getWallDate(other.wallStart);
}

function DateSeparator({ leadingItem, trailingItem }: DateSeparatorProps): ReactElement | null {
  return isSameDate(leadingItem, trailingItem) ? null : <DateHeading reading={trailingItem} />;
}

/**
 * The top row's date stays above the list. FlashList's sticky headers are drawn over the rows, and
 * so need an opaque background, which would cover the screen's gradient.
 */
export function ReadingList({ readings, now, onEndReached }: ReadingListProps): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  const bottomInset = useSafeAreaInsets().bottom;
  // An index, because FlashList reports no change when a refresh replaces the reading at it.
  const [topIndex, setTopIndex] = useState(0);
  const topReading = readings[topIndex] ?? readings.at(-1);

  // Memoized, so that a change of `topIndex` renders no row again.
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<ListedReading>) => (
      <ReadingRow
        reading={item}
        isFirstOfDate={!isSameDate(item, readings[index - 1])}
        isLastOfDate={!isSameDate(item, readings[index + 1])}
        now={now}
        formatter={formatter}
      />
    ),
    [readings, now, formatter],
  );

  return (
    <>
      <View testID="top-date" style={styles.topHeading}>
        {topReading && <DateHeading reading={topReading} />}
      </View>
      <FlashList
        testID="reading-list"
        data={readings}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ItemSeparatorComponent={DateSeparator}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setTopIndex((current) => viewableItems[0]?.index ?? current)
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        // The default keeps the old first row in place, which would hide new readings above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh />}
        indicatorStyle="white"
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: bottomInset + spacing.md,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topHeading: { paddingHorizontal: spacing.gutter },
});
