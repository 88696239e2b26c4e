import { METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import type { DimensionState } from '../../types/analysis';
import { capitalize, formatCount } from '../../utils/text';
import { getDirection, isDifferent, listDatesOutsideBand } from './classification';

export function describeState({ dimension, state, progress }: DimensionState): string {
  if (progress) return `Learning: ${progress.dayCount} of ${progress.requiredDayCount} days`;
  if (!isDifferent(state)) return state === 'usual' ? 'Usual' : 'No data';
  // Consistency measures variation, so a bare "Higher" would read as more consistent.
  return dimension === 'consistency'
    ? `Variation ${state} than usual`
    : `${capitalize(state)} than usual`;
}

/** Explains a radar point that is outside the band although its dimension is usual. */
export function describeTooFewDays({ period, state, z, days }: DimensionState): string | null {
  if (state !== 'usual' || z === null || Math.abs(z) < PERIODS[period].threshold) return null;
  const direction = getDirection(z);
  return `${capitalize(direction)} on ${formatCount(listDatesOutsideBand(days, direction).length, 'day')} only`;
}

/** "Resting heart rate higher · Heart rate variability lower", or null when none differs. */
export function describeDifferingMetrics({ metrics }: DimensionState): string | null {
  const differing = metrics.filter(({ state }) => isDifferent(state));
  return (
    differing.map(({ metric, state }) => `${METRICS[metric].label} ${state}`).join(' · ') || null
  );
}
