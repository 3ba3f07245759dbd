import * as v from 'valibot';
import type { SecureStorage } from '../platform/secure-storage';

// Secure storage cannot list its keys, so one item holds every password and can be deleted as a whole.
const WATCH_PASSWORDS_KEY = 'watch-passwords';

const SerializedPasswordsSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string()));

async function readPasswordsByImei(secureStorage: SecureStorage): Promise<Record<string, string>> {
  return v.parse(SerializedPasswordsSchema, (await secureStorage.getItem(WATCH_PASSWORDS_KEY)) ?? '{}');
}

export async function readWatchPassword(secureStorage: SecureStorage, imei: string): Promise<string | null> {
  return (await readPasswordsByImei(secureStorage))[imei] ?? null;
}

export async function writeWatchPassword(secureStorage: SecureStorage, imei: string, password: string): Promise<void> {
  const passwordsByImei = await readPasswordsByImei(secureStorage);
  await secureStorage.setItem(WATCH_PASSWORDS_KEY, JSON.stringify({ ...passwordsByImei, [imei]: password }));
}

export function deleteWatchPasswords(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(WATCH_PASSWORDS_KEY);
}
