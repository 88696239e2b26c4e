import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { ResetDatabaseSheet } from '../../components/health/ResetDatabaseSheet';
import { getFailureMessage } from '../../constants/failureMessages';
import { READING_TYPES } from '../../constants/sourceTypes';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRefresh } from '../../hooks/useRefresh';
import { selectRefreshFailure } from '../../store/selectors';
import type { ImportFailure } from '../../types/snapshot';
import { capitalize, formatList, uncapitalize } from '../../utils/text';

const MAXIMUM_NAMED_TYPES = 3;

function describeFailedTypes(failures: readonly ImportFailure[]): string {
  const names = failures.flatMap(({ type }) =>
    type === 'screenTime' ? [] : uncapitalize(READING_TYPES[type].label),
  );
  if (names.length === 0 || names.length > MAXIMUM_NAMED_TYPES) return '';
  return `${capitalize(formatList(names))} didn’t update. `;
}

export function RefreshFailureNotice(): ReactElement | null {
  const navigation = useNavigation();
  const refresh = useRefresh();
  const failure = useAppSelector(selectRefreshFailure);
  const importFailures = useAppSelector((state) => state.sync.importFailures);
  const [isResetVisible, setIsResetVisible] = useState(false);
  if (!failure) return null;

  const message = getFailureMessage(failure);
  const failedTypes = failure.kind === 'health' ? describeFailedTypes(importFailures) : '';
  return (
    <Notice {...message} text={failedTypes + message.text}>
      {failure.code === 'notRequested' ? (
        <Chip title="Review health types" onPress={() => navigation.navigate('HealthTypes')} />
      ) : (
        <Chip icon="refresh" title="Try again" onPress={refresh} />
      )}
      {failure.code === 'corrupt' && (
        <Chip title="Import again" onPress={() => setIsResetVisible(true)} />
      )}
      <ResetDatabaseSheet isVisible={isResetVisible} onClose={() => setIsResetVisible(false)} />
    </Notice>
  );
}
