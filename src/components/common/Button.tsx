import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, DISABLED_OPACITY, radii, sizes, spacing } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.text, textColor: 'textInverse' },
  secondary: { backgroundColor: colors.control, textColor: 'text' },
  destructive: { backgroundColor: colors.destructive, textColor: 'textInverse' },
} as const;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isPending?: boolean;
  isDisabled?: boolean;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { backgroundColor, textColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isPending && <ActivityIndicator color={colors[textColor]} />}
      <Text variant="row" color={textColor} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  title: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
