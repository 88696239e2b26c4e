import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { FailureView } from '../../components/health/FailureView';
import { colors, spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { selectFormatter } from '../../store/selectors';
import { readingFilterChanged } from '../../store/slices/viewSlice';
import { getClockDate } from '../../utils/localDate';
import { DateFilter } from './DateFilter';
import { ReadingList } from './ReadingList';
import { TypeFilter } from './TypeFilter';
import { useReadingPages } from './useReadingPages';

export function AllCollectedDataScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const formatter = useAppSelector(selectFormatter);
  const filter = useAppSelector((state) => state.view.readingFilter);
  const { pages, failure, loadNextPage, retry } = useReadingPages(filter);
  const now = clock.getNow();
  const today = getClockDate(clock, now);

  function renderBody(): ReactElement {
    if (failure) return <FailureView failure={failure} onRetry={retry} />;
    if (!pages)
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading readings"
          color={colors.accentText}
          style={styles.spinner}
        />
      );
    if (pages.totalCount > 0) {
      return <ReadingList readings={pages.readings} now={now} onEndReached={loadNextPage} />;
    }
    const hasDates = filter.from !== null || filter.to !== null;
    return (
      <ScreenBody refreshControl={<PullToRefresh />}>
        <EmptyState
          icon="tray"
          title={filter.type ? 'No readings yet for this type.' : 'No readings yet.'}
          text={
            hasDates
              ? 'Nothing was recorded on these dates. Try a wider range.'
              : 'Readings appear here once Health has them and Selfsame may read them.'
          }
        />
      </ScreenBody>
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title="All Collected Data" />
      <View style={styles.filters}>
        <ChipRow>
          <TypeFilter
            type={filter.type}
            onChange={(type) => dispatch(readingFilterChanged({ type }))}
          />
          <DateFilter
            bounds={filter}
            today={today}
            onChange={(bounds) => dispatch(readingFilterChanged(bounds))}
          />
        </ChipRow>
        {pages && (
          <Text variant="caption" color="textSecondary">
            {formatter.formatNumber(pages.totalCount)}{' '}
            {pages.totalCount === 1 ? 'reading' : 'readings'}
          </Text>
        )}
      </View>
      {renderBody()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  spinner: { flex: 1 },
});
