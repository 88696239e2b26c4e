import { randomLcg, randomNormal } from 'd3-random';

import type { ReadingSource } from '../../src/types/reading';
import type { LocalDate } from '../../src/types/time';
import { shiftDate, toSystemDate } from '../../src/utils/localDate';
import { WATCH } from './sources';

/** The true values of one date, and of the night that ends on it. */
export interface DayPlan {
  date: LocalDate;
  daysAgo: number;
  /** Null when no watch was worn. */
  watch: ReadingSource | null;
  /** Minutes after midnight; negative on the evening before. */
  bedtime: number;
  sleepMinutes: number;
  restingHeartRate: number;
  heartRateVariability: number;
  respiratoryRate: number;
  wristTemperature: number;
  bloodOxygen: number;
  steps: number;
  activeEnergy: number;
  flightsClimbed: number;
  workoutMinutes: number;
  walkingSpeed: number;
  cardioFitness: number;
}

export interface PlanOptions {
  seed: number;
  /** Complete days before today. */
  dayCount: number;
  /** The last week holds only typical values, so a scenario alone decides what differs. */
  hasTypicalWeek: boolean;
  /** Days without a watch, and longer nights and walks on weekends. */
  hasIrregularDays: boolean;
}

const WORKOUT_WEEKDAYS = [2, 4, 6];
const WATCH_WORN_PROBABILITY = 0.95;

export function createDayPlans(today: LocalDate, options: PlanOptions): DayPlan[] {
  const { seed, dayCount, hasTypicalWeek, hasIrregularDays } = options;
  const random = randomLcg(seed);
  const getNoise = randomNormal.source(random)();

  return Array.from({ length: dayCount + 1 }, (_, index) => {
    const daysAgo = dayCount - index;
    const date = shiftDate(today, -daysAgo);
    const weekday = toSystemDate(date).getDay();
    const weekend = Number(hasIrregularDays && (weekday === 0 || weekday === 6));
    const noiseScale = hasTypicalWeek && daysAgo <= 7 ? 0.1 : 1;
    const vary = (mean: number, sd: number): number => mean + getNoise() * sd * noiseScale;
    const workoutMinutes = WORKOUT_WEEKDAYS.includes(weekday) ? vary(42, 6) : 0;
    const steps = Math.max(vary(8000 + 900 * weekend, 1500), 1500);
    const isWorn = !hasIrregularDays || daysAgo <= 7 || random() < WATCH_WORN_PROBABILITY;
    return {
      date,
      daysAgo,
      watch: isWorn ? WATCH : null,
      bedtime: -45 + 25 * weekend + getNoise() * 24,
      sleepMinutes: vary(436 + 18 * weekend, 26),
      restingHeartRate: Math.round(vary(57, 1.7)),
      heartRateVariability: vary(60, 7),
      respiratoryRate: vary(14.3, 0.4),
      wristTemperature: vary(35.6, 0.16),
      bloodOxygen: vary(96.8, 0.6),
      steps,
      activeEnergy: vary(180 + steps * 0.035 + workoutMinutes * 3, 30),
      flightsClimbed: Math.max(Math.round(vary(8, 3)), 0),
      workoutMinutes,
      walkingSpeed: vary(1.32, 0.05),
      cardioFitness: vary(43, 0.4),
    };
  });
}
