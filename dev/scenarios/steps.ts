// The steps that scenarios are written in.
import { ALL_SOURCE_TYPES } from '../../src/constants/sourceTypes';
import { DAY_MS } from '../../src/constants/time';
import { createAppServices } from '../../src/services/createAppServices';
import type { FakeEnvironment } from '../fakes/createFakeEnvironment';
import type { AppUsage } from '../fakes/FakeScreenTimeSource';
import type { DayPlan } from '../history/dayPlans';
import { generateHistory, type HistoryOptions } from '../history/generateHistory';
import { generateScreenTime } from '../history/generateScreenTime';

export type Scenario = (environment: FakeEnvironment) => Promise<void> | void;

export const APP_USAGE: AppUsage[] = [
  { name: 'Safari', dailyMinutes: 45 },
  { name: 'Messages', dailyMinutes: 33 },
  { name: 'Podcasts', dailyMinutes: 18 },
  { name: 'Maps', dailyMinutes: 13 },
  { name: 'Mail', dailyMinutes: 9 },
  { name: 'Photos', dailyMinutes: 7 },
  { name: 'Notes', dailyMinutes: 4 },
];

export function addHistory(
  { clock, healthSource }: Pick<FakeEnvironment, 'clock' | 'healthSource'>,
  options?: Partial<HistoryOptions>,
): void {
  for (const [type, samples] of generateHistory(clock, options)) {
    healthSource.addSamples(type, samples);
  }
}

export function planActiveDay(plan: DayPlan): Partial<DayPlan> {
  return {
    steps: plan.steps + 5200,
    activeEnergy: plan.activeEnergy + 260,
    flightsClimbed: plan.flightsClimbed + 7,
    workoutMinutes: 50,
  };
}

/** A month of higher resting heart rate, a week of short nights and active days, and a peak today. */
export function planEventfulDay(plan: DayPlan): Partial<DayPlan> {
  const { daysAgo } = plan;
  const heartRateRise = daysAgo === 0 ? 10 : Number(daysAgo <= 30) * 4;
  return {
    restingHeartRate: plan.restingHeartRate + heartRateRise,
    ...(daysAgo === 1 && { heartRateVariability: 61 }),
    ...([1, 2, 4, 5, 6].includes(daysAgo) && { sleepMinutes: plan.sleepMinutes - 92 }),
    ...(daysAgo >= 1 && daysAgo <= 6 && planActiveDay(plan)),
  };
}

export function addEventfulHistory(environment: FakeEnvironment): void {
  addHistory(environment, { adjustDay: planEventfulDay });
  environment.screenTimeSource.appUsage = APP_USAGE;
}

/** Does what a user does from Welcome to Overview. */
export async function completeOnboarding(environment: FakeEnvironment): Promise<void> {
  const services = createAppServices(environment);
  await services.authorizeHealth(ALL_SOURCE_TYPES);
  await services.setEnabledTypes(ALL_SOURCE_TYPES);
  await services.refresh();
  await services.completeOnboarding();
}

/** Connects Screen Time `dayCount` days ago, and records the events since. */
export async function addScreenTime(
  environment: FakeEnvironment,
  dayCount: number,
  adjustDay?: Parameters<typeof generateScreenTime>[2],
): Promise<void> {
  const { clock, screenTimeSource } = environment;
  clock.advance(-dayCount * DAY_MS);
  await createAppServices(environment).connectScreenTime();
  clock.advance(dayCount * DAY_MS);
  screenTimeSource.events = generateScreenTime(clock, dayCount, adjustDay);
}

/** Runs `steps` in order. */
export function combineSteps(...steps: Scenario[]): Scenario {
  return async (environment) => {
    for (const step of steps) await step(environment);
  };
}

/** A user who has finished onboarding with the history of `options`. */
export function startWithHistory(options: Partial<HistoryOptions>): Scenario {
  return combineSteps((environment) => addHistory(environment, options), completeOnboarding);
}
