import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../constants/failureMessages';
import { colors, radii, spacing } from '../../constants/theme';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** A message that takes the place of a screen's content. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<Message>): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <IconBadge name={icon} tone="accent" size={80} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.section,
  },
  ring: {
    marginBottom: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
  },
});
