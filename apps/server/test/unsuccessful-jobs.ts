import PgBoss from 'pg-boss';
import { PUSH_JOB } from '../src/features/notifications/enqueue-push';
import type { TestServer } from './test-server';

/** Stores a job in `pgboss.job` and one in `pgboss.archive`. Only a job that has not succeeded is stored. */
export async function storeUnsuccessfulJobs({ database }: TestServer, data: object): Promise<void> {
  const boss = new PgBoss({ db: { executeSql: (text, values) => database.$client.query(text, values) } });
  const archivedJobId = await boss.sendAfter(PUSH_JOB.name, data, {}, '1 day');
  // pg-boss archives by PostgreSQL's clock, so the job is backdated.
  await database.$client.query(
    "UPDATE pgboss.job SET state = 'failed', completed_on = now() - interval '1 day' WHERE id = $1",
    [archivedJobId],
  );
  await boss.archive();
  await boss.sendAfter(PUSH_JOB.name, data, {}, '1 day');
}
