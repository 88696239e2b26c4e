import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { isDifferent } from '../../analysis/scoring/classification';
import { describeState } from '../../analysis/scoring/stateText';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { Legend } from '../../components/charts/Legend';
import { RadarDrawing } from '../../components/charts/RadarDrawing';
import { getRadarPoint, MAXIMUM_DRAWN_Z } from '../../components/charts/radarGeometry';
import { Touchable } from '../../components/common/Touchable';
import { ALL_DIMENSIONS, DIMENSIONS } from '../../constants/dimensions';
import { PERIODS } from '../../constants/periods';
import { DIRECTION_ARROWS, NO_BREAK_SPACE } from '../../constants/text';
import { sizes, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import type { ResultView } from '../../store/selectors';
import type { DimensionState } from '../../types/analysis';
import type { Dimension } from '../../types/metric';

const RADIUS_FRACTION_OF_WIDTH = 0.29;
const RADIUS_FRACTION_OF_HEIGHT = 0.145;
const LABEL_OFFSET = 22;
/** A side label sits above or below its corner, so it can start this far inside the hexagon. */
const SIDE_LABEL_OVERLAP = 12;

function getLabelStyle(
  axisIndex: number,
  radius: number,
  width: number,
  height: number,
): ViewStyle {
  const { x, y } = getRadarPoint(axisIndex, MAXIMUM_DRAWN_Z, radius);
  const top = height / 2 + y + Math.sign(y) * LABEL_OFFSET - sizes.touchTarget / 2;
  const innerEdge = width / 2 + Math.abs(x) - SIDE_LABEL_OVERLAP;
  if (Math.abs(x) < 1) return { top, alignSelf: 'center' };
  return x > 0 ? { top, left: innerEdge } : { top, right: innerEdge };
}

function AxisLabel({
  dimension,
  state,
  style,
}: {
  dimension: Dimension;
  state?: DimensionState;
  style: ViewStyle;
}): ReactElement | null {
  const navigation = useNavigation();
  const canConnect = useDependencies().screenTimeSource !== null && !state;
  if (!state && !canConnect) return null;

  const { label } = DIMENSIONS[dimension];
  const arrow = state && isDifferent(state.state) ? DIRECTION_ARROWS[state.state] : null;
  const suffix = arrow ?? (canConnect ? '+' : null);
  // Consistency measures variation, so a bare arrow up would read as more consistent.
  const title = arrow && dimension === 'consistency' ? `${label} · variation` : label;

  return (
    <Touchable
      aria-label={canConnect ? `Connect ${label}` : `Open ${label}`}

      style={[styles.label, style]}
      onPress={() =>
        state
          ? navigation.navigate('DimensionDetail', { dimension })
          : navigation.navigate('ScreenTimeConnect')
      }
    >
      <ChartLabel
        variant={arrow ? 'eyebrow' : 'caption'}
        color={arrow ? 'text' : 'textSecondary'}
        align="center"
      >
        {suffix ? title + NO_BREAK_SPACE + suffix : title}
      </ChartLabel>
    </Touchable>
  );
}

export function DimensionRadar({ view: { result, period } }: { view: ResultView }): ReactElement {
  const { width, height: windowHeight } = useWindowDimensions();
  const radius = Math.min(
    width * RADIUS_FRACTION_OF_WIDTH,
    windowHeight * RADIUS_FRACTION_OF_HEIGHT,
  );
  const height = 2 * (radius + LABEL_OFFSET + spacing.md);

  const states = useMemo(
    () =>
      ALL_DIMENSIONS.map((dimension) =>
        result.dimensions.find((state) => state.dimension === dimension),
      ),
    [result],
  );
  const axes = useMemo(
    () =>
      states.map((state) => ({
        z: state?.z ?? null,
        isEmphasized: state !== undefined && isDifferent(state.state),
      })),
    [states],
  );
  const summary = result.dimensions
    .map((state) => `${DIMENSIONS[state.dimension].label}: ${describeState(state)}`)
    .join('. ');

  return (
    <View style={styles.radar}>
      <View style={[styles.drawing, { width, height }]}>
        <View accessible role="img" aria-label={`Radar chart. ${summary}.`}>
          <RadarDrawing axes={axes} radius={radius} threshold={PERIODS[period].threshold} />
        </View>
        {ALL_DIMENSIONS.map((dimension, index) => (
          <AxisLabel
            key={dimension}
            dimension={dimension}
            state={states[index]}
            style={getLabelStyle(index, radius, width, height)}
          />
        ))}
      </View>
      <Legend symbol="band" text="Your usual · outward is higher" />
    </View>
  );
}

const styles = StyleSheet.create({
  radar: {
    alignItems: 'center',

    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // The side labels need the gutters too.
  drawing: { marginHorizontal: -spacing.gutter, alignItems: 'center', justifyContent: 'center' },
  label: {
    position: 'absolute',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
