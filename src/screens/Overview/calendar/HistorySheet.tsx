import { addMonths, endOfMonth, startOfMonth, startOfWeek } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLabel } from '../../../components/charts/ChartLabel';
import { Legend } from '../../../components/charts/Legend';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { spacing } from '../../../constants/theme';
import { WEEK_DAYS } from '../../../constants/time';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSelectDate } from '../../../hooks/useSelectDate';
import type { ResultView } from '../../../store/selectors';
import type { LocalDate } from '../../../types/time';
import { fromSystemDate, listDates, shiftDate, toSystemDate } from '../../../utils/localDate';
import { CalendarDay } from './CalendarDay';

const MAXIMUM_WEEK_COUNT = 6;

interface MonthCalendarProps {
  view: ResultView;
  onSelect: (date: LocalDate) => void;
}

function MonthCalendar({ view, onSelect }: MonthCalendarProps): ReactElement {
  const { history, formatter } = view;
  const weekStartsOn = useAppSelector((state) => state.locale.firstWeekday);
  const [month, setMonth] = useState(() => startOfMonth(toSystemDate(view.date)));
  const [firstDate, lastDate] = [fromSystemDate(month), fromSystemDate(endOfMonth(month))];
  const gridStart = fromSystemDate(startOfWeek(month, { weekStartsOn }));
  // Always six weeks, so that the month buttons do not move.
  const dates = listDates({
    from: gridStart,
    to: shiftDate(gridStart, MAXIMUM_WEEK_COUNT * WEEK_DAYS - 1),
  });

  return (
    <View>
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={firstDate <= history.firstDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <ChartLabel
          role="heading"
          variant="row"
          color="text"
          align="center"
          style={styles.monthTitle}
        >
          {formatter.formatDate(firstDate, 'month')}
        </ChartLabel>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={lastDate >= history.today}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, WEEK_DAYS).map((date) => (
          <ChartLabel key={date} align="center" style={styles.column}>
            {formatter.formatDate(date, 'weekdayInitial')}
          </ChartLabel>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.map((date) => (
          <View key={date} style={[styles.column, styles.cell]}>
            {date >= firstDate && date <= lastDate && (
              <CalendarDay view={view} date={date} onPress={() => onSelect(date)} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

interface HistorySheetProps {
  view: ResultView;
  isVisible: boolean;
  onClose: () => void;
}

export function HistorySheet({ view, isVisible, onClose }: HistorySheetProps): ReactElement {
  const selectDate = useSelectDate();

  function handleSelect(date: LocalDate): void {
    selectDate(date);
    onClose();
  }

  return (
    <BottomSheet
      title="History"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        view.date !== view.today && (
          <Button title="Go to today" onPress={() => handleSelect(view.today)} />
        )
      }
    >
      <MonthCalendar view={view} onSelect={handleSelect} />
      <View style={styles.legend}>
        <Legend symbol="differingDimension" text="One dot for each dimension that differed" />
        <Legend symbol="tag" text="Tagged" />
        <Legend symbol="excludedDay" text="Left out of your usual" />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  monthTitle: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never wraps the last column.
  column: { width: '14.28%' },
  cell: { height: 50 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
