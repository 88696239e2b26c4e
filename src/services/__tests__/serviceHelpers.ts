import type { FakeHealthSource } from '../../../dev/fakes/FakeHealthSource';
import { generateScreenTime } from '../../../dev/history/generateScreenTime';
import {
  addSamplesByType,
  createTestEnvironment,
  type SamplesByType,
  type TestApp,
} from '../../../dev/testing/createTestApp';
import type { TemporaryDatabaseFile } from '../../../dev/node/TemporaryDatabaseFile';
import { ALL_SOURCE_TYPES } from '../../constants/sourceTypes';
import { DAY_MS } from '../../constants/time';
import type { ReadingType } from '../../types/reading';
import type { ProgressEvent, TypeProgress } from '../../types/snapshot';
import { createAppServices } from '../createAppServices';

export const TRAVEL_NOTE = { date: '2027-01-08', tags: ['Travel'], isExcluded: true };

/** As createTestApp, on a real file. */
export async function createFileApp(databaseFile: TemporaryDatabaseFile, samples: SamplesByType) {
  const environment = { ...createTestEnvironment(), databaseFile };
  const services = createAppServices(environment);
  addSamplesByType(environment.healthSource, samples);
  await services.setEnabledTypes(ALL_SOURCE_TYPES);
  return { ...environment, services };
}

/** Connects `dayCount` days ago. The events since then are in the App Group, not imported yet. */
export async function recordScreenTime(
  { clock, services, screenTimeSource }: Omit<TestApp, 'databaseFile'>,
  dayCount: number,
): Promise<void> {
  clock.advance(-dayCount * DAY_MS);
  await services.connectScreenTime();
  clock.advance(dayCount * DAY_MS);
  screenTimeSource.events = generateScreenTime(clock, dayCount, () => ({ minutes: 200 }));
}

/** Calls `callback` at the start of the `queryNumber`th query of `type` from now, counted from 1. */
export function interceptQuery(
  healthSource: FakeHealthSource,
  type: ReadingType,
  queryNumber: number,
  callback: () => Promise<void> | void,
): void {
  let queryCount = 0;
  healthSource.beforeQuery = (queriedType) =>
    queriedType === type && ++queryCount === queryNumber ? callback() : undefined;
}

/** Starts `job` while a refresh is between its first and second page of steps. */
export async function runDuringImport<Result>(
  { healthSource, services }: Pick<TestApp, 'healthSource' | 'services'>,
  job: () => Promise<Result>,
) {
  healthSource.maximumPageSize = 2;
  let settleImport: Promise<unknown> = Promise.resolve();
  const jobResult = await new Promise<Result>((resolve) => {
    interceptQuery(healthSource, 'steps', 2, () => resolve(job()));
    settleImport = services.refresh().catch((error: unknown) => error);
  });
  return { jobResult, importOutcome: await settleImport };
}

/** Refreshes, and returns the progress that `type` reported. */
export async function collectProgress(
  { services }: TestApp,
  type: ReadingType,
): Promise<TypeProgress[]> {
  const events: ProgressEvent[] = [];
  await services.refresh((event) => events.push(event));
  return events.flatMap((event) =>
    event.stage === 'import' && event.type === type ? event.progress : [],
  );
}

/** Refreshes, and returns the number of samples of `type` that the health source served. */
export async function countFetchedSamples(app: TestApp, type: ReadingType) {
  return (await collectProgress(app, type)).at(-1)?.readingCount;
}
