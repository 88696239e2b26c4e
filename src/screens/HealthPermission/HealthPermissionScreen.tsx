import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HealthTypesForm } from '../../components/health/HealthTypesForm';
import { ALL_SOURCE_TYPES } from '../../constants/sourceTypes';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectSettings } from '../../store/selectors';

export function HealthPermissionScreen(): ReactElement {
  const navigation = useNavigation();
  const { enabledTypes } = useAppSelector(selectSettings);
  return (
    <HealthTypesForm
      title="Choose what to read"
      text="Selfsame reads these from Apple Health. It all stays on this iPhone."
      submitTitle="Continue"
      initialTypes={enabledTypes.length > 0 ? enabledTypes : ALL_SOURCE_TYPES}
      onSubmitted={() => navigation.reset({ routes: [{ name: 'FirstImport' }] })}
    />
  );
}
