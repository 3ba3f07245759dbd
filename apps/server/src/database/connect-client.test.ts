import { expect, test } from 'vitest';
import { findFreePort } from '../../test/find-free-port';
import { connectClient } from './connect-client';

test('an unreachable server gives one message that names the host, the port and DATABASE_URL', async () => {
  const port = await findFreePort();

  const connection = connectClient(`postgres://postgres:password@localhost:${port}/family_safety`);

  await expect(connection).rejects.toThrow(new RegExp(`host localhost, port ${port} .*ECONNREFUSED.*DATABASE_URL`));
});
