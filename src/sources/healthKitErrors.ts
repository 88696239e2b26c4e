import {
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
} from '@kingstinct/react-native-healthkit';

import { type HealthErrorCode, HealthSourceError } from '../types/healthSource';

const UNLOCK_RETRY_DELAYS_MS = [500, 1500];

// The binding's errors carry only a message: an NSError's description, or its own text.
const ERROR_PATTERNS: readonly (readonly [RegExp, HealthErrorCode])[] = [
  // Code 1 is a device without HealthKit, and code 2 a restriction by a management profile.
  [/com\.apple\.healthkit Code=[12]\b/, 'unavailable'],
  [/com\.apple\.healthkit Code=5\b/, 'notRequested'],
  [/com\.apple\.healthkit Code=6\b/, 'locked'],
  [/Invalid base64 string|Error recreating HKQueryAnchor/, 'invalidAnchor'],
];

function getErrorCode(error: unknown): HealthErrorCode {
  return ERROR_PATTERNS.find(([pattern]) => pattern.test(String(error)))?.[1] ?? 'unknown';
}

/** HealthKit reopens its store shortly after an unlock, and iOS can resume the app before that. */
async function retryAfterUnlock<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (const delayMs of UNLOCK_RETRY_DELAYS_MS) {
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== 'locked' || !(await isProtectedDataAvailableAsync())) {
        throw error;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  return operation();
}

/** Runs `operation`, and rejects with a HealthSourceError whether it throws or rejects. */
export async function callHealthKit<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (!isHealthDataAvailable()) {
    throw new HealthSourceError('unavailable');
  }
  try {
    return await retryAfterUnlock(operation);
  } catch (error) {
    throw new HealthSourceError(getErrorCode(error), { cause: error });
  }
}
