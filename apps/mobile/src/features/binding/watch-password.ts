import { removeSeparators } from '@family-safety/contract/text';
import * as v from 'valibot';
import type { PlatformServices } from '../../platform/platform-services';
import { readWatchPassword, writeWatchPassword } from '../../store/watch-password-storage';

const PASSWORD_LENGTH = 6;

export const FACTORY_PASSWORD = '123456';

/** The password that authorizes a watch's SMS commands. */
export const WatchPasswordSchema = v.pipe(
  v.string(),
  v.transform(removeSeparators),
  v.regex(new RegExp(`^\\d{${PASSWORD_LENGTH}}$`), `A watch's password has ${PASSWORD_LENGTH} digits`),
);

/** The password is stored, so that it stays the same after a restart of the app and in a later request for `imei`. */
export async function getOrCreateWatchPassword(
  { secureStorage, generateId }: Pick<PlatformServices, 'secureStorage' | 'generateId'>,
  imei: string,
): Promise<string> {
  const storedPassword = await readWatchPassword(secureStorage, imei);
  if (storedPassword !== null) return storedPassword;

  // The last 12 hex digits of a random UUID are 48 bits from the platform's secure generator.
  const randomNumber = Number.parseInt(generateId().slice(-12), 16);
  const password = String(randomNumber % 10 ** PASSWORD_LENGTH).padStart(PASSWORD_LENGTH, '0');
  await writeWatchPassword(secureStorage, imei, password);
  return password;
}
