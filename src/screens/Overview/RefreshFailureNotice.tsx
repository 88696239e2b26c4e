import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { ResetDatabaseSheet } from '../../components/health/ResetDatabaseSheet';
import { getFailureMessage } from '../../constants/failureMessages';
import { READING_TYPES } from '../../constants/sourceTypes';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { useRefresh } from '../../hooks/useRefresh';
import { type ResultView, selectRefreshFailure } from '../../store/selectors';
import type { ImportFailure } from '../../types/snapshot';
import { getClockDate } from '../../utils/localDate';
import { capitalize, formatList, uncapitalize } from '../../utils/text';

const MAXIMUM_NAMED_TYPES = 3;

function describeFailedTypes(failures: readonly ImportFailure[]): string {
  const names = failures.flatMap(({ type }) =>
    type === 'screenTime' ? [] : uncapitalize(READING_TYPES[type].label),
  );
  if (names.length === 0 || names.length > MAXIMUM_NAMED_TYPES) return '';
  return `${capitalize(formatList(names))} didn’t update. `;
}

export function RefreshFailureNotice({
  view: { today, formatter },
}: {
  view: ResultView;
}): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const refresh = useRefresh();
  const failure = useAppSelector(selectRefreshFailure);
  const importFailures = useAppSelector((state) => state.sync.importFailures);
  const [isResetVisible, setIsResetVisible] = useState(false);
  if (!failure) return null;

  const message = getFailureMessage(failure);
  const failedTypes = failure.kind === 'health' ? describeFailedTypes(importFailures) : '';
  const isOutdated = today !== getClockDate(clock, clock.getNow());
  const resultDate = isOutdated
    ? ` The results below are from ${formatter.formatDate(today, 'long')}.`
    : '';
  return (
    <Notice {...message} text={failedTypes + message.text + resultDate}>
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
