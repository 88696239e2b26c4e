import type { Dimension } from './metric';

export type RootStackParamList = {
  Welcome: undefined;
  HealthPermission: undefined;
  FirstImport: undefined;
  Overview: undefined;
  DimensionDetail: { dimension: Dimension };
  AllCollectedData: undefined;
  Settings: undefined;
  HealthTypes: undefined;
  AboutAnalysis: undefined;
  Privacy: undefined;
  ScreenTimeConnect: undefined;
  ScreenTimeReport: undefined;
};

declare global {
  // React Navigation reads this interface to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
