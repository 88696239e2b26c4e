import { analyzeDate } from '../../src/analysis/analyzeDate';
import { buildHistory, type History } from '../../src/analysis/buildHistory';
import { ALL_SOURCE_TYPES } from '../../src/constants/sourceTypes';
import { createAppServices } from '../../src/services/createAppServices';
import type { Analysis } from '../../src/types/analysis';
import type { LocalDate } from '../../src/types/time';
import { createFormatter, type Formatter } from '../../src/utils/createFormatter';
import { isInRange } from '../../src/utils/localDate';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHealthSource } from '../fakes/FakeHealthSource';
import { US_LOCALE } from '../fakes/locales';
import { createNodeDatabaseFile } from '../node/createNodeDatabaseFile';
import type { HealthExport } from './parseExport';

export interface ReplayResult {
  readingCount: number;
  history: History;
  analysis: Analysis;
  formatter: Formatter;
}

/** Runs the app's first import over `healthExport`. A null `date` stands for today. */
export async function replayExport(
  { now, samplesByType }: HealthExport,
  timeZone: string,
  date: LocalDate | null,
): Promise<ReplayResult> {
  const healthSource = new FakeHealthSource();
  samplesByType.forEach((samples, type) => healthSource.addSamples(type, samples));
  const services = createAppServices({
    healthSource,
    screenTimeSource: null,
    databaseFile: createNodeDatabaseFile(),
    settingsStorage: createMemoryStorage(),
    clock: new FakeClock(now, timeZone),
    getLocale: () => US_LOCALE,
  });

  await services.open();
  await services.setEnabledTypes(ALL_SOURCE_TYPES);
  const { results, settings } = await services.refresh();
  if (!results) {
    throw new Error('the import returned no results');
  }

  const history = buildHistory(results.input);
  const { firstDate, today } = history;
  if (date !== null && !isInRange(date, { from: firstDate, to: today })) {
    throw new Error(`--date ${date} is outside the stored dates, ${firstDate} to ${today}`);
  }
  const formatter = createFormatter(US_LOCALE, settings.units);
  return {
    readingCount: await services.countReadings({ type: null, from: null, to: null }),
    history,
    analysis: date === null ? results.analysis : analyzeDate(history, date, formatter),
    formatter,
  };
}
