import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';

export function ReconnectNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      icon="cellphone-off"
      title="Screen Time access is off"
      text="iOS no longer shares screen time with Selfsame. Your earlier days are kept, and return when you reconnect."
    >
      <Chip isSelected title="Reconnect" onPress={() => navigation.navigate('ScreenTimeConnect')} />
    </Notice>
  );
}
