import { DEVICE_ID } from '../../test/factories';
import { createFakeDatabaseFile } from '../../test/fake-local-database';
import { chatDrafts } from '../features/chat/chat.tables';
import type { DatabaseFile } from '../platform/local-database';
import { createLocalDatabase } from './create-local-database';
import { deleteAllRows } from './delete-all-rows';

const DRAFT = { deviceId: DEVICE_ID, text: 'Hello', clip: null };

async function openConnection(file: DatabaseFile) {
  const localDatabase = createLocalDatabase(file);
  await localDatabase.open();
  return localDatabase.getConnection();
}

test('opening a migrated file keeps its rows', async () => {
  const file = createFakeDatabaseFile();
  (await openConnection(file)).insert(chatDrafts).values(DRAFT).run();

  const connection = await openConnection(file);

  expect(connection.select().from(chatDrafts).all()).toEqual([DRAFT]);
});

test('an unreadable file is replaced by an empty database', async () => {
  const file = createFakeDatabaseFile(new Uint8Array(4096).fill(7));

  const connection = await openConnection(file);

  expect(connection.select().from(chatDrafts).all()).toEqual([]);
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('a failure to open does not delete the file', async () => {
  const file = createFakeDatabaseFile();
  file.open.mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(openConnection(file)).rejects.toThrow('Keychain locked');

  expect(file.delete).not.toHaveBeenCalled();
});

test('concurrent calls of open share one connection', async () => {
  const file = createFakeDatabaseFile();
  const localDatabase = createLocalDatabase(file);

  await Promise.all([localDatabase.open(), localDatabase.open()]);

  expect(file.open).toHaveBeenCalledTimes(1);
});

test('open can be retried after a failure', async () => {
  const file = createFakeDatabaseFile();
  file.open.mockRejectedValueOnce(new Error('Keychain locked'));
  const localDatabase = createLocalDatabase(file);
  await localDatabase.open().catch(() => undefined);

  await localDatabase.open();

  expect(localDatabase.getConnection().select().from(chatDrafts).all()).toEqual([]);
});

test("deleteAllRows empties a feature's table", async () => {
  const connection = await openConnection(createFakeDatabaseFile());
  connection.insert(chatDrafts).values(DRAFT).run();

  deleteAllRows(connection);

  expect(connection.select().from(chatDrafts).all()).toEqual([]);
});

test('deleteAllRows keeps the record of applied migrations', async () => {
  const file = createFakeDatabaseFile();
  deleteAllRows(await openConnection(file));

  await openConnection(file);

  expect(file.delete).not.toHaveBeenCalled();
});
