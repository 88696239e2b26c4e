import type { DailyAggregate, DayNote, Dimension, Metric } from './metric';
import type { ImportType } from './reading';
import type { ScreenTimeDay } from './screenTime';
import type { Instant, LocalDate } from './time';

export type Period = 'today' | '7d' | '30d';

export type Direction = 'higher' | 'lower';

export type ScoredState = 'usual' | Direction;

export interface Baseline {
  metric: Metric;
  computedFor: LocalDate;
  median: number;
  mad: number;
  robustSd: number;
  daysUsed: number;
  ready: boolean;
}

export interface DayScore {
  date: LocalDate;
  z: number;
}

export interface MetricScore {
  metric: Metric;
  z: number;
  state: ScoredState;
  /** The day's value, the mean of 7 days or the median of 30. */
  value: number;
  /** The baseline median; for 7 Days, the mean of each day's own median. */
  baselineValue: number;
  /** The latest scored date. */
  date: LocalDate;
  /** For 7 Days, the baseline of `date`. */
  baseline: Baseline;
  days: DayScore[];
}

export interface LearningProgress {
  dayCount: number;
  requiredDayCount: number;
  /** Null when a past date is evaluated. */
  expectedDate: LocalDate | null;
}

export interface DimensionState {
  period: Period;
  dimension: Dimension;
  z: number | null;
  state: ScoredState | 'learning' | 'noData';
  daysAvailable: number;
  /** Set exactly when `state` is learning. */
  progress: LearningProgress | null;
  /** The scored metrics only. */
  metrics: MetricScore[];
  /** For each day, the mean z of `metrics`. */
  days: DayScore[];
}

export interface Insight {
  id: string;
  period: Period;
  kind: 'change' | 'cooccurrence';
  dimensions: Dimension[];
  metric: Metric | null;
  direction: Direction;
  /** The second metric of a change that names two. */
  secondMetric: Metric | null;
  /** The direction of `secondMetric`, or of a co-occurrence's second dimension. */
  secondDirection: Direction | null;
  /** |z| of a change; the day count of a co-occurrence. */
  magnitude: number;
  text: string;
  /** The value and the baseline value; null for a co-occurrence. */
  detail: string | null;
  createdAt: Instant;
}

export interface PeriodResult {
  dimensions: DimensionState[];
  insights: Insight[];
}

export interface Analysis {
  date: LocalDate;
  periods: Record<Period, PeriodResult>;
}

/** Which dates of an import type can be trusted. */
export interface Coverage {
  /** Dates before this one are complete. Null before the first finished read. */
  completeBefore: LocalDate | null;
  /** The date on which limited history access begins; its readings are incomplete. */
  truncatedDate: LocalDate | null;
}

/** Everything that the analysis of any stored date needs. It holds no raw readings. */
export interface AnalysisInput {
  now: Instant;
  today: LocalDate;
  firstDate: LocalDate;
  aggregates: DailyAggregate[];
  coverage: Partial<Record<ImportType, Coverage>>;
  /** Null while Screen Time is not connected; empty while it is revoked. */
  screenTimeDays: ScreenTimeDay[] | null;
  notes: DayNote[];
}
