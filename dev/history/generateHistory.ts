import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { ALL_READING_TYPES } from '../../src/constants/sourceTypes';
import type { HealthSample } from '../../src/types/healthSource';
import type { ReadingType } from '../../src/types/reading';
import type { Clock } from '../../src/types/time';
import { getClockDate } from '../../src/utils/localDate';
import { createDayPlans, type DayPlan, type PlanOptions } from './dayPlans';
import { planSamples } from './plannedSamples';
import { toInstant } from './toInstant';

export interface HistoryOptions extends PlanOptions {
  types: readonly ReadingType[];
  /** Sets the size of the history: all other types add about 125 samples a day. */
  energySamplesPerDay: number;
  /** Returns the fields to replace in one date's plan. */
  adjustDay(plan: DayPlan): Partial<DayPlan>;
}

const DEFAULT_OPTIONS: HistoryOptions = {
  seed: 7,
  dayCount: 120,
  hasTypicalWeek: false,
  hasIrregularDays: true,
  types: ALL_READING_TYPES,
  energySamplesPerDay: 30,
  adjustDay: () => ({}),
};

/** Random like a HealthKit UUID, since sequential ids would flatter the id index. */
function createSampleId(random: () => number): string {
  const digits = range(4)
    .map(() =>
      Math.floor(random() * 2 ** 32)
        .toString(16)
        .padStart(8, '0'),
    )
    .join('');
  return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-').toUpperCase();
}

/** A believable history that ends at the clock's time. The same options give the same samples. */
export function generateHistory(
  clock: Clock,
  overrides: Partial<HistoryOptions> = {},
): Map<ReadingType, HealthSample[]> {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const now = clock.getNow();
  const random = randomLcg(options.seed + 1);
  const samplesByType = new Map(options.types.map((type) => [type, [] as HealthSample[]]));

  for (const basePlan of createDayPlans(getClockDate(clock, now), options)) {
    const plan = { ...basePlan, ...options.adjustDay(basePlan) };
    for (const planned of planSamples(plan, options.energySamplesPerDay, random)) {
      const sample = {
        id: createSampleId(random),
        value: planned.value,
        start: toInstant(clock, plan.date, planned.start),
        end: toInstant(clock, plan.date, planned.start + planned.duration),
        sleepStage: planned.sleepStage ?? null,
        timeZone: null,
        ...planned.source,
      };
      if (sample.end <= now) samplesByType.get(planned.type)?.push(sample);
    }
  }
  return samplesByType;
}
