import { createSecureStorage } from './secure-storage';

function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    items,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
}

/** Each call represents a new installation, which has no marker files. */
function installStorage(secureStore: ReturnType<typeof createFakeSecureStore>) {
  const markedKeys = new Set<string>();
  return createSecureStorage(secureStore, (key) => ({
    exists: markedKeys.has(key),
    create: () => markedKeys.add(key),
  }));
}

test('a written value can be read', async () => {
  const storage = installStorage(createFakeSecureStore());

  await storage.setItem('session', 'token');

  expect(await storage.getItem('session')).toBe('token');
});

test('a deleted value reads as null', async () => {
  const storage = installStorage(createFakeSecureStore());
  await storage.setItem('session', 'token');

  await storage.deleteItem('session');

  expect(await storage.getItem('session')).toBeNull();
});

test('a value from an earlier installation is deleted instead of returned', async () => {
  const secureStore = createFakeSecureStore();
  await installStorage(secureStore).setItem('session', 'token');

  const value = await installStorage(secureStore).getItem('session');

  expect(value).toBeNull();
  expect(secureStore.items.size).toBe(0);
});

test('a value is written as readable after the first unlock, on this device only', async () => {
  const secureStore = createFakeSecureStore();

  await installStorage(secureStore).setItem('session', 'token');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a failed read rejects instead of returning null', async () => {
  const secureStore = createFakeSecureStore();
  const storage = installStorage(secureStore);
  await storage.setItem('session', 'token');

  secureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(storage.getItem('session')).rejects.toThrow('User interaction is not allowed');
});
