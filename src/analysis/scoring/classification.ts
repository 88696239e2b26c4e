import { BAND_Z, WEEK_MINIMUM_DAYS } from '../../constants/analysis';
import { PERIODS } from '../../constants/periods';
import type {
  DayScore,
  DimensionState,
  Direction,
  Period,
  ScoredState,
} from '../../types/analysis';
import type { LocalDate } from '../../types/time';

export function getDirection(z: number): Direction {
  return z < 0 ? 'lower' : 'higher';
}

export function isDifferent(state: DimensionState['state']): state is Direction {
  return state === 'higher' || state === 'lower';
}

export function isOutsideBand(z: number): boolean {
  return Math.abs(z) >= BAND_Z;
}

export function listDatesOutsideBand(days: readonly DayScore[], direction: Direction): LocalDate[] {
  return days
    .filter(({ z }) => isOutsideBand(z) && getDirection(z) === direction)
    .map(({ date }) => date);
}

/** The one rule for a metric and for a dimension. */
export function classifyScore(period: Period, z: number, days: readonly DayScore[]): ScoredState {
  if (Math.abs(z) < PERIODS[period].threshold) return 'usual';
  const direction = getDirection(z);
  const hasTooFewDays =
    period === '7d' && listDatesOutsideBand(days, direction).length < WEEK_MINIMUM_DAYS;
  return hasTooFewDays ? 'usual' : direction;
}
