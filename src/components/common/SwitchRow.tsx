import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="accentText" />
      <Text aria-hidden variant="lead" style={styles.title}>
        {title}
      </Text>
      <Switch
        // Switch does not convert aria-label on iOS.
        accessibilityLabel={title}
        style={styles.switch}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ true: colors.accent, false: colors.outline }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  switch: { alignSelf: 'center' },
});
