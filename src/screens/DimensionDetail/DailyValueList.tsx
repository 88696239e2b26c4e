import { min } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { ListCard } from '../../components/common/ListCard';
import { Text } from '../../components/common/Text';
import { DayNoteSheet } from '../../components/context/DayNoteSheet';
import { METRICS } from '../../constants/metrics';
import { spacing } from '../../constants/theme';
import type { ResultView } from '../../store/selectors';
import type { Metric } from '../../types/metric';
import { getRangeEndingOn, listDates } from '../../utils/localDate';
import { DailyValueRow, VALUE_COLUMN_WIDTH } from './DailyValueRow';
import { CHART_DAYS, type MetricTrend } from './metricTrend';

/** Above this font scale two value columns no longer fit. */
const TWO_COLUMN_FONT_SCALE = 1.15;

export function DailyValueList({
  view,
  trends,
}: {
  view: ResultView;
  trends: readonly MetricTrend[];
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [chosenMetric, setChosenMetric] = useState<Metric | null>(null);
  const [noteSheet, setNoteSheet] = useState({ date: view.date, isVisible: false });

  const metrics = trends.map(({ metric }) => metric);
  const hasMetricChips = metrics.length > (fontScale > TWO_COLUMN_FONT_SCALE ? 1 : 2);
  const chosenIndex = Math.max(
    metrics.findIndex((metric) => metric === chosenMetric),
    0,
  );
  const columns = hasMetricChips ? trends.slice(chosenIndex, chosenIndex + 1) : trends;
  const firstDate = min(metrics, (metric) => view.history.series[metric][0]?.date) ?? view.date;
  const dates = listDates(getRangeEndingOn(view.date, CHART_DAYS + 1))
    .filter((date) => date >= firstDate)
    .reverse();

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="row" style={styles.title}>
          Daily values
        </Text>
        {columns.length > 1 &&
          columns.map(({ metric }) => (
            <Text
              key={metric}
              variant="caption"
              color="textSecondary"
              align="right"
              style={styles.columnTitle}
            >
              {METRICS[metric].shortLabel}
            </Text>
          ))}
      </View>
      {hasMetricChips && (
        <ChipRow>
          {metrics.map((metric) => (
            <Chip
              key={metric}
              title={METRICS[metric].shortLabel}
              isSelected={metric === metrics[chosenIndex]}
              onPress={() => setChosenMetric(metric)}
            />
          ))}
        </ChipRow>
      )}
      <ListCard>
        {dates.map((date) => (
          <DailyValueRow
            key={date}
            view={view}
            columns={columns}
            date={date}
            onPressDate={() => setNoteSheet({ date, isVisible: true })}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        An arrow marks a day outside your usual range at that time. Tap a value for its readings, or
        a date to add context.
      </Text>
      <DayNoteSheet
        view={view}
        {...noteSheet}
        onClose={() => setNoteSheet({ ...noteSheet, isVisible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'baseline', paddingRight: spacing.lg },
  title: { flex: 1 },
  columnTitle: { width: VALUE_COLUMN_WIDTH },
});
