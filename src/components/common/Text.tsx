import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-imports
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, LIMITED_FONT_SCALE, MAXIMUM_FONT_SCALE, typography } from '../../constants/theme';

export type ColorName = keyof typeof colors;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'value' || variant === 'title' ? LIMITED_FONT_SCALE : MAXIMUM_FONT_SCALE
      }
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
