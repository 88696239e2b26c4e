import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '../../components/common/PullToRefresh';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFormatter } from '../../store/selectors';
import type { ListedReading } from '../../types/reading';
import type { Instant, LocalDate } from '../../types/time';
import { getWallDate } from '../../utils/localDate';
import { ReadingRow } from './ReadingRow';

interface ReadingListProps {
  readings: readonly ListedReading[];
  now: Instant;
  today: LocalDate;
  onEndReached: () => void;
}

export function ReadingList({
  readings,
  now,
  today,
  onEndReached,
}: ReadingListProps): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  const bottomInset = useSafeAreaInsets().bottom;

  function getDateAt(index: number): LocalDate | undefined {
    const reading = readings[index];
    return reading && getWallDate(reading.wallStart);
  }

  function renderRow({ item, index }: ListRenderItemInfo<ListedReading>): ReactElement {
    const date = getWallDate(item.wallStart);
    const formatTitle = (): string =>
      date === today ? 'Today' : formatter.formatDate(date, 'long');
    return (
      <ReadingRow
        reading={item}
        dateTitle={date === getDateAt(index - 1) ? null : formatTitle()}
        isLastOfDate={date !== getDateAt(index + 1)}
        now={now}
        formatter={formatter}
      />
    );
  }

  return (
    <FlashList
      testID="reading-list"
      data={readings}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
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
  );
}
