import { createLocalDatabase } from '@family-safety/mobile/src/database/create-local-database';
import type { DatabaseConnection } from '@family-safety/mobile/src/platform/local-database';
import { createSqlJsConnection } from '@family-safety/mobile/test/sql-js-connection';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const STORE_NAME = 'files';
const FILE_KEY = 'sqlite';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

function openStorage(): Promise<IDBDatabase> {
  const request = indexedDB.open('local-database');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForResult(request);
}

function getFileStore(storage: IDBDatabase): IDBObjectStore {
  return storage.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
}

async function openFile(): Promise<DatabaseConnection> {
  const [sqlJs, storage] = await Promise.all([initSqlJs({ locateFile: () => wasmUrl }), openStorage()]);
  const bytes = await waitForResult(getFileStore(storage).get(FILE_KEY) as IDBRequest<Uint8Array | undefined>);
  const database = new sqlJs.Database(bytes);
  let isSaveScheduled = false;

  function saveFile(): void {
    isSaveScheduled = false;
    const fileStore = getFileStore(storage);
    fileStore.put(database.export(), FILE_KEY);
    fileStore.transaction.commit();
  }

  // `export` would roll back an open transaction. Transactions are synchronous, so a microtask runs after the commit.
  return createSqlJsConnection(database, () => {
    if (!isSaveScheduled) queueMicrotask(saveFile);
    isSaveScheduled = true;
  });
}

async function deleteFile(): Promise<void> {
  await waitForResult(getFileStore(await openStorage()).delete(FILE_KEY));
}

/** SQLite in memory, copied to IndexedDB after each write, so that reloading the page is like restarting the app. */
export const localDatabase = createLocalDatabase({ open: openFile, delete: deleteFile });
