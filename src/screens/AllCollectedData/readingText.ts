import type { RejectionReason } from '../../analysis/aggregation/countedReadings';
import { READING_TYPES } from '../../constants/sourceTypes';
import { NO_BREAK_SPACE } from '../../constants/text';
import { DAY_MS } from '../../constants/time';
import type { ListedReading, SleepStage } from '../../types/reading';
import type { Formatter, QuantityParts } from '../../utils/createFormatter';
import { getMinuteOfDay, getWallDate } from '../../utils/localDate';

const SLEEP_STAGE_LABELS: Record<SleepStage, string> = {
  inBed: 'In bed',
  awake: 'Awake',
  asleep: 'Asleep',
  core: 'Core sleep',
  deep: 'Deep sleep',
  rem: 'REM sleep',
  unknown: 'Unknown sleep stage',
};

export const REJECTION_TEXTS: Record<RejectionReason, string> = {
  future: 'Not counted: it is in the future',
  reversed: 'Not counted: it ends before it starts',
  tooLong: 'Not counted: it lasts more than two days',
  outOfRange: 'Not counted: the value is out of range',
  unknownStage: 'Not counted: the stage is unknown',
};

export function getReadingTitle({ type, sleepStage }: ListedReading): string {
  return sleepStage ? SLEEP_STAGE_LABELS[sleepStage] : READING_TYPES[type].label;
}

export function formatReadingValue(
  formatter: Formatter,
  { type, value }: ListedReading,
): QuantityParts {
  const { quantity } = READING_TYPES[type];
  // A watch saves energy in amounts that the daily precision would round to 0.
  const fractionDigits = quantity === 'energy' && value < 10 ? 2 : undefined;
  return formatter.formatQuantityParts(quantity, value, fractionDigits);
}

/** "8:02–8:11 AM", in the local time at which the reading was taken. */
export function formatReadingTimes(
  formatter: Formatter,
  { wallStart, wallEnd }: ListedReading,
): string {
  const start = formatter.formatTime(getMinuteOfDay(wallStart));
  const end = formatter.formatTime(getMinuteOfDay(wallEnd));
  const [startDate, endDate] = [getWallDate(wallStart), getWallDate(wallEnd)];
  if (startDate !== endDate && Math.abs(wallEnd - wallStart) >= DAY_MS / 2) {
    const isSameYear = endDate.slice(0, 4) === startDate.slice(0, 4);
    return `${start} – ${formatter.formatDate(endDate, isSameYear ? 'short' : 'withYear')}, ${end}`;
  }
  if (start === end) return start;
  const [startClock, startMeridiem] = start.split(NO_BREAK_SPACE);
  return `${startMeridiem && end.endsWith(startMeridiem) ? startClock : start}–${end}`;
}
