import type { SecureStorage } from '@family-safety/mobile/src/platform/secure-storage';

export const secureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  deleteItem(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};
