import { ScreenTimeReport } from '../ScreenTimeReport';
import { screenTimeSource } from '../screenTimeSource';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

describe('a build without the Screen Time module', () => {
  it('has no source', () => {
    expect(screenTimeSource).toBeNull();
  });

  it('has no report component', () => {
    expect(ScreenTimeReport).toBeNull();
  });
});
