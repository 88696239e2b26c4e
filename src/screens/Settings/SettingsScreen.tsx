import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { ALL_SOURCE_TYPES } from '../../constants/sourceTypes';
import { DISCLAIMER } from '../../constants/text';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { selectSettings } from '../../store/selectors';
import { deleteLocalData } from '../../store/thunks';
import type { Settings } from '../../types/settings';
import { RebuildRow } from './RebuildRow';

function describeScreenTime({ screenTimeConnected, screenTimeRevoked }: Settings): string {
  if (screenTimeRevoked) return 'Access is off';
  return screenTimeConnected ? 'Connected' : 'Not connected';
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion, screenTimeSource } = useDependencies();
  const settings = useAppSelector(selectSettings);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  return (
    <ScreenFrame>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <ListCard>
          <ListRow
            icon="heart-outline"
            title="Adjust health types"
            subtitle={`${settings.enabledTypes.length} of ${ALL_SOURCE_TYPES.length} on`}
            onPress={() => navigation.navigate('HealthTypes')}
          />
          {screenTimeSource && (
            <ListRow
              icon="cellphone"
              title="Screen Time"
              subtitle={describeScreenTime(settings)}
              onPress={() => navigation.navigate('ScreenTimeConnect')}
            />
          )}
        </ListCard>
        <ListCard>
          <RebuildRow />
          <ListRow
            icon="function-variant"
            title="About analysis"
            subtitle="How your usual is worked out"
            onPress={() => navigation.navigate('AboutAnalysis')}
          />
          <ListRow
            icon="shield-lock-outline"
            title="Privacy"
            subtitle="Nothing leaves this iPhone"
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title="Delete all local data"
            onPress={() => setIsDeleteVisible(true)}
          />
        </ListCard>
        <View style={styles.notes}>
          <Text variant="caption" color="textSecondary">
            {DISCLAIMER}
          </Text>
          <Text variant="caption" color="textSecondary">
            Version {appVersion}
          </Text>
        </View>
      </ScreenBody>
      <ConfirmationSheet
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
        title="Delete all local data?"
        text="This removes every reading, result, tag and setting that Selfsame has stored, and its Screen Time history. It can’t be undone. Your data in Apple Health stays as it is."
        confirmTitle="Delete everything"
        thunk={deleteLocalData}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, padding: spacing.xs, paddingTop: spacing.md },
});
