import { range, sum } from 'd3-array';

import type { ReadingSource, ReadingType, SleepStage } from '../../src/types/reading';
import type { DayPlan } from './dayPlans';
import { PHONE } from './sources';

/** A sample whose times are minutes after the plan's midnight. */
export interface PlannedSample {
  type: ReadingType;
  source: ReadingSource;
  start: number;
  duration: number;
  value: number;
  sleepStage?: SleepStage;
}

type Random = () => number;

const SLEEP_CYCLE: readonly [SleepStage, number][] = [
  ['core', 0.35],
  ['deep', 0.2],
  ['core', 0.2],
  ['rem', 0.25],
];
const CYCLE_COUNT = 5;
const AWAKE_MINUTES = 3;
const DAY_START = 7.25 * 60;
const DAY_LENGTH = 15 * 60;
const STEP_SAMPLE_COUNT = 30;

function planSleep({ bedtime, sleepMinutes }: DayPlan, source: ReadingSource): PlannedSample[] {
  const samples: PlannedSample[] = [];
  let start = bedtime;
  function addStage(sleepStage: SleepStage, duration: number): void {
    samples.push({ type: 'sleep', source, start, duration, value: duration, sleepStage });
    start += duration;
  }
  for (const cycle of range(CYCLE_COUNT)) {
    if (cycle > 0) addStage('awake', AWAKE_MINUTES);
    for (const [stage, share] of SLEEP_CYCLE) addStage(stage, (sleepMinutes / CYCLE_COUNT) * share);
  }
  return samples;
}

/** Momentary readings, evenly spaced, that alternate around `mean`. */
function planSeries(
  type: ReadingType,
  source: ReadingSource,
  { start, length, count }: { start: number; length: number; count: number },
  mean: number,
  amplitude: number,
): PlannedSample[] {
  return range(count).map((index) => ({
    type,
    source,
    start: start + ((index + 0.5) * length) / count,
    duration: 0,
    value: mean + (index % 2 ? amplitude : -amplitude),
  }));
}

/** Splits `total` unevenly over `count` consecutive slots of the waking day. */
function planTotal(
  type: ReadingType,
  source: ReadingSource,
  total: number,
  count: number,
  random: Random,
): PlannedSample[] {
  const weights = range(count).map(() => 0.1 + random() ** 2);
  const totalWeight = sum(weights);
  const slotLength = DAY_LENGTH / count;
  return weights.map((weight, index) => ({
    type,
    source,
    start: DAY_START + (index + random() * 0.3) * slotLength,
    duration: Math.min(slotLength * 0.6, 10),
    value: (total * weight) / totalWeight,
  }));
}

function planWatchSamples(
  plan: DayPlan,
  source: ReadingSource,
  energySampleCount: number,
  random: Random,
): PlannedSample[] {
  const night = { start: plan.bedtime, length: plan.sleepMinutes };
  const day = { start: DAY_START, length: DAY_LENGTH };
  const optionalSamples: PlannedSample[] = [
    {
      type: 'workouts',
      source,
      start: 18 * 60,
      duration: plan.workoutMinutes,
      value: plan.workoutMinutes,
    },
    {
      type: 'cardioFitness',
      source,
      start: 19 * 60,
      duration: 0,
      value: plan.daysAgo % 5 ? 0 : plan.cardioFitness,
    },
  ];
  return [
    ...planSleep(plan, source),
    ...planSeries('respiratoryRate', source, { ...night, count: 12 }, plan.respiratoryRate, 0.5),
    ...planSeries('bloodOxygen', source, { ...night, count: 6 }, plan.bloodOxygen, 0.8),
    ...planSeries(
      'heartRateVariability',
      source,
      { ...day, count: 6 },
      plan.heartRateVariability,
      6,
    ),
    ...planTotal('activeEnergy', source, plan.activeEnergy, energySampleCount, random),
    {
      type: 'wristTemperature',
      source,
      start: night.start,
      duration: night.length,
      value: plan.wristTemperature,
    },
    { type: 'restingHeartRate', source, start: 2, duration: 8 * 60, value: plan.restingHeartRate },
    ...optionalSamples.filter(({ value }) => value > 0),
  ];
}

export function planSamples(
  plan: DayPlan,
  energySampleCount: number,
  random: Random,
): PlannedSample[] {
  const { watch, bedtime, sleepMinutes } = plan;
  const steps = planTotal('steps', PHONE, plan.steps, STEP_SAMPLE_COUNT, random);
  const inBedMinutes = sleepMinutes + 40;
  const phoneSamples: PlannedSample[] = [
    // The phone counts the same walks as the watch, a little lower.
    ...steps.map((sample) => ({ ...sample, value: Math.round(sample.value * 0.94) })),
    ...planTotal('flightsClimbed', PHONE, 1, plan.flightsClimbed, random).map((sample) => ({
      ...sample,
      value: 1,
    })),
    ...planSeries(
      'walkingSpeed',
      PHONE,
      { start: DAY_START, length: DAY_LENGTH, count: 10 },
      plan.walkingSpeed,
      0.08,
    ),
    {
      type: 'sleep',
      source: PHONE,
      start: bedtime - 15,
      duration: inBedMinutes,
      value: inBedMinutes,
      sleepStage: 'inBed',
    },
  ];
  if (!watch) return phoneSamples;
  return [
    ...phoneSamples,
    ...steps.map((sample) => ({
      ...sample,
      source: watch,
      start: sample.start + 1,
      value: Math.round(sample.value),
    })),
    ...planWatchSamples(plan, watch, energySampleCount, random),
  ];
}
