import type { Direction } from '../types/analysis';

export const NOTHING_STANDS_OUT = 'Nothing stands out from your usual in this period.';

export const NO_DATA_CHECK_PERMISSIONS = 'No data — check permissions in Settings.';

export const HEALTH_SETTINGS_PATH = 'Settings › Privacy & Security › Health › Selfsame';

export const DISCLAIMER =
  'Selfsame is a general wellness and self-observation tool, not a medical device. It does not diagnose, treat, prevent or predict any condition.';

export const MISSING_VALUE = '—';

/** Joins a number to its unit, so the two never break across lines. */
export const NO_BREAK_SPACE = '\u00A0';

export const DIRECTION_ARROWS: Record<Direction, string> = { higher: '↑', lower: '↓' };
