import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { RADAR_PADDING, type RadarAxis, RadarDrawing } from '../../components/charts/RadarDrawing';
import { colors } from '../../constants/theme';

export interface IllustrationProps {
  size: number;
}

const VIEW_BOX = '0 0 300 300';
const PURPOSE_AXES: RadarAxis[] = [2.1, 0.4, -0.3, 0.3, -1.6, 0.5].map((z) => ({
  z,
  isEmphasized: Math.abs(z) > 1,
}));

function FadingFill({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={colors.accent} stopOpacity={0.45} />
        <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}

export function PurposeIllustration({ size }: IllustrationProps): ReactElement {
  return <RadarDrawing axes={PURPOSE_AXES} radius={size / 2 - RADAR_PADDING} threshold={1} />;
}

/** A phone with a lock, inside rings that nothing crosses. */
export function PrivacyIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <FadingFill id="phone" />
      <Circle cx={150} cy={150} r={146} fill="none" stroke={colors.control} />
      <Circle cx={150} cy={150} r={120} fill="none" stroke={colors.band} strokeWidth={24} />
      <Circle cx={150} cy={150} r={120} fill="none" stroke={colors.outline} strokeDasharray="3 4" />
      <Rect
        x={102}
        y={58}
        width={96}
        height={184}
        rx={22}
        fill="url(#phone)"
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Rect x={136} y={68} width={28} height={8} rx={4} fill={colors.background} />
      <Circle cx={150} cy={132} r={31} fill={colors.accentBorder} />
      <Path d="M141 129v-7a9 9 0 0 1 18 0v7" fill="none" stroke={colors.text} strokeWidth={3.5} />
      <Rect x={135} y={127} width={30} height={23} rx={6} fill={colors.text} />
      <Circle cx={150} cy={138} r={3} fill={colors.accent} />
      <Path
        d="M116 200h16l7 -14l11 26l8 -18l5 6h21"
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A line that leaves its usual band on both sides, with both points drawn alike. */
export function NeutralIllustration({ size }: IllustrationProps): ReactElement {
  const curve =
    'M6 160C26 160 30 138 48 138S66 162 82 162S100 70 120 70S140 150 160 150S182 226 202 226S224 140 246 140S272 156 294 152';
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <FadingFill id="curve" />
      {[36, 264].map((y) => (
        <Line key={y} x1={0} x2={300} y1={y} y2={y} stroke={colors.control} />
      ))}
      <Rect x={0} y={118} width={300} height={64} rx={10} fill={colors.band} />
      <Line x1={0} x2={300} y1={150} y2={150} stroke={colors.outline} strokeDasharray="3 4" />
      <Path d={`${curve}V264H6Z`} fill="url(#curve)" />
      <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={120} cy={70} r={13} fill={colors.accentBorder} />
      <Circle cx={120} cy={70} r={6.5} fill={colors.text} />
      <Circle cx={202} cy={226} r={13} fill={colors.accentBorder} />
      <Circle cx={202} cy={226} r={6.5} fill={colors.text} />
    </Svg>
  );
}
