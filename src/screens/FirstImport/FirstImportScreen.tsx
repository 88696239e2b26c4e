import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FailureView } from '../../components/health/FailureView';
import { HealthSettingsPath } from '../../components/health/HealthSettingsPath';
import { ImportProgress } from '../../components/health/ImportProgress';
import { NO_HEALTH_DATA_MESSAGE } from '../../constants/failureMessages';
import { spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { useRefresh } from '../../hooks/useRefresh';
import {
  selectHasReadings,
  selectIsRefreshing,
  selectRefreshFailure,
  selectResults,
} from '../../store/selectors';
import { completeOnboarding } from '../../store/thunks';

export function FirstImportScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useDependencies();
  const refresh = useRefresh();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const hasResults = useAppSelector((state) => selectResults(state) !== null);
  const hasReadings = useAppSelector(selectHasReadings);
  const failure = useAppSelector(selectRefreshFailure);

  // With some readings, Overview reports any type that failed.
  useEffect(() => {
    if (hasReadings && !isRefreshing) dispatch(completeOnboarding());
  }, [hasReadings, isRefreshing, dispatch]);

  const chooseAgainButton = (
    <Button
      variant="secondary"
      title="Choose types again"
      onPress={() => navigation.navigate('HealthPermission')}
    />
  );

  function renderBody(): ReactElement {
    if (!isRefreshing && failure) {
      return (
        <FailureView failure={failure} onRetry={refresh}>
          {chooseAgainButton}
        </FailureView>
      );
    }
    if (isRefreshing || hasReadings || !hasResults) {
      return (
        <ScreenBody>
          <View style={styles.spacer} />
          <ImportProgress />
        </ScreenBody>
      );
    }
    return (
      <ScreenBody
        footer={
          <>
            <Button title="Open Settings" onPress={openSystemSettings} />
            {chooseAgainButton}
          </>
        }
      >
        <EmptyState {...NO_HEALTH_DATA_MESSAGE}>
          <HealthSettingsPath />
        </EmptyState>
      </ScreenBody>
    );
  }

  return <ScreenFrame>{renderBody()}</ScreenFrame>;
}

const styles = StyleSheet.create({
  spacer: { height: spacing.sm },
});
