import type * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../platform/secure-storage';

type SecureStoreModule = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

interface MarkerFile {
  readonly exists: boolean;
  create(options: { overwrite: boolean }): void;
}

/**
 * The iOS keychain outlives an uninstall. Each write therefore also creates the file `getMarkerFile(key)` in the app's
 * directory, and a value without that file belongs to an earlier installation and is deleted.
 */
export function createSecureStorage(
  secureStore: SecureStoreModule,
  getMarkerFile: (key: string) => MarkerFile,
): SecureStorage {
  // The default, WHEN_UNLOCKED, makes a read throw when a notification starts the app on a locked phone.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    async getItem(key) {
      if (getMarkerFile(key).exists) return secureStore.getItemAsync(key, options);
      await secureStore.deleteItemAsync(key, options);
      return null;
    },
    async setItem(key, value) {
      await secureStore.setItemAsync(key, value, options);
      getMarkerFile(key).create({ overwrite: true });
    },
    deleteItem: (key) => secureStore.deleteItemAsync(key, options),
  };
}
