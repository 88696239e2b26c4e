import type { Period } from '../types/analysis';

interface PeriodDefinition {
  label: string;
  dayCount: number;
  /** The |z| from which a result is higher or lower. */
  threshold: number;
  /** Null when the period has no co-occurrence. */
  cooccurrenceMinimumDays: number | null;
}

export const PERIODS: Record<Period, PeriodDefinition> = {
  today: { label: 'Today', dayCount: 1, threshold: 1.5, cooccurrenceMinimumDays: null },
  '7d': { label: '7 Days', dayCount: 7, threshold: 1, cooccurrenceMinimumDays: 5 },
  '30d': { label: '30 Days', dayCount: 30, threshold: 1, cooccurrenceMinimumDays: 10 },
};

export const ALL_PERIODS = Object.keys(PERIODS) as Period[];
