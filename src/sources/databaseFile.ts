import { openDatabaseAsync } from 'expo-sqlite';

import { databaseDirectory } from '../../modules/database-directory';
import type { DatabaseFile } from '../types/dependencies';

const DATABASE_NAME = 'selfsame.db';

export const databaseFile: DatabaseFile = {
  // expo-sqlite caches connections by path, and a cached one may still refer to a removed file.
  open: async () =>
    openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, await databaseDirectory.create()),

  // deleteDatabaseAsync would leave the -wal and -shm files, and rejects for a missing file.
  remove: () => databaseDirectory.remove(),
};
