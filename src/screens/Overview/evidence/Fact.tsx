import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../constants/theme';
import type { IconName } from '../../../types/icon';

export function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
