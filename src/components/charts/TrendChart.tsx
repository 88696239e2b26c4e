import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../../constants/theme';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import type { LocalDate } from '../../types/time';
import { ChartLabel } from './ChartLabel';
import {
  getPlotY,
  PLOT_HEIGHT,
  PLOT_INSET,
  type TrendBand,
  TrendPlot,
  type TrendPoint,
} from './TrendPlot';
import type { ValueAxis } from './valueAxis';

const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 12;

interface TrendChartProps {
  points: readonly TrendPoint[];
  band: TrendBand | null;
  axis: ValueAxis;
  /** Highlighted while no date is being read. */
  defaultDate: LocalDate | null;
  /** The date under the finger, or the one that VoiceOver has stepped to. */
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
  formatDateLabel: (date: LocalDate) => string;
  summary: string;
  /** Spoken when VoiceOver steps to `selectedDate`. */
  selectionText: string;
}

export function TrendChart({
  points,
  band,
  axis,
  defaultDate,
  selectedDate,
  onSelectDate,
  formatDateLabel,
  summary,
  selectionText,
}: TrendChartProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  const lastIndex = points.length - 1;
  const highlightedDate = selectedDate ?? defaultDate;

  function selectIndex(index: number): void {
    const date = points[Math.max(0, Math.min(lastIndex, index))]?.date;
    if (!date || date === selectedDate) return;
    selectionAsync();
    onSelectDate(date);
  }

  function stepSelection(step: number): void {
    const index = points.findIndex(({ date }) => date === highlightedDate);
    selectIndex((index < 0 ? lastIndex : index) + step);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(({ x }) =>
      selectIndex(Math.round(((x - PLOT_INSET) / (width - 2 * PLOT_INSET)) * lastIndex)),
    )
    .onFinalize(() => onSelectDate(null));

  const labelledPoints = [points[0], points[Math.floor(lastIndex / 2)], points[lastIndex]];
  const longestTickLabel = axis.ticks.reduce(
    (longest, { label }) => (label.length > longest.length ? label : longest),
    '',
  );

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={selectionText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        stepSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.chart}
    >
      <View style={styles.plotColumn}>
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View collapsable={false} onLayout={handleLayout} style={styles.plot}>
            {width > 0 && (
              <TrendPlot
                points={points}
                band={band}
                axis={axis}
                width={width}
                highlightedDate={highlightedDate}
                hasCursor={selectedDate !== null}
              />
            )}
          </View>
        </GestureDetector>
        <View style={styles.dateLabels}>
          {labelledPoints.map(
            (point) =>
              point && <ChartLabel key={point.date}>{formatDateLabel(point.date)}</ChartLabel>,
          )}
        </View>
      </View>
      <View>
        <ChartLabel style={styles.widthTemplate}>{longestTickLabel}</ChartLabel>
        {axis.ticks.map(({ fraction, label }) => (
          <ChartLabel
            key={fraction}
            align="right"
            style={[styles.tickLabel, { top: getPlotY(fraction) - 9 }]}
          >
            {label}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  dateLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  // The tick labels are positioned absolutely, so this invisible one sizes their column.
  widthTemplate: { opacity: 0, paddingLeft: spacing.sm },
  tickLabel: { position: 'absolute', left: 0, right: 0 },
});
