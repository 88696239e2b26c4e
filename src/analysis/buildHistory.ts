import { group } from 'd3-array';

import { ALL_DIMENSIONS } from '../constants/dimensions';
import { ALL_METRICS, METRICS } from '../constants/metrics';
import type { AnalysisInput } from '../types/analysis';
import type { DailyAggregate, DailyMetric, Dimension, Metric } from '../types/metric';
import type { ScreenTimeDay } from '../types/screenTime';
import type { Instant, LocalDate } from '../types/time';
import {
  addZeroDays,
  carryForward,
  deriveScreenTime,
  deriveVariation,
} from './history/derivedSeries';

/** Every metric's daily values, from which any stored date can be scored. */
export interface History {
  now: Instant;
  today: LocalDate;
  firstDate: LocalDate;
  dimensions: Dimension[];
  series: Record<Metric, DailyMetric[]>;
  excludedDates: ReadonlySet<LocalDate>;
  timeInBedOnly: DailyAggregate[];
  screenTimeDays: ScreenTimeDay[];
}

/** `input.aggregates` is in date order. */
export function buildHistory(input: AnalysisInput): History {
  const { now, today, firstDate, coverage, screenTimeDays } = input;
  const aggregatesByMetric = group(input.aggregates, ({ metric }) => metric);

  function deriveSeries(metric: Metric): DailyAggregate[] {
    const truncatedDate = coverage[METRICS[metric].importType]?.truncatedDate;
    const getStored = (storedMetric: DailyAggregate['metric']): DailyAggregate[] =>
      (aggregatesByMetric.get(storedMetric) ?? []).filter(({ date }) => date !== truncatedDate);

    if (metric === 'bedtimeVariation') return deriveVariation(metric, getStored('bedtime'));
    if (metric === 'midpointVariation') return deriveVariation(metric, getStored('sleepMidpoint'));
    if (metric === 'screenTime') return deriveScreenTime(screenTimeDays ?? []);
    if (METRICS[metric].hasZeroDays) return addZeroDays(getStored(metric), getStored('steps'));
    if (METRICS[metric].isCarriedForward) return carryForward(getStored(metric), today);
    return getStored(metric);
  }

  function buildSeries(metric: Metric): DailyMetric[] {
    const completeBefore = coverage[METRICS[metric].importType]?.completeBefore ?? firstDate;
    return deriveSeries(metric).map((entry) => ({
      ...entry,
      complete: entry.date < today && entry.date < completeBefore,
    }));
  }

  return {
    now,
    today,
    firstDate,
    dimensions: ALL_DIMENSIONS.filter((dimension) => dimension !== 'screenTime' || screenTimeDays),
    series: Object.fromEntries(
      ALL_METRICS.map((metric) => [metric, buildSeries(metric)]),
    ) as History['series'],
    excludedDates: new Set(input.notes.filter((note) => note.isExcluded).map(({ date }) => date)),
    timeInBedOnly: aggregatesByMetric.get('timeInBedOnly') ?? [],
    screenTimeDays: screenTimeDays ?? [],
  };
}
