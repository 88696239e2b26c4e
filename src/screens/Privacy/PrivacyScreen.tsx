import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { PageIntro } from '../../components/common/PageIntro';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LOOKBACK_DAYS } from '../../constants/analysis';
import { HEALTH_SETTINGS_PATH } from '../../constants/text';

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenFrame>
      <ScreenHeader title="Privacy" />
      <ScreenBody>
        <PageIntro
          title="It all stays here"
          text="Selfsame collects nothing about you. Its makers can’t see your data."
        />
        <ListCard>
          <ListRow
            icon="wifi-off"
            title="No network"
            subtitle="Selfsame never goes online. There is no account, no advertising, no analytics and no tracking."
          />
          <ListRow
            icon="heart-outline"
            title="Health is only read"
            subtitle="Selfsame reads the types you choose, and never writes to Health."
          />
          <ListRow
            icon="cloud-off-outline"
            title="Not in your backups"
            subtitle="Selfsame’s data is left out of iCloud and computer backups, so tags and Screen Time history don’t move to a new iPhone."
          />
          <ListRow
            icon="calendar-range"
            title={`${LOOKBACK_DAYS} days of readings`}
            subtitle="Older readings are removed. Tags, left-out days and Screen Time history stay until you delete them."
          />
          <ListRow
            icon="cellphone"
            title="Your apps stay private"
            subtitle="If you connect Screen Time, iOS draws the list of apps itself. Selfsame gets only an approximate daily total."
          />
          <ListRow
            icon="trash-can-outline"
            title="You decide"
            subtitle={`Delete all local data removes everything at once. You can take access away in ${HEALTH_SETTINGS_PATH}.`}
          />
        </ListCard>
      </ScreenBody>
    </ScreenFrame>
  );
}
