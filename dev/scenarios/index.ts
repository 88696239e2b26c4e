import { FAILURE_SCENARIOS } from './failureScenarios';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { SCREEN_TIME_SCENARIOS } from './screenTimeScenarios';

export const SCENARIOS = { ...HISTORY_SCENARIOS, ...SCREEN_TIME_SCENARIOS, ...FAILURE_SCENARIOS };

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
