import { setImmediate } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../logger';
import { runJobWorker } from './job-worker';

/** The worker's queue is empty. Its first fetch is still pending when this returns. */
function startWorker() {
  const fetchJobs = vi.fn(() => Promise.resolve([]));
  const onUrgentJob = vi.fn<(wake: () => void) => void>();
  const shutdown = new AbortController();
  const boss = { fetch: fetchJobs } as unknown as PgBoss;
  const worker = { boss, logger: createLogger('silent'), jobName: 'job', handleJob: vi.fn(), onUrgentJob };
  void runJobWorker(worker, shutdown.signal);
  onTestFinished(() => shutdown.abort());
  return { fetchJobs, wakeWorker: onUrgentJob.mock.calls[0][0] };
}

test('an urgent job ends the poll delay', async () => {
  const { fetchJobs, wakeWorker } = startWorker();
  await setImmediate();

  wakeWorker();
  await setImmediate();

  expect(fetchJobs).toHaveBeenCalledTimes(2);
});

test('an urgent job that is enqueued during a fetch causes another fetch', async () => {
  const { fetchJobs, wakeWorker } = startWorker();

  wakeWorker();
  await setImmediate();

  expect(fetchJobs).toHaveBeenCalledTimes(2);
});
