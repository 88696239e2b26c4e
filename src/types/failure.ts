import type { HealthErrorCode } from './healthSource';
import type { ScreenTimeErrorCode } from './screenTime';
import type { StorageErrorCode } from './snapshot';

/** A use case's error, in a form that the store can hold. */
export type Failure =
  | { kind: 'storage'; code: StorageErrorCode }
  | { kind: 'health'; code: HealthErrorCode }
  | { kind: 'screenTime'; code: ScreenTimeErrorCode };
