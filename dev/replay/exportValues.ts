import type { ReadingType, SleepStage } from '../../src/types/reading';
import type { Instant } from '../../src/types/time';
import { getWallDate, getWallMidnight } from '../../src/utils/localDate';

type ConvertValue = (value: number) => number;

const KILOJOULES_PER_KILOCALORIE = 4.184;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

const keepValue: ConvertValue = (value) => value;

const PER_MINUTE_UNITS: Record<string, ConvertValue> = {
  'count/min': keepValue,
  'count/s': (value) => value * 60,
};

/** For each unit that an export can use, the conversion to the type's stored unit. */
const UNIT_CONVERSIONS: Record<Exclude<ReadingType, 'sleep'>, Record<string, ConvertValue>> = {
  restingHeartRate: PER_MINUTE_UNITS,
  heartRateVariability: { ms: keepValue, s: (value) => value * 1000 },
  respiratoryRate: PER_MINUTE_UNITS,
  wristTemperature: { degC: keepValue, degF: (value) => (value - 32) / 1.8 },
  // HealthKit's percent is a fraction from 0 to 1.
  bloodOxygen: { '%': (value) => value * 100 },
  steps: { count: keepValue },
  activeEnergy: {
    kcal: keepValue,
    Cal: keepValue,
    kJ: (value) => value / KILOJOULES_PER_KILOCALORIE,
  },
  walkingSpeed: {
    'm/s': keepValue,
    'km/hr': (value) => value / 3.6,
    'mi/hr': (value) => (value * METERS_PER_MILE) / 3600,
    'ft/s': (value) => value * METERS_PER_FOOT,
  },
  workouts: {
    min: keepValue,
    hr: (value) => value * 60,
    s: (value) => value / 60,
    sec: (value) => value / 60,
  },
  flightsClimbed: { count: keepValue },
  cardioFitness: { 'mL/min·kg': keepValue, 'mL/kg·min': keepValue, 'ml/(kg*min)': keepValue },
};

const SLEEP_STAGES: Record<string, SleepStage> = {
  HKCategoryValueSleepAnalysisInBed: 'inBed',
  HKCategoryValueSleepAnalysisAwake: 'awake',
  // The name of AsleepUnspecified before iOS 16.
  HKCategoryValueSleepAnalysisAsleep: 'asleep',
  HKCategoryValueSleepAnalysisAsleepUnspecified: 'asleep',
  HKCategoryValueSleepAnalysisAsleepCore: 'core',
  HKCategoryValueSleepAnalysisAsleepDeep: 'deep',
  HKCategoryValueSleepAnalysisAsleepREM: 'rem',
};

// Date.parse alone would guess at other field orders, and at a missing UTC offset.
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[ T].+(Z|[+-]\d\d:?\d\d)$/;

/** The round trip rejects February 30, which Date.parse moves into March. */
export function isLocalDate(text: string): boolean {
  const wallMidnight = getWallMidnight(text);
  return !Number.isNaN(wallMidnight) && getWallDate(wallMidnight) === text;
}

/** Parses `2026-03-10 09:00:00 -0500`, its 12-hour form, or an ISO 8601 instant. */
export function parseTimestamp(name: string, text = ''): Instant {
  const instant =
    TIMESTAMP_PATTERN.test(text) && isLocalDate(text.slice(0, 10)) ? Date.parse(text) : NaN;
  if (Number.isNaN(instant)) {
    throw new Error(`${name} "${text}" is not a date and time with a UTC offset`);
  }
  return instant;
}

/** Returns the value in the `unit` of the type's READING_TYPES row. */
export function parseQuantity(type: Exclude<ReadingType, 'sleep'>, text = '', unit = ''): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (!Number.isFinite(value)) {
    throw new Error(`${type} value "${text}" is not a number`);
  }
  const convertValue = UNIT_CONVERSIONS[type][unit];
  if (!convertValue) {
    throw new Error(`${type} unit "${unit}" is not supported`);
  }
  return convertValue(value);
}

export function parseSleepStage(text = ''): SleepStage {
  return SLEEP_STAGES[text] ?? 'unknown';
}
