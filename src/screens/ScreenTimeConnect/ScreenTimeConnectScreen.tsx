import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type RadarAxis, RadarDrawing } from '../../components/charts/RadarDrawing';
import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { FailureNotice } from '../../components/common/Notice';
import { PageIntro } from '../../components/common/PageIntro';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { BASELINE_MINIMUM_DAYS } from '../../constants/analysis';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServiceAction } from '../../hooks/useServiceAction';
import { selectSettings } from '../../store/selectors';
import { connectScreenTime, disconnectScreenTime } from '../../store/thunks';
import { formatCount } from '../../utils/text';

const ILLUSTRATION_AXES: RadarAxis[] = [0.3, -0.2, 0.2, -0.3, 0.1, 2.2].map((z) => ({
  z,
  isEmphasized: z > 1,
}));

const REVOKED_AXES: RadarAxis[] = [
  ...ILLUSTRATION_AXES.slice(0, -1),
  { z: null, isEmphasized: false },
];

const INTROS = {
  disconnected: {
    title: 'Add Screen Time',
    text: 'See how your time on this iPhone differs from your usual, as a sixth dimension.',
  },
  connected: { title: 'Screen Time is on', text: 'It is the sixth dimension on your Overview.' },
  revoked: {
    title: 'Access is off',
    text: 'iOS no longer shares screen time with Selfsame. Your earlier days are kept.',
  },
};

export function ScreenTimeConnectScreen(): ReactElement {
  const navigation = useNavigation();
  const { screenTimeConnected, screenTimeRevoked } = useAppSelector(selectSettings);
  const connect = useServiceAction(connectScreenTime);
  const [isDisconnectVisible, setIsDisconnectVisible] = useState(false);
  const isActive = screenTimeConnected && !screenTimeRevoked;
  const inactiveIntro = screenTimeRevoked ? INTROS.revoked : INTROS.disconnected;

  return (
    <ScreenFrame>
      <ScreenHeader />
      <ScreenBody
        footer={
          <>
            <FailureNotice failure={connect.failure} />
            {isActive ? (
              <Button
                title="Open the report"
                onPress={() => navigation.navigate('ScreenTimeReport')}
              />
            ) : (
              <Button
                title={screenTimeRevoked ? 'Reconnect Screen Time' : 'Connect Screen Time'}
                isPending={connect.isPending}
                onPress={() => connect.run()}
              />
            )}
            {screenTimeConnected && (
              <Button
                variant="secondary"
                title="Disconnect"
                onPress={() => setIsDisconnectVisible(true)}
              />
            )}
          </>
        }
      >
        <View style={styles.illustration}>
          <RadarDrawing
            axes={screenTimeRevoked ? REVOKED_AXES : ILLUSTRATION_AXES}
            radius={72}
            threshold={1}
          />
        </View>
        <PageIntro {...(isActive ? INTROS.connected : inactiveIntro)} />
        <ListCard>
          <ListRow
            icon="chart-bar"
            title="Your total and top five apps"
            subtitle="iOS draws the exact report itself. Selfsame never learns which apps you use."
          />
          <ListRow
            icon="approximately-equal"
            title="The daily figure is approximate"
            subtitle="For comparisons, iOS shares your time only in steps of 10 minutes or more."
          />
          <ListRow
            icon="progress-clock"
            title="Learning starts on the day you connect"
            subtitle={`Earlier days aren’t available, so comparisons begin after ${formatCount(BASELINE_MINIMUM_DAYS, 'full day')}.`}
          />
          <ListRow
            icon="lock-open-variant-outline"
            title="No limits, no blocking"
            subtitle="Selfsame only observes, and it all stays on this iPhone."
          />
        </ListCard>
      </ScreenBody>
      <ConfirmationSheet
        isVisible={isDisconnectVisible}
        onClose={() => setIsDisconnectVisible(false)}
        title="Disconnect Screen Time?"
        text="Selfsame stops counting and deletes its Screen Time history. iOS can’t provide those days again, so connecting later starts learning from the beginning."
        confirmTitle="Disconnect and delete"
        thunk={disconnectScreenTime}
        onSuccess={() => navigation.dispatch(StackActions.popToTop())}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
