import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const TONES = {
  neutral: { backgroundColor: colors.control, iconColor: 'text' },
  accent: { backgroundColor: colors.accentWash, iconColor: 'accentText' },
  destructive: { backgroundColor: colors.control, iconColor: 'destructive' },
} as const;

interface IconBadgeProps {
  name: IconName;
  tone?: keyof typeof TONES;
  size?: number;
}

export function IconBadge({ name, tone = 'neutral', size = 40 }: IconBadgeProps): ReactElement {
  const { backgroundColor, iconColor } = TONES[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
