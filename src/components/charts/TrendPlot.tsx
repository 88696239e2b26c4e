import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { LocalDate } from '../../types/time';
import type { ValueAxis } from './valueAxis';

export const PLOT_HEIGHT = 140;
export const PLOT_INSET = 10;
const TAG_LANE_HEIGHT = 10;

export interface TrendPoint {
  date: LocalDate;
  /** Null is a gap. */
  value: number | null;
  hasTags: boolean;
  isExcluded: boolean;
  isSourceChange: boolean;
}

export interface TrendBand {
  low: number;
  median: number;
  high: number;
}

export function getPlotY(fraction: number): number {
  return PLOT_INSET + (1 - fraction) * (PLOT_HEIGHT - 2 * PLOT_INSET - TAG_LANE_HEIGHT);
}

interface TrendPlotProps {
  points: readonly TrendPoint[];
  band: TrendBand | null;
  axis: ValueAxis;
  width: number;
  highlightedDate: LocalDate | null;
  hasCursor: boolean;
}

export function TrendPlot({
  points,
  band,
  axis,
  width,
  highlightedDate,
  hasCursor,
}: TrendPlotProps): ReactElement {
  const getX = (index: number): number =>
    PLOT_INSET + (index / (points.length - 1)) * (width - 2 * PLOT_INSET);
  const getY = (value: number): number => getPlotY(axis.getFraction(value));
  const hasValue = (index: number): boolean => (points[index]?.value ?? null) !== null;
  const linePath = points
    .map(({ value }, index) =>
      value === null ? '' : `${hasValue(index - 1) ? 'L' : 'M'}${getX(index)} ${getY(value)}`,
    )
    .join('');

  function renderMarks(
    { date, value, hasTags, isExcluded, isSourceChange }: TrendPoint,
    index: number,
  ): ReactElement {
    const x = getX(index);
    const fullHeight = { x1: x, x2: x, y1: 0, y2: getPlotY(0) };
    const isHighlighted = date === highlightedDate;
    const center = value === null ? null : { cx: x, cy: getY(value) };
    const isOutsideBand =
      value !== null && band !== null && (value < band.low || value > band.high);
    const isIsolated = !hasValue(index - 1) && !hasValue(index + 1);
    return (
      <G key={date}>
        {isSourceChange && (
          <Line {...fullHeight} stroke={colors.accentText} strokeDasharray="2 3" />
        )}
        {isHighlighted && hasCursor && <Line {...fullHeight} stroke={colors.outline} />}
        {hasTags && (
          <Path d={`M${x} ${PLOT_HEIGHT - 11}l4 4l-4 4l-4 -4z`} fill={colors.accentText} />
        )}
        {center && (isOutsideBand || isIsolated) && (
          <Circle {...center} r={2.75} fill={colors.accentText} />
        )}
        {center && isExcluded && (
          <Circle
            {...center}
            r={3.5}
            fill={colors.sheet}
            stroke={colors.accentText}
            strokeWidth={1.5}
          />
        )}
        {center && isHighlighted && (
          <>
            <Circle {...center} r={10} fill={colors.accentBorder} />
            <Circle {...center} r={5} fill={colors.text} />
          </>
        )}
      </G>
    );
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {axis.ticks.map(({ fraction }) => (
        <Line
          key={fraction}
          x1={0}
          x2={width}
          y1={getPlotY(fraction)}
          y2={getPlotY(fraction)}
          stroke={colors.divider}
        />
      ))}
      {band && (
        <>
          <Rect
            x={0}
            y={getY(band.high)}
            width={width}
            height={getY(band.low) - getY(band.high)}
            rx={4}
            fill={colors.band}
          />
          <Line
            x1={0}
            x2={width}
            y1={getY(band.median)}
            y2={getY(band.median)}
            stroke={colors.outline}
            strokeDasharray="3 4"
          />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.map(renderMarks)}
    </Svg>
  );
}
