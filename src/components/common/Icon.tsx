import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { colors, sizes } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import type { ColorName } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the text or the label beside it carries the meaning. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
