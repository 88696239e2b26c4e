import type { StorageErrorCode } from '../types/snapshot';

export class NewerFormatError extends Error {
  constructor(formatVersion: number, supportedVersion: number) {
    super(`Database format version ${formatVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** expo-sqlite's errors carry SQLite's message but no result code property. */
export function getStorageErrorCode(error: unknown): StorageErrorCode {
  if (error instanceof NewerFormatError) return 'newerVersion';
  const message = String(error);
  if (/disk is full|no space left/i.test(message)) return 'diskFull';
  if (/disk image is malformed|malformed database|not a database/i.test(message)) return 'corrupt';
  return 'unknown';
}
