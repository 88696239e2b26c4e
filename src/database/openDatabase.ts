import type { Database, DatabaseFile } from '../types/dependencies';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './sql';
import { NewerFormatError } from './storageErrors';

async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const formatVersion = row?.user_version ?? 0;
  // Checked before any statement that writes, so a newer release finds its file unchanged.
  if (formatVersion > MIGRATIONS.length) {
    throw new NewerFormatError(formatVersion, MIGRATIONS.length);
  }

  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON',
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < formatVersion) continue;
    await runTransaction(database, () =>
      database.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const database = await file.open();
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return database;
}
