import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { colors, spacing } from '../../constants/theme';
import { Text } from '../common/Text';

const SYMBOLS = {
  band: (
    <>
      <Rect y={4} width={22} height={10} rx={3} fill={colors.control} />
      <Line x1={1} x2={22} y1={9} y2={9} stroke={colors.outline} strokeDasharray="3 3" />
    </>
  ),
  baselineDay: <Circle cx={11} cy={9} r={3} fill={colors.outline} />,
  differingDimension: <Circle cx={11} cy={9} r={3} fill={colors.accent} />,
  excludedDay: (
    <Circle cx={11} cy={9} r={3.5} fill="none" stroke={colors.accentText} strokeWidth={1.5} />
  ),
  tag: <Path d="M11 5l4 4l-4 4l-4 -4z" fill={colors.accentText} />,
  sourceChange: (
    <Line x1={11} x2={11} y1={2} y2={16} stroke={colors.accentText} strokeDasharray="2 2" />
  ),
};

interface LegendProps {
  symbol: keyof typeof SYMBOLS;
  text: string;
}

export function Legend({ symbol, text }: LegendProps): ReactElement {
  return (
    <View style={styles.row}>
      <Svg width={22} height={18}>
        {SYMBOLS[symbol]}
      </Svg>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%', gap: spacing.sm },
  text: { flexShrink: 1 },
});
