import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type * as SecureStore from 'expo-secure-store';
import type * as SQLite from 'expo-sqlite';
import type { DatabaseFile } from '../platform/local-database';

const FILE_NAME = 'family-safety.db';
const KEY_NAME = 'database-key';
const KEY_BYTE_COUNT = 32;

interface NativeModules {
  sqlite: Pick<typeof SQLite, 'openDatabaseAsync' | 'deleteDatabaseAsync'>;
  secureStore: Pick<typeof SecureStore, 'getItem' | 'setItem' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'>;
  getRandomValues: (bytes: Uint8Array) => Uint8Array;
}

function getOrCreateHexKey({ secureStore, getRandomValues }: NativeModules): string {
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const storedKey = secureStore.getItem(KEY_NAME, options);
  if (storedKey !== null) return storedKey;

  const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const hexKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  secureStore.setItem(KEY_NAME, hexKey, options);
  return hexKey;
}

/** iOS backs up the file, so SQLCipher encrypts it with a key that cannot be restored to another phone. */
export function createEncryptedDatabaseFile(modules: NativeModules): DatabaseFile {
  let client: SQLite.SQLiteDatabase | null = null;
  return {
    async open() {
      const hexKey = getOrCreateHexKey(modules);
      // expo-sqlite counts references, so a retry that opened the file again would make `delete` fail.
      client ??= await modules.sqlite.openDatabaseAsync(FILE_NAME);
      // The x'…' form is a raw key, which skips the slow derivation from a passphrase.
      await client.execAsync(`PRAGMA key = "x'${hexKey}'"`);
      // Plain SQLite ignores both pragmas, and would store the data unencrypted.
      if ((await client.getFirstAsync('PRAGMA cipher_version')) === null) {
        throw new Error('SQLCipher is missing: expected the expo-sqlite plugin option useSQLCipher=true');
      }
      return drizzle(client);
    },
    async delete() {
      // expo-sqlite refuses to delete a file that has an open connection.
      await client?.closeAsync();
      client = null;
      await modules.sqlite.deleteDatabaseAsync(FILE_NAME);
    },
  };
}
