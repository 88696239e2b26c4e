import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../../constants/theme';

interface ScreenFrameProps extends PropsWithChildren {
  washHeight?: number;
}

/** The background of every screen, with its content clear of the status bar. */
export function ScreenFrame({ washHeight = sizes.wash, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <LinearGradient
        colors={[colors.accentWash, colors.accentClear]}
        style={[styles.wash, { height: washHeight }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  wash: { position: 'absolute', top: 0, left: 0, right: 0 },
});
