import type { ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { MAXIMUM_DRAWN_Z } from './radarGeometry';

const WIDTH = 60;
const HEIGHT = 12;
const DOT_RADIUS = 4.5;

function getX(z: number): number {
  const fraction = Math.max(-1, Math.min(1, z / MAXIMUM_DRAWN_Z));
  return WIDTH / 2 + fraction * (WIDTH / 2 - DOT_RADIUS);
}

interface DeviationGaugeProps {
  z: number;
  threshold: number;
  isEmphasized: boolean;
}

/** A horizontal version of one radar axis. The text beside it says the same. */
export function DeviationGauge({ z, threshold, isEmphasized }: DeviationGaugeProps): ReactElement {
  const middle = HEIGHT / 2;
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Line
        x1={1}
        x2={WIDTH - 1}
        y1={middle}
        y2={middle}
        stroke={colors.control}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect
        x={getX(-threshold)}
        y={middle - 4}
        width={getX(threshold) - getX(-threshold)}
        height={8}
        rx={4}
        fill={colors.control}
      />
      <Circle
        cx={getX(z)}
        cy={middle}
        r={DOT_RADIUS}
        fill={isEmphasized ? colors.text : colors.accent}
      />
    </Svg>
  );
}
