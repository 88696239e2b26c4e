import { LOOKBACK_DAYS } from '../../src/constants/analysis';
import { ALL_READING_TYPES } from '../../src/constants/sourceTypes';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { HEALTH_KIT_IDENTIFIERS } from '../../src/sources/healthKitTypes';
import type { HealthSample } from '../../src/types/healthSource';
import type { ReadingSource, ReadingType } from '../../src/types/reading';
import type { Instant } from '../../src/types/time';
import { parseQuantity, parseSleepStage, parseTimestamp } from './exportValues';
import { type ExportElement, readExportElements } from './readExportElements';
import { getRecordOrigin, type RecordOrigin, SourceClassifier } from './SourceClassifier';

export interface HealthExport {
  now: Instant;
  samplesByType: Map<ReadingType, HealthSample[]>;
  /** For each record that could not be read, its line and the reason. */
  skippedRecords: string[];
}

interface ExportRecord {
  type: ReadingType;
  origin: RecordOrigin;
  fields: Omit<HealthSample, 'id' | keyof ReadingSource>;
}

/** The margin covers the days by which the import reads before its first stored date. */
const RETENTION_MS = (LOOKBACK_DAYS + 7) * DAY_MS;
const MISSING_DATE_MESSAGE = 'the export has no ExportDate before its records: pass --now';

const TYPES_BY_IDENTIFIER = new Map<string | undefined, ReadingType>(
  ALL_READING_TYPES.map((type) => [HEALTH_KIT_IDENTIFIERS[type], type]),
);

function parseValue(
  type: ReadingType,
  { attributes }: ExportElement,
  elapsedMinutes: number,
): number {
  switch (type) {
    case 'sleep':
      return elapsedMinutes;
    case 'workouts':
      // The DTD makes `duration` optional.
      return attributes.duration === undefined
        ? elapsedMinutes
        : parseQuantity(type, attributes.duration, attributes.durationUnit);
    default:
      return parseQuantity(type, attributes.value, attributes.unit);
  }
}

/** Returns null for a record that the import cannot ask for at `now`. */
function parseRecord(
  element: ExportElement,
  origin: RecordOrigin,
  now: Instant,
): ExportRecord | null {
  const { name, attributes, metadata } = element;
  const type = name === 'Workout' ? 'workouts' : TYPES_BY_IDENTIFIER.get(attributes.type);
  if (!type) {
    return null;
  }
  const end = parseTimestamp('endDate', attributes.endDate);
  if (end < now - RETENTION_MS) {
    return null;
  }
  const start = parseTimestamp('startDate', attributes.startDate);
  if (start > now) {
    return null;
  }
  const value = parseValue(type, element, (end - start) / MINUTE_MS);
  const sleepStage = type === 'sleep' ? parseSleepStage(attributes.value) : null;
  return {
    type,
    origin,
    fields: { value, start, end, sleepStage, timeZone: metadata.HKTimeZone ?? null },
  };
}

function groupSamples(
  records: ExportRecord[],
  classifier: SourceClassifier,
): HealthExport['samplesByType'] {
  const samplesByType = new Map(ALL_READING_TYPES.map((type) => [type, [] as HealthSample[]]));
  records.forEach(({ type, origin, fields }, index) => {
    // An export has no sample ids.
    samplesByType
      .get(type)
      ?.push({ id: `record-${index}`, ...fields, ...classifier.getSource(origin) });
  });
  return samplesByType;
}

/** A null `requestedNow` stands for the export's own date. */
export async function parseExport(
  chunks: AsyncIterable<string>,
  requestedNow: Instant | null,
): Promise<HealthExport> {
  const classifier = new SourceClassifier();
  const records: ExportRecord[] = [];
  const skippedRecords: string[] = [];
  let now = requestedNow;

  function getNow(): Instant {
    if (now === null) {
      throw new Error(MISSING_DATE_MESSAGE);
    }
    return now;
  }

  function addRecord(element: ExportElement, currentTime: Instant): void {
    const origin = getRecordOrigin(element);
    classifier.countRecord(origin);
    try {
      const record = parseRecord(element, origin, currentTime);
      if (record) {
        records.push(record);
      }
    } catch (error) {
      skippedRecords.push(`line ${element.lineNumber}: ${(error as Error).message}`);
    }
  }

  await readExportElements(chunks, (element) => {
    if (element.name === 'ExportDate') {
      now ??= parseTimestamp('ExportDate', element.attributes.value);
    } else if (element.name === 'Record' || element.name === 'Workout') {
      addRecord(element, getNow());
    }
  });

  return { now: getNow(), samplesByType: groupSamples(records, classifier), skippedRecords };
}
