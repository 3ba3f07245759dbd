import { createEncryptedDatabaseFile } from './encrypted-database-file';

const THIS_DEVICE_ONLY = 1;

function createFile({ storedKey = null as string | null, hasSqlCipher = true } = {}) {
  const client = {
    execAsync: jest.fn(),
    getFirstAsync: jest.fn().mockResolvedValue(hasSqlCipher ? { cipher_version: '4.7.0' } : null),
    closeAsync: jest.fn(),
  };
  const sqlite = { openDatabaseAsync: jest.fn().mockResolvedValue(client), deleteDatabaseAsync: jest.fn() };
  const secureStore = {
    getItem: () => storedKey,
    setItem: jest.fn(),
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: THIS_DEVICE_ONLY,
  };
  const file = createEncryptedDatabaseFile({ sqlite, secureStore, getRandomValues: (bytes) => bytes.fill(0x0a) });
  return { file, client, sqlite, secureStore };
}

test('the first open stores a 32-byte key that stays on this phone', async () => {
  const { file, secureStore } = createFile();

  await file.open();

  expect(secureStore.setItem).toHaveBeenCalledWith('database-key', '0a'.repeat(32), {
    keychainAccessible: THIS_DEVICE_ONLY,
  });
});

test('a later open uses the stored key', async () => {
  const { file, client } = createFile({ storedKey: 'beef' });

  await file.open();

  expect(client.execAsync).toHaveBeenCalledWith(`PRAGMA key = "x'beef'"`);
});

test('a build without SQLCipher is refused', async () => {
  const { file } = createFile({ hasSqlCipher: false });

  await expect(file.open()).rejects.toThrow('useSQLCipher');
});

test('a retry after a failure reuses the connection', async () => {
  const { file, client, sqlite } = createFile();
  client.execAsync.mockRejectedValueOnce(new Error('Disk I/O error'));
  await file.open().catch(() => undefined);

  await file.open();

  expect(sqlite.openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('the connection is closed before the file is deleted', async () => {
  const { file, client, sqlite } = createFile();
  const steps: string[] = [];
  client.closeAsync.mockImplementation(() => steps.push('close'));
  sqlite.deleteDatabaseAsync.mockImplementation(() => steps.push('delete'));
  await file.open();

  await file.delete();

  expect(steps).toEqual(['close', 'delete']);
});
