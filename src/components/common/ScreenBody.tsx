import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Footer } from './Footer';

interface ScreenBodyProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** A screen's scrolling content, clear of the home indicator. */
export function ScreenBody({ footer, refreshControl, children }: ScreenBodyProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <>
      <ScrollView
        indicatorStyle="white"
        // Taps in a sheet pass through this view, which would only dismiss the keyboard.
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.section + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={{ paddingBottom: Math.max(bottomInset, spacing.lg) }}>
          <Footer>{footer}</Footer>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
