import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../test/faults/database-proxy';
import { createTestDatabase } from '../../test/test-database';
import { createLogger } from '../logger';
import { createEventListener } from './event-listener';

test('a failed LISTEN closes its connection', async () => {
  const database = await createTestDatabase('template0');
  onTestFinished(() => database.drop());
  const proxy = await startDatabaseProxy(database.url);
  proxy.replaceText('LISTEN', 'XXXXXX');

  const result = createEventListener(proxy.url, createLogger('silent')).connect();

  await expect(result).rejects.toThrow('syntax error');
  await expect.poll(() => proxy.countConnections()).toBe(0);
});
