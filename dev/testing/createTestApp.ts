import { ALL_READING_TYPES, ALL_SOURCE_TYPES } from '../../src/constants/sourceTypes';
import { type AppServices, createAppServices } from '../../src/services/createAppServices';
import type { HealthSample } from '../../src/types/healthSource';
import type { DailyAggregate } from '../../src/types/metric';
import type { ReadingFilter, ReadingType } from '../../src/types/reading';
import type { Results, Snapshot } from '../../src/types/snapshot';
import type { LocalDate } from '../../src/types/time';
import { createFakeEnvironment, type FakeEnvironment } from '../fakes/createFakeEnvironment';
import type { FakeHealthSource } from '../fakes/FakeHealthSource';
import { createNodeDatabaseFile } from '../node/createNodeDatabaseFile';
import { YESTERDAY } from './testDates';

export type SamplesByType = Partial<Record<ReadingType, HealthSample[]>>;

/** The app's services on real in-memory SQLite, with the fakes that they run against. */
export interface TestApp extends FakeEnvironment {
  services: AppServices;
}

export const NO_FILTER: ReadingFilter = { type: null, from: null, to: null };

export function createTestEnvironment(): FakeEnvironment {
  return createFakeEnvironment(createNodeDatabaseFile().open);
}

export function addSamplesByType(healthSource: FakeHealthSource, samples: SamplesByType): void {
  for (const type of ALL_READING_TYPES) healthSource.addSamples(type, samples[type] ?? []);
}

/** New services on the same database and settings, as after a relaunch. */
export function launchApp(environment: FakeEnvironment): TestApp {
  return { ...environment, services: createAppServices(environment) };
}

/** Every type is enabled, and `samples` are in the health store but not imported yet. */
export async function createTestApp(samples: SamplesByType = {}): Promise<TestApp> {
  const app = launchApp(createTestEnvironment());
  addSamplesByType(app.healthSource, samples);
  await app.services.setEnabledTypes(ALL_SOURCE_TYPES);
  return app;
}

export async function createImportedApp(samples: SamplesByType = {}): Promise<TestApp> {
  const app = await createTestApp(samples);
  await app.services.refresh();
  return app;
}

export function requireResults({ results }: Snapshot): Results {
  if (!results) throw new Error('Expected snapshot.results to be non-null');
  return results;
}

export async function loadResults({ services }: Pick<TestApp, 'services'>): Promise<Results> {
  return requireResults(await services.open());
}

/** The stored values of one metric, by date. */
export async function loadMetricValues(
  app: Pick<TestApp, 'services'>,
  metric: DailyAggregate['metric'],
): Promise<Record<LocalDate, number>> {
  const rows = (await loadResults(app)).input.aggregates.filter((row) => row.metric === metric);
  return Object.fromEntries(rows.map(({ date, value }) => [date, value]));
}

/** Imports `samples` into a new app, and returns the values of `date` by metric. */
export async function importDailyValues(
  samples: SamplesByType,
  date = YESTERDAY,
): Promise<Partial<Record<DailyAggregate['metric'], number>>> {
  const { aggregates } = (await loadResults(await createImportedApp(samples))).input;
  const rows = aggregates.filter((row) => row.date === date);
  return Object.fromEntries(rows.map(({ metric, value }) => [metric, value]));
}

/** In the order of All Collected Data: newest first. */
export async function listReadingIds(
  { services }: Pick<TestApp, 'services'>,
  filter: Partial<ReadingFilter> = {},
): Promise<string[]> {
  const readings = await services.listReadings({ ...NO_FILTER, ...filter }, null, 10_000);
  return readings.map(({ id }) => id);
}
