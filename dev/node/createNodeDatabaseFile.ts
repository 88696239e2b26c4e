import { rmSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import sqlite from 'node-sqlite3-wasm';

import type { Database, DatabaseFile, SqlValue } from '../../src/types/dependencies';

const IN_MEMORY_PATH = ':memory:';

/** Each call waits for the event loop, as a call to expo-sqlite's native thread does. */
async function runCall<Result>(call: () => Result): Promise<Result> {
  await setImmediate();
  return call();
}

function openNodeDatabase(path: string): Database {
  const connection = new sqlite.Database(path);
  // This build has no shared memory, and SQLite then allows a write-ahead log only in this mode.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: (sql) => runCall(() => connection.exec(sql)),
    runAsync: (sql, parameters) => runCall(() => connection.run(sql, parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runCall(() => connection.all(sql, parameters) as Row[]),
    isInTransactionAsync: () => runCall(() => connection.inTransaction),
    closeAsync: () => runCall(() => connection.close()),
  };
}

/** Real SQLite for tests, replay and the benchmark. Without `path`, each open starts empty. */
export function createNodeDatabaseFile(path = IN_MEMORY_PATH): DatabaseFile {
  return {
    open: async () => openNodeDatabase(path),
    async remove() {
      if (path === IN_MEMORY_PATH) return;
      for (const suffix of ['', '-wal']) rmSync(path + suffix, { force: true });
    },
  };
}
