import { createBatchQueue } from '../../batch-queue';
import type { ServerContext } from '../../server-context';
import { listChildAlerts } from './alert-pushes.queries';
import { buildAlertPushes } from './build-alert-pushes';
import { ALERT_PUSH_JOB, PUSH_JOB, URGENT_PUSH_JOB, type FamilyPush } from './enqueue-push';
import { registerNotificationRoutes } from './notifications.routes';
import { createDeliveries, type AddressedPush } from './push-deliveries.service';
import { createPushDispatcher } from './push-dispatcher';
import { deleteOldDeliveries, processDueReceipts } from './push-results.service';

const MAX_JOBS_PER_BATCH = 10;

function addressFamilyPush({ familyId, exceptUserId, title, body, data, sequence }: FamilyPush): AddressedPush {
  return { familyId, exceptUserId, sequence, content: { kind: data.type, title, body, data } };
}

export async function registerNotifications(context: ServerContext): Promise<void> {
  const { httpServer, database, clock, jobs, scheduler, retention, addShutdownStep } = context;
  const urgentDispatcher = createPushDispatcher(context, { isUrgent: true });
  const routineDispatcher = createPushDispatcher(context, { isUrgent: false });

  async function deliverUrgentPush(push: FamilyPush): Promise<void> {
    await createDeliveries(database, [addressFamilyPush(push)], clock.now());
    await urgentDispatcher.dispatch();
  }

  async function deliverRoutinePushes(pushes: AddressedPush[]): Promise<void> {
    await createDeliveries(database, pushes, clock.now());
    await routineDispatcher.dispatch();
  }

  // The jobs of one poll share their queries. Run separately, they would occupy the whole pool and delay new alerts.
  const pushQueue = createBatchQueue(MAX_JOBS_PER_BATCH, deliverRoutinePushes);
  const alertQueue = createBatchQueue<string[]>(MAX_JOBS_PER_BATCH, async (alertIdLists) =>
    deliverRoutinePushes(buildAlertPushes(await listChildAlerts(database, alertIdLists.flat()))),
  );

  registerNotificationRoutes(httpServer, database, urgentDispatcher);
  scheduler.addTask('dispatchUrgentPushes', () => urgentDispatcher.dispatch());
  scheduler.addTask('dispatchRoutinePushes', () => routineDispatcher.dispatch());
  scheduler.addTask('processDueReceipts', (now) => processDueReceipts(context, now));
  retention.addTask('deleteOldDeliveries', (now) => deleteOldDeliveries(database, now));
  addShutdownStep(async () => {
    await Promise.all([urgentDispatcher.stop(), routineDispatcher.stop()]);
  });
  await jobs.addWorker(URGENT_PUSH_JOB, deliverUrgentPush);
  await jobs.addWorker(PUSH_JOB, (push) => pushQueue.enqueue(addressFamilyPush(push)));
  await jobs.addWorker(ALERT_PUSH_JOB, ({ alertIds }) => alertQueue.enqueue(alertIds));
}
