import { parseArgs } from 'node:util';

import type { Instant, LocalDate } from '../../src/types/time';
import { createOffsetLookup } from '../../src/utils/timeZone';
import { isLocalDate, parseTimestamp } from './exportValues';

export interface ReplayOptions {
  path: string;
  /** Null stands for the export's date. */
  now: Instant | null;
  timeZone: string;
  /** Null stands for the date of `now`. */
  date: LocalDate | null;
  isJson: boolean;
}

const USAGE =
  'usage: npm run -s replay -- <export.zip|export.xml> [--now <ISO instant>] [--time-zone <IANA name>] [--date <YYYY-MM-DD>] [--json]';

export function parseArguments(args: string[]): ReplayOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      now: { type: 'string' },
      'time-zone': { type: 'string' },
      date: { type: 'string' },
      json: { type: 'boolean' },
    },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const timeZone = values['time-zone'] ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!createOffsetLookup(timeZone)) {
    throw new Error(`--time-zone "${timeZone}" is not an IANA time zone name`);
  }
  if (values.date !== undefined && !isLocalDate(values.date)) {
    throw new Error(`--date "${values.date}" is not a calendar date in the form YYYY-MM-DD`);
  }
  return {
    path,
    now: values.now === undefined ? null : parseTimestamp('--now', values.now),
    timeZone,
    date: values.date ?? null,
    isJson: values.json ?? false,
  };
}
