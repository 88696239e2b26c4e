import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface CardLabelProps {
  icon: IconName;
  title: string;
  /** Names what tapping the card opens. */
  linkTitle?: string;
}

export function CardLabel({ icon, title, linkTitle }: CardLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="accentText" />
      <Text variant="eyebrow" color="accentText" style={styles.title}>
        {title}
      </Text>
      {linkTitle && (
        <>
          <Text variant="caption" color="textSecondary">
            {linkTitle}
          </Text>
          <Icon name="chevron-right" size={16} color="textSecondary" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
