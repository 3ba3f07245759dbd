import { SECOND_MS } from '@family-safety/contract/time';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ApiClient } from '../api-client';
import { findFreePort } from '../find-free-port';
import { startTestServer, type TestServer } from '../test-server';
import { createUser } from '../test-user';

let server: TestServer;
let metricsPort: number;

beforeAll(async () => {
  metricsPort = await findFreePort();
  server = await startTestServer({ environment: { METRICS_PORT: String(metricsPort) } });
});
afterAll(() => server.stop());

/** Terminates the `LISTEN` connection, and waits until the server has reacted by closing its sockets. */
async function cutEventConnection(): Promise<void> {
  const socket = await (await createUser(server, 'Linh')).openSocket();
  await server.database.$client.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
  );
  await socket.closed;
}

function restoreEventConnection(): Promise<void> {
  return server.clock.advance(SECOND_MS);
}

function requestHealthCheck(path: string) {
  return new ApiClient(server.url).request('GET', path);
}

async function listMetricLines(): Promise<string[]> {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  return (await response.text()).split('\n');
}

describe('while the LISTEN connection is lost', () => {
  beforeEach(cutEventConnection);
  afterEach(restoreEventConnection);

  test('/liveness answers 200', async () => {
    expect(await requestHealthCheck('/liveness')).toMatchObject({ status: 200, body: { isAlive: true } });
  });

  test('/readiness answers 503', async () => {
    expect(await requestHealthCheck('/readiness')).toMatchObject({ status: 503, body: { isReady: false } });
  });

  test('family_safety_ready is 0', async () => {
    expect(await listMetricLines()).toContain('family_safety_ready 0');
  });
});

describe('after the LISTEN connection is restored', () => {
  beforeEach(async () => {
    await cutEventConnection();
    await restoreEventConnection();
  });

  test('/readiness answers 200', async () => {
    expect(await requestHealthCheck('/readiness')).toMatchObject({ status: 200, body: { isReady: true } });
  });

  test('family_safety_ready is 1', async () => {
    expect(await listMetricLines()).toContain('family_safety_ready 1');
  });
});
