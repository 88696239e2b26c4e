import type { BaseSample } from '@kingstinct/react-native-healthkit';

import { MINUTE_MS } from '../constants/time';
import type { HealthSample } from '../types/healthSource';
import type { SleepStage, SourceKind } from '../types/reading';

type NativeSample = Pick<
  BaseSample,
  'uuid' | 'startDate' | 'endDate' | 'sourceRevision' | 'metadata'
>;

const HEALTH_APP_BUNDLE_ID = 'com.apple.Health';
/** Followed by a UUID for each Apple device. */
const APPLE_DEVICE_BUNDLE_PREFIX = 'com.apple.health.';

/** Indexed by HKCategoryValueSleepAnalysis. */
const SLEEP_STAGES: readonly SleepStage[] = ['inBed', 'asleep', 'awake', 'core', 'deep', 'rem'];

function getSourceKind({ sourceRevision, metadata }: NativeSample): SourceKind {
  const { bundleIdentifier } = sourceRevision.source;
  if (metadata.HKWasUserEntered === true || bundleIdentifier === HEALTH_APP_BUNDLE_ID) {
    return 'manual';
  }
  if (!bundleIdentifier.startsWith(APPLE_DEVICE_BUNDLE_PREFIX)) {
    return 'app';
  }
  return sourceRevision.productType?.startsWith('Watch') ? 'watch' : 'phone';
}

/** `value` is in the stored unit of the sample's type. */
export function toHealthSample(sample: NativeSample, value: number): HealthSample {
  const { source } = sample.sourceRevision;
  const timeZone = sample.metadata.HKTimeZone;
  return {
    id: sample.uuid,
    value,
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    sleepStage: null,
    sourceId: source.bundleIdentifier,
    sourceName: source.name,
    sourceKind: getSourceKind(sample),
    timeZone: typeof timeZone === 'string' ? timeZone : null,
  };
}

export function toSleepSample(sample: NativeSample & { value: number }): HealthSample {
  const minutes = (sample.endDate.getTime() - sample.startDate.getTime()) / MINUTE_MS;
  return {
    ...toHealthSample(sample, minutes),
    sleepStage: SLEEP_STAGES[sample.value] ?? 'unknown',
  };
}
