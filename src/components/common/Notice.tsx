import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getFailureMessage, type Message } from '../../constants/failureMessages';
import { spacing } from '../../constants/theme';
import type { Failure } from '../../types/failure';
import { Card } from './Card';
import { ChipRow } from './ChipRow';
import { Icon } from './Icon';
import { Text } from './Text';

/** A message inside a screen. `children` are chips that act on it. */
export function Notice({
  icon,
  title,
  text,
  isHighlighted,
  children,
}: PropsWithChildren<Message & { isHighlighted?: boolean }>): ReactElement {
  return (
    <Card isHighlighted={isHighlighted}>
      <View style={styles.row}>
        <Icon name={icon} color="accentText" />
        <View style={styles.content}>
          <Text variant="row">{title}</Text>
          <Text color="textSecondary">{text}</Text>
          {children && <ChipRow>{children}</ChipRow>}
        </View>
      </View>
    </Card>
  );
}

export function FailureNotice({ failure }: { failure: Failure | null }): ReactElement | null {
  const message = failure && getFailureMessage(failure);
  // VoiceOver does not read text that appears away from the focused button.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.text}`);
  }, [message]);
  return message && <Notice isHighlighted {...message} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
});
