import { Children, type PropsWithChildren, type ReactElement, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
