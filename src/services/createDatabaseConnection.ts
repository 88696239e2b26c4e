import { openDatabase } from '../database/openDatabase';
import type { Database, DatabaseFile } from '../types/dependencies';

export interface DatabaseConnection {
  /** Opens and migrates the file on first use, and again after a failed attempt. */
  getDatabase(): Promise<Database>;
  /** Removing the file leaves no trace of its rows, and works on a corrupt one too. */
  removeDatabase(): Promise<void>;
}

export function createDatabaseConnection(file: DatabaseFile): DatabaseConnection {
  let opening: Promise<Database> | null = null;

  return {
    getDatabase() {
      opening ??= openDatabase(file).catch((error: unknown) => {
        opening = null;
        throw error;
      });
      return opening;
    },

    async removeDatabase() {
      const database = await opening;
      opening = null;
      await database?.closeAsync();
      await file.remove();
    },
  };
}
