import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

interface PageIntroProps {
  title: string;
  text: string;
  /** Sets the title as a heading below the screen's own. */
  isNested?: boolean;
}

export function PageIntro({ title, text, isNested }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={isNested ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginBottom: spacing.xs },
});
