import { range } from 'd3-array';
import { type ReactElement, useEffect, useId } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Line, Path, RadialGradient, Stop } from 'react-native-svg';

import { ANIMATION_DURATION_MS, colors } from '../../constants/theme';
import {
  buildRingPath,
  buildShapePath,
  getRadarPoint,
  MAXIMUM_DRAWN_Z,
  RADAR_AXIS_COUNT,
} from './radarGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const HALO_RADIUS = 11;

/** The space that a marker needs outside the radius. */
export const RADAR_PADDING = HALO_RADIUS + 1;

export interface RadarAxis {
  /** Null when the axis is not scored. */
  z: number | null;
  isEmphasized: boolean;
}

interface MarkerProps {
  axis: RadarAxis;
  index: number;
  radius: number;
  zScores: SharedValue<number[]>;
}

function Marker({ axis, index, radius, zScores }: MarkerProps): ReactElement {
  const position = useAnimatedProps(() => {
    const { x, y } = getRadarPoint(index, zScores.get()[index] ?? 0, radius);
    return { cx: x, cy: y };
  });
  const scoredFill = axis.isEmphasized ? colors.text : colors.accent;
  return (
    <>
      <AnimatedCircle
        animatedProps={position}
        r={HALO_RADIUS}
        fill={colors.accent}
        fillOpacity={axis.isEmphasized ? 0.35 : 0}
      />
      <AnimatedCircle
        animatedProps={position}
        r={axis.isEmphasized ? 5.5 : 3.75}
        fill={axis.z === null ? colors.background : scoredFill}
        stroke={axis.z === null ? colors.textSecondary : scoredFill}
      />
    </>
  );
}

interface RadarDrawingProps {
  axes: readonly RadarAxis[];
  radius: number;
  /** The band spans this |z|. */
  threshold: number;
}

export function RadarDrawing({ axes, radius, threshold }: RadarDrawingProps): ReactElement {
  const gradientId = useId();
  const scoredFlags = axes.map(({ z }) => z !== null);
  const zScores = useSharedValue(axes.map(({ z }) => z ?? 0));
  const fillProps = useAnimatedProps(() => ({
    d: buildShapePath(zScores.get(), scoredFlags, radius, true),
  }));
  const edgeProps = useAnimatedProps(() => ({
    d: buildShapePath(zScores.get(), scoredFlags, radius, false),
  }));

  useEffect(() => {
    // withTiming jumps to the end under Reduce Motion.
    zScores.set(
      withTiming(
        axes.map(({ z }) => z ?? 0),
        { duration: ANIMATION_DURATION_MS },
      ),
    );
  }, [axes, zScores]);

  const extent = radius + RADAR_PADDING;
  return (
    <Svg
      width={2 * extent}
      height={2 * extent}
      viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
    >
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={radius} gradientUnits="userSpaceOnUse">
          <Stop offset={0.1} stopColor={colors.accent} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.6} />
        </RadialGradient>
      </Defs>
      <Path d={buildRingPath(MAXIMUM_DRAWN_Z, radius)} fill="none" stroke={colors.control} />
      {range(RADAR_AXIS_COUNT).map((index) => {
        const inner = getRadarPoint(index, -MAXIMUM_DRAWN_Z, radius);
        const outer = getRadarPoint(index, MAXIMUM_DRAWN_Z, radius);
        return (
          <Line
            key={index}
            x1={inner.x}
            y1={inner.y}
            x2={outer.x}
            y2={outer.y}
            stroke={colors.control}
          />
        );
      })}
      <Path
        d={buildRingPath(threshold, radius) + buildRingPath(-threshold, radius)}
        fill={colors.band}
        fillRule="evenodd"
      />
      <Path
        d={buildRingPath(0, radius)}
        fill="none"
        stroke={colors.outline}
        strokeDasharray="3 4"
      />
      <AnimatedPath animatedProps={fillProps} fill={`url(#${gradientId})`} />
      <AnimatedPath
        animatedProps={edgeProps}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {axes.map((axis, index) => (
        <Marker key={index} axis={axis} index={index} radius={radius} zScores={zScores} />
      ))}
    </Svg>
  );
}
