import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findOnDate } from '../../analysis/history/series';
import { getDirection, isOutsideBand } from '../../analysis/scoring/classification';
import { isRunning, scoreDay } from '../../analysis/scoring/metricScore';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { describeDayNote, getDayNote } from '../../components/context/dayNoteEdits';
import { METRICS } from '../../constants/metrics';
import { DIRECTION_ARROWS, MISSING_VALUE, NO_BREAK_SPACE } from '../../constants/text';
import { sizes, spacing } from '../../constants/theme';
import { useOpenReadings } from '../../hooks/useOpenReadings';
import type { ResultView } from '../../store/selectors';
import type { LocalDate } from '../../types/time';
import { describeDate, formatScaledValue } from '../../utils/metricText';
import { capitalize } from '../../utils/text';
import { isCarriedValue, type MetricTrend } from './metricTrend';

export const VALUE_COLUMN_WIDTH = 104;

type ValueColumn = Pick<MetricTrend, 'metric' | 'scale'>;

function ValueCell({
  view,
  metric,
  scale,
  date,
}: ValueColumn & { view: ResultView; date: LocalDate }): ReactElement {
  const { history, formatter } = view;
  const openReadings = useOpenReadings();
  const day = findOnDate(history.series[metric], date);
  if (!day) {
    return (
      <View accessible aria-label={`${METRICS[metric].label}: no value`} style={styles.cell}>
        <Text color="textSecondary">{MISSING_VALUE}</Text>
      </View>
    );
  }

  const isFinal = !isRunning(history, metric, day);
  const score = isFinal && !METRICS[metric].isUnscored ? scoreDay(history, metric, day) : null;
  const direction = score && isOutsideBand(score.z) ? getDirection(score.z) : null;
  const value = formatScaledValue(formatter, scale, day.value);
  const runningText = isFinal ? null : 'so far';
  const caption = isCarriedValue(metric, day) ? 'earlier reading' : runningText;
  return (
    <Touchable
      aria-label={[
        `${METRICS[metric].label} ${describeDate(view, date)}: ${value}`,
        direction,
        caption,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openReadings(metric, { from: date, to: date })}
      style={styles.cell}
    >
      <Text variant="label" color={direction ? 'accentText' : 'text'} align="right">
        {direction ? value + NO_BREAK_SPACE + DIRECTION_ARROWS[direction] : value}
      </Text>
      {caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

interface DailyValueRowProps {
  view: ResultView;
  columns: readonly ValueColumn[];
  date: LocalDate;
  onPressDate: () => void;
}

export function DailyValueRow({
  view,
  columns,
  date,
  onPressDate,
}: DailyValueRowProps): ReactElement {
  const note = describeDayNote(getDayNote(view.notes, date));
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Adds context to this day"
        onPress={onPressDate}
        style={styles.date}
      >
        <Text>{capitalize(describeDate(view, date))}</Text>
        {note !== '' && (
          <Text variant="caption" color="accentText">
            {note}
          </Text>
        )}
      </Touchable>
      {columns.map(({ metric, scale }) => (
        <ValueCell key={metric} view={view} metric={metric} scale={scale} date={date} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  date: {
    flexGrow: 1,
    flexBasis: 88,
    justifyContent: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: 6,
  },
  cell: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: VALUE_COLUMN_WIDTH,
    paddingLeft: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
