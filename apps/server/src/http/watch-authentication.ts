import { WatchCredentialsSchema } from '@family-safety/contract/watch-protocol';
import * as v from 'valibot';
import { AppError } from '../app-error';
import { findWatchBinding } from '../authorization/authorization.queries';
import type { Database } from '../database/database';
import type { WatchBinding } from '../features/devices/watch-identity';

export async function authenticateWatch(database: Database, authorizationHeader = ''): Promise<WatchBinding> {
  const encodedCredentials = /^Basic (\S+)$/i.exec(authorizationHeader)?.[1] ?? '';
  const [imei, secret] = Buffer.from(encodedCredentials, 'base64').toString().split(':');
  const credentials = v.safeParse(WatchCredentialsSchema, { imei, secret });
  const binding = credentials.success && (await findWatchBinding(database, credentials.output));
  if (!binding) {
    throw new AppError(
      'unauthenticated',
      'Invalid header: expected "Authorization: Basic" with the imei and secret of a bound watch',
    );
  }
  return binding;
}
