// Mocks of native package boundaries. Nothing of the app's own is mocked.
import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no row until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 393, height: 68 }),
}));
