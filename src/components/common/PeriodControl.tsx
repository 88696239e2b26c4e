import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_PERIODS, PERIODS } from '../../constants/periods';
import { colors, LIMITED_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import type { Period } from '../../types/analysis';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PeriodControlProps {
  period: Period;
  onChange: (period: Period) => void;
  /** The one-day period is then not called Today. */
  isPastDate?: boolean;
}

export function PeriodControl({ period, onChange, isPastDate }: PeriodControlProps): ReactElement {
  return (
    <View style={styles.track}>
      {ALL_PERIODS.map((option) => {
        const isSelected = option === period;
        return (
          <Touchable
            key={option}

            aria-selected={isSelected}
            style={styles.target}
            onPress={() => {
              selectionAsync();
              onChange(option);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                color={isSelected ? 'textInverse' : 'textSecondary'}
                align="center"
              >
                {option === 'today' && isPastDate ? 'Day' : PERIODS[option].label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.band },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.round },
  selected: { backgroundColor: colors.text },
});
