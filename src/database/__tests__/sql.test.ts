import { createNodeDatabaseFile } from '../../../dev/node/createNodeDatabaseFile';
import { insertRows, runTransaction } from '../sql';
import { getStorageErrorCode } from '../storageErrors';

async function createDatabase() {
  const database = await createNodeDatabaseFile().open();
  await database.execAsync('CREATE TABLE items (content)');
  return database;
}

describe('runTransaction', () => {
  it('rolls back the writes of a task that fails', async () => {
    const database = await createDatabase();

    const transaction = runTransaction(database, async () => {
      await insertRows(database, 'INSERT INTO items', ['content'], [[1]]);
      throw new Error('task failed');
    });

    await expect(transaction).rejects.toThrow('task failed');
    expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([]);
  });

  it('keeps the original error when SQLite has already rolled back', async () => {
    const database = await createDatabase();
    await database.execAsync('PRAGMA max_page_count = 1');

    const transaction = runTransaction(database, () =>
      database.execAsync('INSERT INTO items VALUES (zeroblob(100000))'),
    );

    await expect(transaction).rejects.toThrow('database or disk is full');
  });
});

describe('insertRows', () => {
  it.each([
    [0.1 + 0.2, 0.30000000000000004],
    [1_799_592_060_001, 1_799_592_060_001],
    ['12', '12'],
    [true, 1],
    [null, null],
    [NaN, null],
  ])('stores %p as %p', async (value, content) => {
    const database = await createDatabase();

    await insertRows(database, 'INSERT INTO items', ['content'], [[value]]);

    expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([{ content }]);
  });
});

describe('getStorageErrorCode', () => {
  it.each([
    ['Error code 13: database or disk is full', 'diskFull'],
    ['No space left on device', 'diskFull'],
    ['Error code 11: database disk image is malformed', 'corrupt'],
    ['Error code 26: file is not a database', 'corrupt'],
    ['Error code 10: disk I/O error', 'unknown'],
  ])('maps "%s" to %s', (message, expectedCode) => {
    expect(getStorageErrorCode(new Error(message))).toBe(expectedCode);
  });
});
