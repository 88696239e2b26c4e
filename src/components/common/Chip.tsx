import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  onPress: () => void;
  /** Spoken in place of `title`. */
  label?: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  title,
  onPress,
  label,
  isSelected,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      aria-label={label ?? title}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
  title: { flexShrink: 1 },
});
