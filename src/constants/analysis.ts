// docs/analysis.md gives the reason for each of these values.
import { HOUR_MS } from './time';

export const LOOKBACK_DAYS = 120;

export const BASELINE_WINDOW_DAYS = 28;
export const BASELINE_MINIMUM_DAYS = 14;
export const MAD_TO_SD = 1.4826;
export const MINIMUM_SPREAD_FRACTION = 0.01;

/** A day is outside the band from this |z|. */
export const BAND_Z = 1;

export const WEEK_MINIMUM_DAYS = 4;
export const MONTH_MINIMUM_DAYS = 15;
export const MONTH_BASELINE_NEWEST_DAY = 31;
export const MONTH_BASELINE_OLDEST_DAY = 90;
export const MONTH_BASELINE_MINIMUM_DAYS = 45;

/** A metric in a usual dimension becomes the insight from this multiple of the threshold. */
export const FALLBACK_THRESHOLD_FACTOR = 2;

export const MAXIMUM_READING_DURATION_MS = 48 * HOUR_MS;

export const SLEEP_SESSION_GAP_MS = 2 * HOUR_MS;
export const MAIN_SESSION_MINIMUM_MS = 2 * HOUR_MS;
export const SLEEP_SOURCE_MINIMUM_SHARE = 0.75;
export const SLEEP_SETTLING_MS = HOUR_MS;
/** Nightly vitals cover midnight to this time of day when no sleep was recorded. */
export const DEFAULT_NIGHT_END_MS = 6 * HOUR_MS;

export const VARIATION_WINDOW_NIGHTS = 7;
export const VARIATION_MINIMUM_NIGHTS = 4;
export const CARRY_FORWARD_DAYS = 30;
