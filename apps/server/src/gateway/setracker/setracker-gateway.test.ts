import { expect, onTestFinished, test, vi } from 'vitest';
import { holdDeviceLock } from '../../../test/faults/database-faults';
import { startDatabaseProxy } from '../../../test/faults/database-proxy';
import { findFreePort } from '../../../test/find-free-port';
import { bindSetrackerWatch } from '../../../test/setracker-test';
import { createTestDatabase } from '../../../test/test-database';
import { startTestServer } from '../../../test/test-server';
import { SHUTDOWN_TIMEOUT_MS } from './setracker-gateway';

test('the server stops during a database outage while a report is pending', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const proxy = await startDatabaseProxy(database.url);
  const port = await findFreePort();
  const server = await startTestServer({
    database: { url: proxy.url, drop: () => Promise.resolve() },
    environment: { SETRACKER_PORT: String(port) },
  });
  const { watch, deviceId } = await bindSetrackerWatch({ ...server, port });
  const lock = await holdDeviceLock({ ...server, databaseUrl: database.url }, deviceId);
  // A backlog report has no status uplink, whose failure would end the handling of the frame.
  watch.sendPosition({}, 'UD2');
  await lock.waitForBlockedConnections();
  proxy.close();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const handleStop = vi.fn();

  void server.stop().then(handleStop);

  await expect
    .poll(() => {
      vi.advanceTimersByTime(SHUTDOWN_TIMEOUT_MS);
      return handleStop;
    })
    .toHaveBeenCalled();
});
