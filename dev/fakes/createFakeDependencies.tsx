import { version } from '../../package.json';
import type { AppDependencies } from '../../src/types/dependencies';
import type { FakeEnvironment } from './createFakeEnvironment';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeScreenTimeReport } from './FakeScreenTimeReport';

export function createFakeDependencies(
  environment: FakeEnvironment,
  onOpenSettings: () => void,
): AppDependencies {
  return {
    ...environment,
    appVersion: version,
    DatePicker: FakeDatePicker,
    ScreenTimeReport: (props) => (
      <FakeScreenTimeReport {...props} appUsage={environment.screenTimeSource.appUsage} />
    ),
    openSystemSettings: async () => onOpenSettings(),
  };
}
