import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, sizes } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={isDisabled && styles.disabled}
    >
      <IconBadge name={icon} size={sizes.touchTarget} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
