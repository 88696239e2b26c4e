import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { HealthSettingsPath } from '../../components/health/HealthSettingsPath';
import { HealthTypesForm } from '../../components/health/HealthTypesForm';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { selectSettings } from '../../store/selectors';

export function HealthTypesScreen(): ReactElement {
  const navigation = useNavigation();
  const { openSystemSettings } = useDependencies();
  const { enabledTypes } = useAppSelector(selectSettings);
  const [isPathVisible, setIsPathVisible] = useState(false);

  function handleDone(): void {
    setIsPathVisible(false);
    navigation.goBack();
  }

  return (
    <>
      <HealthTypesForm
        title="Health types"
        text="Turning a type off removes its readings from Selfsame, not from Health. Turning one on reads its history."
        submitTitle="Save"
        initialTypes={enabledTypes}
        onSubmitted={({ wasSheetShown }) =>
          wasSheetShown ? navigation.goBack() : setIsPathVisible(true)
        }
      />
      <BottomSheet
        title="Saved"
        isVisible={isPathVisible}
        onClose={handleDone}
        footer={
          <>
            <Button title="Done" onPress={handleDone} />
            <Button variant="secondary" title="Open Settings" onPress={openSystemSettings} />
          </>
        }
      >
        <Text color="textSecondary">
          iOS asks about each type only once. To allow one that you declined, or to take access
          away, use Health’s own switches.
        </Text>
        <HealthSettingsPath />
      </BottomSheet>
    </>
  );
}
