import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

/** The actions below scrolling content. It scrolls too, when large text makes it too tall. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.footer}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: 340 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
