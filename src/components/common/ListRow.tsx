import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Without it the row is plain text. */
  onPress?: () => void;
  isDestructive?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  title,
  subtitle,
  onPress,
  isDestructive,
  children,
}: ListRowProps): ReactElement {
  const texts = (
    <View style={styles.texts}>
      <Text variant="row" color={isDestructive ? 'destructive' : 'text'}>
        {title}
      </Text>
      {subtitle && (
        <Text variant={onPress ? 'caption' : 'body'} color="textSecondary">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, styles.plain]}>
        <IconBadge name={icon} tone="accent" />
        {texts}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconBadge name={icon} tone={isDestructive ? 'destructive' : 'neutral'} />
      {texts}
      {!isDestructive && <Icon name="chevron-right" size={20} color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  plain: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
