import { type ScreenTimeModule, screenTimeModule } from '../../../modules/screen-time';
import { type ScreenTimeEvent, ScreenTimeSourceError } from '../../types/screenTime';
import { screenTimeSource } from '../screenTimeSource';

jest.mock('../../../modules/screen-time', () => ({
  screenTimeModule: {
    requestAuthorization: jest.fn(),
    getAuthorizationStatus: jest.fn(),
    revokeAuthorization: jest.fn(),
    startMonitoring: jest.fn(),
    stopMonitoring: jest.fn(),
    readEvents: jest.fn(),
    deleteEvents: jest.fn(),
    deleteAllEvents: jest.fn(),
  },
}));

const nativeModule = jest.mocked(screenTimeModule as ScreenTimeModule);
const source = screenTimeSource!;

function createNativeError(code: string): Error {
  return Object.assign(new Error('Native call failed'), { code });
}

beforeEach(() => {
  jest.useFakeTimers();
  for (const method of Object.values(nativeModule)) {
    method.mockReset().mockResolvedValue(undefined);
  }
});

afterEach(() => {
  jest.useRealTimers();
});

describe('requestAuthorization', () => {
  it('resolves when the user approves', async () => {
    await expect(source.requestAuthorization()).resolves.toBeUndefined();
  });

  it.each([
    'canceled',
    'passcodeRequired',
    'invalidAccount',
    'network',
    'restricted',
    'conflict',
    'unavailable',
  ])('keeps the native error code %s', async (code) => {
    nativeModule.requestAuthorization.mockRejectedValue(createNativeError(code));

    await expect(source.requestAuthorization()).rejects.toMatchObject({ code });
  });

  it('reports any other error as unknown, with its cause', async () => {
    const cause = createNativeError('ERR_UNEXPECTED');
    nativeModule.requestAuthorization.mockRejectedValue(cause);

    await expect(source.requestAuthorization()).rejects.toMatchObject({ code: 'unknown', cause });
  });
});

describe('getAuthorizationStatus', () => {
  it.each(['approved', 'denied'] as const)('returns %s without a delay', async (status) => {
    nativeModule.getAuthorizationStatus.mockResolvedValue(status);

    await expect(source.getAuthorizationStatus()).resolves.toBe(status);
  });

  it('returns the status that replaces notDetermined after a cold start', async () => {
    nativeModule.getAuthorizationStatus.mockResolvedValue('notDetermined');
    const status = source.getAuthorizationStatus();
    await jest.advanceTimersByTimeAsync(1900);

    nativeModule.getAuthorizationStatus.mockResolvedValue('approved');
    await jest.advanceTimersByTimeAsync(100);

    await expect(status).resolves.toBe('approved');
  });

  it('returns notDetermined after a timeout of two seconds', async () => {
    nativeModule.getAuthorizationStatus.mockResolvedValue('notDetermined');

    const status = source.getAuthorizationStatus();
    await jest.advanceTimersByTimeAsync(2000);

    await expect(status).resolves.toBe('notDetermined');
  });
});

describe('startMonitoring', () => {
  it('passes the thresholds to the module', async () => {
    await source.startMonitoring([10, 20, 510]);

    expect(nativeModule.startMonitoring).toHaveBeenCalledWith([10, 20, 510]);
  });

  it('reports a rejected schedule as monitoringFailed', async () => {
    nativeModule.startMonitoring.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(source.startMonitoring([10])).rejects.toMatchObject({ code: 'monitoringFailed' });
  });
});

describe('events', () => {
  it('returns the recorded events', async () => {
    const events: ScreenTimeEvent[] = [
      { id: 'A', kind: 'threshold', minutes: 10, recordedAt: 1_799_570_000_000, utcOffset: -300 },
    ];
    nativeModule.readEvents.mockResolvedValue(events);

    await expect(source.readEvents()).resolves.toEqual(events);
  });

  it('deletes events by id', async () => {
    await source.deleteEvents(['A', 'B']);

    expect(nativeModule.deleteEvents).toHaveBeenCalledWith(['A', 'B']);
  });
});

it.each([
  'requestAuthorization',
  'getAuthorizationStatus',
  'revokeAuthorization',
  'startMonitoring',
  'stopMonitoring',
  'readEvents',
  'deleteEvents',
  'deleteAllEvents',
] as const)('rejects with a ScreenTimeSourceError when the native %s fails', async (methodName) => {
  nativeModule[methodName].mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

  await expect(source[methodName]([])).rejects.toBeInstanceOf(ScreenTimeSourceError);
});
