import pLimit from 'p-limit';

import { openDatabase } from '../database/openDatabase';
import type { Database, DatabaseFile } from '../types/dependencies';

export interface DatabaseConnection {
  /** Opens and migrates the file on first use, and again after a failed attempt. */
  getDatabase(): Promise<Database>;
  /** Removing the file leaves no trace of its rows, and works on a corrupt one too. */
  removeDatabase(): Promise<void>;
}

export function createDatabaseConnection(file: DatabaseFile): DatabaseConnection {
  // Reading queries bypass the job queue, and one must not reopen a file that is being removed.
  const enqueue = pLimit(1);
  let database: Database | null = null;

  return {
    getDatabase: () => enqueue(async () => (database ??= await openDatabase(file))),

    removeDatabase: () =>
      enqueue(async () => {
        const openedDatabase = database;
        database = null;
        await openedDatabase?.closeAsync();
        await file.remove();
      }),
  };
}
