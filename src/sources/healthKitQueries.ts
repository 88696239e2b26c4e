import {
  type DeletedSample,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { secondsInMinute } from 'date-fns/constants';

import type { HealthPage, HealthQueryOptions, HealthSample } from '../types/healthSource';
import type { ReadingType } from '../types/reading';
import { toHealthSample, toSleepSample } from './healthKitSamples';
import {
  HEALTH_KIT_IDENTIFIERS,
  HEALTH_KIT_UNITS,
  type QuantityReadingType,
} from './healthKitTypes';

interface NativeQueryOptions {
  limit: number;
  anchor: string | undefined;
  filter: { date: { startDate: Date } };
}

interface NativeResponse {
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

function toHealthPage(response: NativeResponse, samples: HealthSample[]): HealthPage {
  return {
    samples,
    deletedIds: response.deletedSamples.map(({ uuid }) => uuid),
    newAnchor: response.newAnchor,
  };
}

async function queryQuantityPage(
  type: QuantityReadingType,
  options: NativeQueryOptions,
): Promise<HealthPage> {
  const { unit, factor } = HEALTH_KIT_UNITS[type];
  const response = await queryQuantitySamplesWithAnchor(HEALTH_KIT_IDENTIFIERS[type], {
    ...options,
    unit,
  });
  const samples = response.samples.map((sample) =>
    toHealthSample(sample, sample.quantity * factor),
  );
  return toHealthPage(response, samples);
}

async function querySleepPage(options: NativeQueryOptions): Promise<HealthPage> {
  const response = await queryCategorySamplesWithAnchor(HEALTH_KIT_IDENTIFIERS.sleep, options);
  return toHealthPage(response, response.samples.map(toSleepSample));
}

async function queryWorkoutPage(options: NativeQueryOptions): Promise<HealthPage> {
  const response = await queryWorkoutSamplesWithAnchor(options);
  try {
    // The binding always reports `duration` in seconds.
    const samples = response.workouts.map((workout) =>
      toHealthSample(workout, workout.duration.quantity / secondsInMinute),
    );
    return toHealthPage(response, samples);
  } finally {
    // Each proxy retains its HKWorkout until it is disposed or garbage collected.
    response.workouts.forEach((workout) => workout.dispose());
  }
}

export function queryPage(
  type: ReadingType,
  anchor: string | null,
  { since, limit }: HealthQueryOptions,
): Promise<HealthPage> {
  // Without strictStartDate, the filter also matches a sample that spans `since`. Without endDate,
  // the anchor cannot advance past a future-dated sample that the filter left out.
  const options = {
    limit,
    anchor: anchor ?? undefined,
    filter: { date: { startDate: new Date(since) } },
  };
  switch (type) {
    case 'sleep':
      return querySleepPage(options);
    case 'workouts':
      return queryWorkoutPage(options);
    default:
      return queryQuantityPage(type, options);
  }
}
