import { READING_TYPES } from '../constants/sourceTypes';
import type { HealthSample } from '../types/healthSource';
import type { Reading, ReadingType } from '../types/reading';
import type { Clock, Instant } from '../types/time';
import { createOffsetLookup, type OffsetLookup } from '../utils/timeZone';

/** Maps samples to readings, with the UTC offsets of the sample's own zone or else the phone's. */
export function createReadingMapper(
  type: ReadingType,
  clock: Clock,
  importedAt: Instant,
): (sample: HealthSample) => Reading {
  const { unit } = READING_TYPES[type];
  const getPhoneOffset: OffsetLookup = (instant) => clock.getUtcOffset(instant);
  const lookupsByZone = new Map<string, OffsetLookup>();

  function getOffsetLookup(timeZone: string | null): OffsetLookup {
    if (timeZone === null) return getPhoneOffset;
    const lookup = lookupsByZone.get(timeZone) ?? createOffsetLookup(timeZone) ?? getPhoneOffset;
    lookupsByZone.set(timeZone, lookup);
    return lookup;
  }

  return (sample) => {
    const getOffset = getOffsetLookup(sample.timeZone);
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
