import { READING_TYPES } from '../constants/sourceTypes';
import type { HealthSample } from '../types/healthSource';
import type { Reading, ReadingType } from '../types/reading';
import type { Clock, Instant } from '../types/time';
import { memoize } from '../utils/memoize';
import { createOffsetLookup, type OffsetLookup } from '../utils/timeZone';

/** Maps samples to readings, with the UTC offsets of the sample's own zone or else the phone's. */
export function createReadingMapper(
  type: ReadingType,
  clock: Clock,
  importedAt: Instant,
): (sample: HealthSample) => Reading {
  const { unit } = READING_TYPES[type];
  const getPhoneOffset: OffsetLookup = (instant) => clock.getUtcOffset(instant);
  const getZoneLookup = memoize(
    (timeZone: string) => createOffsetLookup(timeZone) ?? getPhoneOffset,
  );

  return (sample) => {
    const getOffset = sample.timeZone === null ? getPhoneOffset : getZoneLookup(sample.timeZone);
    return {
      id: sample.id,
      type,
      value: sample.value,
      unit,
      start: sample.start,
      end: sample.end,
      startOffset: getOffset(sample.start),
      endOffset: getOffset(sample.end),
      sourceId: sample.sourceId,
      sourceName: sample.sourceName,
      sourceKind: sample.sourceKind,
      sleepStage: sample.sleepStage,
      importedAt,
    };
  };
}
