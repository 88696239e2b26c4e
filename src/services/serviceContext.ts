import type { Database, ServiceDependencies } from '../types/dependencies';
import type { Settings } from '../types/settings';
import type { ProgressListener } from '../types/snapshot';

/** What a use case runs with. Use cases run one at a time, so `settings` cannot change under one. */
export interface ServiceContext extends ServiceDependencies {
  database: Database;
  settings: Settings;
  onProgress: ProgressListener;
  /** Throws a CanceledError once Delete all local data has been requested. */
  throwIfCanceled(): void;
}

export class CanceledError extends Error {
  constructor() {
    super('The job was canceled because local data is being deleted');
    this.name = 'CanceledError';
  }
}
