import type { ComponentProps, ReactElement } from 'react';

import { LIMITED_FONT_SCALE } from '../../constants/theme';
import { Text } from '../common/Text';

export function ChartLabel(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      {...props}
    />
  );
}
