import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEALTH_SETTINGS_PATH } from '../../constants/text';
import { spacing } from '../../constants/theme';
import { Card } from '../common/Card';
import { CardLabel } from '../common/CardLabel';
import { Text } from '../common/Text';

/** iOS has no public link to Health's switches, so the user needs the way to them. */
export function HealthSettingsPath(): ReactElement {
  return (
    <View style={styles.container}>
      <Card>
        <CardLabel icon="toggle-switch-outline" title="Where the switches are" />
        <Text variant="label">{HEALTH_SETTINGS_PATH}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', marginTop: spacing.sm },
});
