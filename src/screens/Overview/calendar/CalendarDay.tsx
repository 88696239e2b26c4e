import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDifferent } from '../../../analysis/scoring/classification';
import { scoreDimension } from '../../../analysis/scoring/dimensionState';
import { ChartLabel } from '../../../components/charts/ChartLabel';
import { Touchable } from '../../../components/common/Touchable';
import { describeDayNote, getDayNote } from '../../../components/context/dayNoteEdits';
import { colors, DISABLED_OPACITY, radii } from '../../../constants/theme';
import type { ResultView } from '../../../store/selectors';
import type { LocalDate } from '../../../types/time';
import { isInRange } from '../../../utils/localDate';
import { formatCount } from '../../../utils/text';

interface CalendarDayProps {
  view: ResultView;
  date: LocalDate;
  onPress: () => void;
}

export function CalendarDay({ view, date, onPress }: CalendarDayProps): ReactElement {
  const { history, notes, formatter } = view;
  const dayOfMonth = Number(date.slice(-2));
  if (!isInRange(date, { from: history.firstDate, to: history.today })) {
    return (
      <View aria-hidden style={[styles.day, styles.unavailable]}>
        <ChartLabel variant="body">{dayOfMonth}</ChartLabel>
        <View style={styles.dots} />
      </View>
    );
  }

  const scores = history.dimensions.flatMap(
    (dimension) => scoreDimension(history, dimension, 'today', date) ?? [],
  );
  const isScored = scores.length > 0;
  const differingCount = scores.filter(({ state }) => isDifferent(state)).length;
  const note = getDayNote(notes, date);
  const isSelected = date === view.date;
  const outcome = isScored
    ? `${formatCount(differingCount, 'dimension')} differed`
    : 'not compared';
  const textColor = isScored ? 'text' : 'textSecondary';
  const markColor = isSelected ? colors.textInverse : colors.accentText;

  return (
    <Touchable
      aria-label={[formatter.formatDate(date, 'long'), outcome, describeDayNote(note)]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.day,
        isScored && styles.scored,
        differingCount > 0 && styles.differing,
        date === history.today && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <ChartLabel variant="label" color={isSelected ? 'textInverse' : textColor}>
        {dayOfMonth}
      </ChartLabel>
      <View style={styles.dots}>
        {range(differingCount).map((index) => (
          <View key={index} style={[styles.dot, isSelected && { backgroundColor: markColor }]} />
        ))}
      </View>
      {note.tags.length > 0 && <View style={[styles.tagMark, { backgroundColor: markColor }]} />}
      {note.isExcluded && <View style={[styles.excludedMark, { borderColor: markColor }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1.5,
    paddingTop: 4,
    borderRadius: 12,
  },
  unavailable: { opacity: DISABLED_OPACITY },
  scored: { backgroundColor: colors.card },
  differing: { backgroundColor: colors.accentWash },
  today: { borderWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.text },
  dots: { flexDirection: 'row', gap: 1.5, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.accent },
  tagMark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 5,
    height: 5,
    transform: [{ rotate: '45deg' }],
  },
  excludedMark: {
    position: 'absolute',
    top: 5,
    left: 5,
    width: 7,
    height: 7,
    borderRadius: radii.round,
    borderWidth: 1.5,
  },
});
