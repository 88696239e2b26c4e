import { groups, max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { ChartLabel } from './ChartLabel';
import type { TrendBand } from './TrendPlot';
import type { ValueAxis } from './valueAxis';

const HEIGHT = 96;
const BOTTOM_ROW_Y = HEIGHT - 12;
const INSET = 20;
const DOT_PITCH = 8;
const LABEL_WIDTH = 72;

interface DotPlotProps {
  /** One dot each. Close values stack. */
  baselineValues: readonly number[];
  band: TrendBand;
  value: number;
  axis: ValueAxis;
  summary: string;
}

/** The baseline's days along the value axis, with the scored value among them. */
export function DotPlot({
  baselineValues,
  band,
  value,
  axis,
  summary,
}: DotPlotProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  const getFractionX = (fraction: number): number => INSET + fraction * (width - 2 * INSET);
  const getX = (entry: number): number => getFractionX(axis.getFraction(entry));
  const columns = groups(baselineValues.map(getX), (x) => Math.round(x / DOT_PITCH));
  const tallestColumn = max(columns, ([, column]) => column.length) ?? 1;
  const rowPitch = Math.min(DOT_PITCH, (BOTTOM_ROW_Y - DOT_PITCH) / tallestColumn);

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={styles.plot}>
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={getX(band.low)}
              y={0}
              width={getX(band.high) - getX(band.low)}
              height={HEIGHT}
              rx={6}
              fill={colors.band}
            />
            <Line
              x1={getX(band.median)}
              x2={getX(band.median)}
              y1={0}
              y2={HEIGHT}
              stroke={colors.outline}
              strokeDasharray="3 4"
            />
            <Line x1={0} x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.control} />
            {columns.flatMap(([columnIndex, column]) =>
              column.map((_, rowIndex) => (
                <Circle
                  key={`${columnIndex}/${rowIndex}`}
                  cx={columnIndex * DOT_PITCH}
                  cy={BOTTOM_ROW_Y - rowIndex * rowPitch}
                  r={3}
                  fill={colors.outline}
                />
              )),
            )}
            <Line
              x1={getX(value)}
              x2={getX(value)}
              y1={16}
              y2={HEIGHT}
              stroke={colors.accent}
              strokeWidth={2}
            />
            <Circle cx={getX(value)} cy={16} r={11} fill={colors.accentBorder} />
            <Circle cx={getX(value)} cy={16} r={5.5} fill={colors.text} />
          </Svg>
          {axis.ticks.map(({ fraction, label }) => (
            <ChartLabel
              key={fraction}
              align="center"
              style={[styles.tickLabel, { left: getFractionX(fraction) - LABEL_WIDTH / 2 }]}
            >
              {label}
            </ChartLabel>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 26, marginTop: 4 },
  tickLabel: { position: 'absolute', top: HEIGHT + 4, width: LABEL_WIDTH },
});
