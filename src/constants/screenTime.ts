import { range } from 'd3-array';

import { HOUR_MS } from './time';

/** Usage in minutes at which the monitor records an event: every 10 to 8 h, then every 30 to 16 h. */
export const SCREEN_TIME_THRESHOLDS = [...range(10, 481, 10), ...range(510, 961, 30)];

/** A day without an event after this time of day is taken as one on which iOS stopped reporting. */
export const SCREEN_TIME_LATEST_EVENT_MINIMUM_MS = 15 * HOUR_MS;
