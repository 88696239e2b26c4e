import { greatest, least, max } from 'd3-array';

import { SLEEP_SESSION_GAP_MS, SLEEP_SOURCE_MINIMUM_SHARE } from '../../constants/analysis';
import type { Measurement, ReadingSource } from '../../types/reading';
import { type Interval, mergeIntervals, subtractIntervals, sumDurations } from './intervals';
import { groupBySource, type SourceGroup } from './sourcePriority';

/** One source's record of a sleep, from its first asleep minute to its last. */
export interface SleepSession extends Interval {
  asleepMs: number;
  startOffset: number;
  endOffset: number;
  sampleCount: number;
  source: ReadingSource;
}

function buildSourceSession({ source, readings }: SourceGroup): SleepSession | null {
  const asleepReadings = readings.filter(({ sleepStage }) => sleepStage !== 'awake');
  const awakeReadings = readings.filter(({ sleepStage }) => sleepStage === 'awake');
  const asleep = subtractIntervals(mergeIntervals(asleepReadings), mergeIntervals(awakeReadings));
  const firstReading = least(asleepReadings, ({ start }) => start);
  const lastReading = greatest(asleepReadings, ({ end }) => end);
  const [firstInterval, lastInterval] = [asleep.at(0), asleep.at(-1)];
  if (!firstReading || !lastReading || !firstInterval || !lastInterval) return null;
  return {
    start: firstInterval.start,
    end: lastInterval.end,
    asleepMs: sumDurations(asleep),
    startOffset: firstReading.startOffset,
    endOffset: lastReading.endOffset,
    sampleCount: readings.length,
    source,
  };
}

/** A source that recorded much less than another is skipped: its battery may have run out. */
function selectSourceSession(readings: readonly Measurement[]): SleepSession | undefined {
  const candidates = groupBySource(readings).flatMap((group) => buildSourceSession(group) ?? []);
  const longestMs = max(candidates, ({ asleepMs }) => asleepMs) ?? 0;
  return candidates.find(({ asleepMs }) => asleepMs >= SLEEP_SOURCE_MINIMUM_SHARE * longestMs);
}

export function buildSleepSessions(sleepReadings: readonly Measurement[]): SleepSession[] {
  const stages = sleepReadings.filter(({ sleepStage }) => sleepStage !== 'inBed');
  return mergeIntervals(stages, SLEEP_SESSION_GAP_MS).flatMap(
    (span) =>
      selectSourceSession(stages.filter(({ start }) => start >= span.start && start < span.end)) ??
      [],
  );
}
