import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDirection, isOutsideBand } from '../../analysis/scoring/classification';
import { findOnDate } from '../../analysis/history/series';
import { colors, LIMITED_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { WEEK_DAYS } from '../../constants/time';
import type { DayScore, Direction } from '../../types/analysis';
import type { DateRange } from '../../types/time';
import type { Formatter } from '../../utils/createFormatter';
import { listDates } from '../../utils/localDate';
import { formatCount } from '../../utils/text';
import { Icon } from '../common/Icon';
import { ChartLabel } from './ChartLabel';

const LABEL_WIDTH = 80;

interface DayStripProps {
  range: DateRange;
  days: readonly DayScore[];
  /** Only days outside the band on this side are filled. */
  direction: Direction;
  formatter: Formatter;
  /** A thin strip without arrows or dates, named by this label. */
  label?: string;
}

/** One cell for each date: filled when it counted, plain when usual, hollow when not scored. */
export function DayStrip({
  range,
  days,
  direction,
  formatter,
  label,
}: DayStripProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cells = listDates(range).map((date) => {
    const z = findOnDate(days, date)?.z;
    const isCounted = z !== undefined && isOutsideBand(z) && getDirection(z) === direction;
    return { date, isCounted, isMissing: z === undefined };
  });
  const isWeek = cells.length <= WEEK_DAYS;
  const countedCount = cells.filter(({ isCounted }) => isCounted).length;
  const summary = `${label ?? 'Days'}: ${direction} than usual on ${countedCount} of ${formatCount(cells.length, 'day')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.strip, !label && styles.spaced]}
    >
      <View style={[styles.row, { gap: isWeek ? 6 : 2 }]}>
        {label && (
          <ChartLabel style={{ width: LABEL_WIDTH * Math.min(fontScale, LIMITED_FONT_SCALE) }}>
            {label}
          </ChartLabel>
        )}
        {cells.map(({ date, isCounted, isMissing }) => (
          <View
            key={date}
            style={[
              styles.cell,
              label ? styles.thin : styles.tall,
              isCounted && styles.counted,
              isMissing && styles.missing,
            ]}
          >
            {isCounted && isWeek && !label && (
              <Icon
                name={direction === 'higher' ? 'arrow-up' : 'arrow-down'}
                size={16}
                color="textInverse"
              />
            )}
          </View>
        ))}
      </View>
      {!label && (
        <View style={[styles.row, styles.dates]}>
          {isWeek
            ? cells.map(({ date }) => (
                <ChartLabel key={date} align="center" style={styles.weekday}>
                  {formatter.formatDate(date, 'weekdayInitial')}
                </ChartLabel>
              ))
            : [range.from, range.to].map((date) => (
                <ChartLabel key={date}>{formatter.formatDate(date, 'short')}</ChartLabel>
              ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  spaced: { marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  dates: { justifyContent: 'space-between', gap: 6 },

  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  tall: { height: 28 },
  thin: { height: 10 },
  counted: { backgroundColor: colors.accent },
  missing: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.control },
  weekday: { flex: 1 },
});
