import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

export function PageIntro({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginBottom: spacing.xs },
});
