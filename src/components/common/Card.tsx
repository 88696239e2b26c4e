import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

interface CardProps extends PropsWithChildren {
  /** For the card that should be read first. */
  isHighlighted?: boolean;
}

export function Card({ isHighlighted = false, children }: CardProps): ReactElement {
  if (!isHighlighted) return <View style={[styles.card, styles.plain]}>{children}</View>;
  return (
    <LinearGradient
      colors={[colors.accentWash, colors.accentFaint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, styles.highlighted]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  plain: { backgroundColor: colors.card },
  highlighted: { borderWidth: 1, borderColor: colors.accentBorder },
});
