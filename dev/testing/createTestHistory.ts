import { range, sort } from 'd3-array';

import { analyzeDate } from '../../src/analysis/analyzeDate';
import { buildHistory, type History } from '../../src/analysis/buildHistory';
import { createImpliedValue } from '../../src/analysis/history/series';
import { ALL_READING_TYPES } from '../../src/constants/sourceTypes';
import { DEFAULT_SETTINGS } from '../../src/services/settings';
import type {
  Analysis,
  AnalysisInput,
  DimensionState,
  Insight,
  Period,
} from '../../src/types/analysis';
import type { DailyAggregate, Dimension } from '../../src/types/metric';
import type { LocalDate } from '../../src/types/time';
import { createFormatter } from '../../src/utils/createFormatter';
import { US_LOCALE } from '../fakes/locales';
import { getPastDate, NOW, TODAY } from './testDates';

type StoredMetric = DailyAggregate['metric'];

/** Oldest first, ending yesterday. Null is a date without a value. */
export type DailyValues = Partial<Record<StoredMetric, readonly (number | null)[]>>;

export interface TestHistoryOptions extends Partial<Pick<AnalysisInput, 'coverage'>> {
  todayValues?: Partial<Record<StoredMetric, number>>;
  excludedDates?: readonly LocalDate[];
}

export const US_FORMATTER = createFormatter(US_LOCALE, DEFAULT_SETTINGS.units);

/** `dayCount` values that cycle through `pattern`. */
export function repeatValues(dayCount: number, ...pattern: (number | null)[]): (number | null)[] {
  return range(dayCount).map((index) => pattern[index % pattern.length] ?? null);
}

function createAggregates(values: DailyValues, lastDaysAgo: number): DailyAggregate[] {
  return Object.entries(values).flatMap(([metric, series]) =>
    series.flatMap((value, index) => {
      const date = getPastDate(lastDaysAgo + series.length - 1 - index);
      if (value === null) return [];
      return { ...createImpliedValue(metric as StoredMetric, date, value), sampleCount: 1 };
    }),
  );
}

/** Every type was imported just now. Screen Time is connected when `values` has a series for it. */
export function createTestInput(
  values: DailyValues,
  { todayValues = {}, excludedDates = [], coverage }: TestHistoryOptions = {},
): AnalysisInput {
  const todaySeries = Object.entries(todayValues).map(([metric, value]) => [metric, [value]]);
  const rows = sort(
    [...createAggregates(values, 1), ...createAggregates(Object.fromEntries(todaySeries), 0)],
    ({ date }) => date,
  );
  const screenTimeDays = rows
    .filter(({ metric }) => metric === 'screenTime')
    .map(({ date, value }) => ({ date, minutes: value, thresholdCount: 1, omission: null }));
  const fullCoverage = [...ALL_READING_TYPES, 'screenTime'].map((type) => [
    type,
    { completeBefore: TODAY, truncatedDate: null },
  ]);
  return {
    now: NOW,
    today: TODAY,
    firstDate: getPastDate(119),
    aggregates: rows.filter(({ metric }) => metric !== 'screenTime'),
    coverage: { ...Object.fromEntries(fullCoverage), ...coverage },
    screenTimeDays: values.screenTime ? screenTimeDays : null,
    notes: excludedDates.map((date) => ({ date, tags: [], isExcluded: true })),
  };
}

export function createTestHistory(values: DailyValues, options?: TestHistoryOptions): History {
  return buildHistory(createTestInput(values, options));
}

/** `options.date` is the evaluated date; the default is today. */
export function analyzeValues(
  values: DailyValues,
  options: TestHistoryOptions & { date?: LocalDate } = {},
): Analysis {
  return analyzeDate(createTestHistory(values, options), options.date ?? TODAY, US_FORMATTER);
}

export function findDimensionState(
  analysis: Analysis,
  period: Period,
  dimension: Dimension,
): DimensionState | undefined {
  return analysis.periods[period].dimensions.find((state) => state.dimension === dimension);
}

export function findInsight(
  analysis: Analysis,
  period: Period,
  kind: Insight['kind'] = 'change',
): Insight | undefined {
  return analysis.periods[period].insights.find((insight) => insight.kind === kind);
}
