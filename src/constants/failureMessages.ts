import type { Failure } from '../types/failure';
import type { HealthErrorCode } from '../types/healthSource';
import type { IconName } from '../types/icon';
import type { ScreenTimeErrorCode } from '../types/screenTime';
import type { StorageErrorCode } from '../types/snapshot';

export interface Message {
  icon: IconName;
  /** What happened. */
  title: string;
  /** What to do. */
  text: string;
}

const STORAGE_MESSAGES: Record<StorageErrorCode, Message> = {
  diskFull: {
    icon: 'harddisk',
    title: 'This iPhone is out of space',
    text: 'Nothing was lost. Free up some space in Settings › General › iPhone Storage, then try again.',
  },
  corrupt: {
    icon: 'database-alert-outline',
    title: 'Selfsame’s data is damaged',
    text: 'Your data in Apple Health is not affected, and Selfsame can import it again.',
  },
  newerVersion: {
    icon: 'update',
    title: 'Update Selfsame to continue',
    text: 'Your data was saved by a newer version of Selfsame and has been left untouched. Install the latest version from the App Store.',
  },
  unknown: {
    icon: 'database-alert-outline',
    title: 'Selfsame couldn’t reach its data',
    text: 'Nothing was lost. Try again, and restart your iPhone if this keeps happening.',
  },
};

const HEALTH_READ_MESSAGE: Message = {
  icon: 'sync-alert',
  title: 'Health couldn’t be read',
  text: 'Nothing was lost. Try again in a moment.',
};

const HEALTH_MESSAGES: Record<HealthErrorCode, Message> = {
  unavailable: {
    icon: 'heart-off-outline',
    title: 'Health isn’t available',
    text: 'Apple Health is turned off or restricted on this iPhone. If a school or employer manages it, ask them to allow Health.',
  },
  locked: {
    icon: 'lock-outline',
    title: 'Your iPhone was locked',
    text: 'Health can be read only while your iPhone is unlocked. Keep it unlocked and try again.',
  },
  notRequested: {
    icon: 'shield-key-outline',
    title: 'Health needs your permission',
    text: 'This iPhone hasn’t been asked to share these types yet. Review them to continue.',
  },
  invalidAnchor: HEALTH_READ_MESSAGE,
  unknown: HEALTH_READ_MESSAGE,
};

const SCREEN_TIME_MESSAGES: Record<ScreenTimeErrorCode, Message> = {
  canceled: {
    icon: 'cellphone-off',
    title: 'Screen Time wasn’t allowed',
    text: 'That’s fine: the other five dimensions work without it. You can connect at any time.',
  },
  passcodeRequired: {
    icon: 'lock-outline',
    title: 'A passcode is needed',
    text: 'iOS confirms Screen Time access with your passcode. Set one in Settings › Face ID & Passcode, then try again.',
  },
  invalidAccount: {
    icon: 'account-outline',
    title: 'An Apple Account is needed',
    text: 'iOS shares Screen Time only when you are signed in to iCloud with your own account. Sign in from Settings, then try again.',
  },
  network: {
    icon: 'wifi-off',
    title: 'iOS needs a connection',
    text: 'iOS goes online once to confirm Screen Time access. Selfsame itself sends nothing. Connect to the internet and try again.',
  },
  restricted: {
    icon: 'cellphone-lock',
    title: 'Screen Time is restricted',
    text: 'A restriction on this iPhone blocks Screen Time access. Ask whoever manages it to allow access.',
  },
  conflict: {
    icon: 'apps',
    title: 'Another app manages Screen Time',
    text: 'Another app provides parental controls on this iPhone. Remove its access in Settings › Screen Time, then try again.',
  },
  unavailable: {
    icon: 'cellphone-off',
    title: 'Screen Time isn’t available',
    text: 'iOS couldn’t set up Screen Time access. Check that Screen Time is on in Settings, then try again.',
  },
  monitoringFailed: {
    icon: 'timer-off-outline',
    title: 'Counting couldn’t start',
    text: 'iOS allowed access but didn’t start counting. Try again, and restart your iPhone if this keeps happening.',
  },
  unknown: {
    icon: 'sync-alert',
    title: 'Screen Time didn’t respond',
    text: 'Try again, and restart your iPhone if this keeps happening.',
  },
};

export function getFailureMessage(failure: Failure): Message {
  switch (failure.kind) {
    case 'storage':
      return STORAGE_MESSAGES[failure.code];
    case 'health':
      return HEALTH_MESSAGES[failure.code];
    case 'screenTime':
      return SCREEN_TIME_MESSAGES[failure.code];
  }
}

export const NO_HEALTH_DATA_MESSAGE: Message = {
  icon: 'heart-off-outline',
  title: 'No health data available',
  text: 'Either Health has nothing recent, or Selfsame isn’t allowed to read it. iOS doesn’t tell apps which.',
};
