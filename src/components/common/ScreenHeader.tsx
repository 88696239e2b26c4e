import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function ScreenHeader({ title }: { title?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      {title && (
        <Text role="heading" variant="row" align="center" style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
});
