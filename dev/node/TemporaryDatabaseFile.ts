import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Database, DatabaseFile } from '../../src/types/dependencies';
import { createNodeDatabaseFile } from './createNodeDatabaseFile';

/** A real database file in a directory of its own, for tests of its bytes and for the benchmark. */
export class TemporaryDatabaseFile implements DatabaseFile {
  private readonly directory = mkdtempSync(join(tmpdir(), 'selfsame-'));
  readonly path = join(this.directory, 'selfsame.db');
  private readonly file = createNodeDatabaseFile(this.path);
  private connection: Database | null = null;

  async open(): Promise<Database> {
    const database = await this.file.open();
    this.connection = database;
    return {
      ...database,
      closeAsync: () => {
        this.connection = null;
        return database.closeAsync();
      },
    };
  }

  remove(): Promise<void> {
    return this.file.remove();
  }

  /** The connection that the app has open. SQLite's lock allows no second one. */
  getConnection(): Database {
    if (!this.connection) throw new Error(`No connection to "${this.path}" is open`);
    return this.connection;
  }

  /** Ends the open connection, as the end of the process does. */
  async close(): Promise<void> {
    await this.connection?.closeAsync();
    this.connection = null;
  }

  /** Whether the bytes of the file or its write-ahead log contain `text`. */
  containsText(text: string): boolean {
    return readdirSync(this.directory, { withFileTypes: true }).some(
      (entry) => entry.isFile() && readFileSync(join(this.directory, entry.name)).includes(text),
    );
  }

  async removeDirectory(): Promise<void> {
    await this.close();
    rmSync(this.directory, { recursive: true });
  }
}
