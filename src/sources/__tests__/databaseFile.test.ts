import { openDatabaseAsync } from 'expo-sqlite';

import { databaseDirectory } from '../../../modules/database-directory';
import { databaseFile } from '../databaseFile';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../../../modules/database-directory', () => ({
  databaseDirectory: { create: jest.fn(), remove: jest.fn() },
}));

const DIRECTORY_URL = 'file:///Library/Application%20Support/Database/';

beforeEach(() => {
  jest.resetAllMocks();
});

it('opens an uncached connection in the directory that is excluded from backup', async () => {
  jest.mocked(databaseDirectory.create).mockResolvedValue(DIRECTORY_URL);

  await databaseFile.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'selfsame.db',
    { useNewConnection: true },
    DIRECTORY_URL,
  );
});

it('opens no database when the directory cannot be excluded from backup', async () => {
  jest.mocked(databaseDirectory.create).mockRejectedValue(new Error('Disk full'));

  await expect(databaseFile.open()).rejects.toThrow('Disk full');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

it('removes the whole directory without opening the database, which may be corrupt', async () => {
  await databaseFile.remove();

  expect(databaseDirectory.remove).toHaveBeenCalledTimes(1);
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
