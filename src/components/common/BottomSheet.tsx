import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, colors, radii, spacing } from '../../constants/theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 80;

interface SheetContentProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** The panel inside a SheetModal. Use it directly when its state must reset on each opening. */
export function SheetContent({
  title,
  onClose,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (translationY > DISMISS_OFFSET) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          indicatorStyle="white"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <Footer>{footer}</Footer>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

interface SheetModalProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
}

/** Mounts `children` only while it is visible. */
export function SheetModal({ isVisible, onClose, children }: SheetModalProps): ReactElement {
  return (
    <Modal transparent visible={isVisible} animationType="fade" onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.container}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

export function BottomSheet({
  isVisible,
  ...props
}: SheetContentProps & SheetModalProps): ReactElement {
  return (
    <SheetModal isVisible={isVisible} onClose={props.onClose}>
      <SheetContent {...props} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
