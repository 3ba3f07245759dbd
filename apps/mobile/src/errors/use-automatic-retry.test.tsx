import { SECOND_MS } from '@family-safety/contract/time';
import { advanceTime } from '../../test/advance-time';
import { respondWithError, type FakeServer } from '../../test/fake-server';
import { LIST_ROUTE, renderWithSos } from '../../test/sos-scenarios';

/** Fails a refetch and its retries for `durationS`, and returns the delay before each retry. */
async function measureRetryDelaysMs(server: FakeServer, durationS: number) {
  const delaysMs: number[] = [];
  let previousRequestTimeMs: number | undefined;
  server.setResponse(LIST_ROUTE, () => {
    if (previousRequestTimeMs !== undefined) delaysMs.push(Date.now() - previousRequestTimeMs);
    previousRequestTimeMs = Date.now();
    return respondWithError('internal_error')();
  });
  await server.emitEvent({ type: 'authenticated' });
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) await advanceTime(SECOND_MS);
  return delaysMs;
}

test('from the third retry, the delay varies between 4 and 8 seconds', async () => {
  const { server } = await renderWithSos([]);

  const delaysMs = (await measureRetryDelaysMs(server, 40)).slice(2);

  expect(Math.min(...delaysMs)).toBeGreaterThanOrEqual(4 * SECOND_MS);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(8 * SECOND_MS);
  expect(new Set(delaysMs).size).toBeGreaterThan(1);
});

test('a success resets the delay to 2 seconds', async () => {
  const { server } = await renderWithSos([]);
  await measureRetryDelaysMs(server, 15);
  server.setResponse(LIST_ROUTE, { items: [] });
  await advanceTime(8 * SECOND_MS);

  expect(await measureRetryDelaysMs(server, 3)).toEqual([2 * SECOND_MS]);
});
