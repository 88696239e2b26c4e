import type { Database, ServiceDependencies } from '../../src/types/dependencies';
import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { FakeClock } from './FakeClock';
import { FakeDatabaseFile } from './FakeDatabaseFile';
import { FakeHealthSource } from './FakeHealthSource';
import { FakeScreenTimeSource } from './FakeScreenTimeSource';
import { US_LOCALE } from './locales';

/** Fixed, so that every scenario gives the same screens on any day. */
const START_INSTANT = Date.parse('2027-01-10T09:41:00-05:00');
const START_TIME_ZONE = 'America/New_York';

export interface FakeEnvironment extends ServiceDependencies {
  healthSource: FakeHealthSource;
  screenTimeSource: FakeScreenTimeSource;
  databaseFile: FakeDatabaseFile;
  settingsStorage: MemoryStorage;
  clock: FakeClock;
}

/** A phone with an empty health store, on which the app has never run. */
export function createFakeEnvironment(openInMemory: () => Promise<Database>): FakeEnvironment {
  return {
    healthSource: new FakeHealthSource(),
    screenTimeSource: new FakeScreenTimeSource(),
    databaseFile: new FakeDatabaseFile(openInMemory),
    settingsStorage: createMemoryStorage(),
    clock: new FakeClock(START_INSTANT, START_TIME_ZONE),
    getLocale: () => US_LOCALE,
  };
}
