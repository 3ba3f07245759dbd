import type { ServerContext } from '../../server-context';
import { listChildAlerts } from './alert-pushes.queries';
import { buildAlertPushes } from './build-alert-pushes';
import { ALERT_PUSH_JOB, PUSH_JOB, URGENT_PUSH_JOB, type FamilyPush } from './enqueue-push';
import { registerNotificationRoutes } from './notifications.routes';
import { createDeliveries, type AddressedPush } from './push-deliveries.service';
import { createPushDispatcher } from './push-dispatcher';
import { deleteOldDeliveries, processDueReceipts } from './push-results.service';

export async function registerNotifications(context: ServerContext): Promise<void> {
  const { httpServer, database, clock, jobs, scheduler, retention, addShutdownStep } = context;
  const dispatcher = createPushDispatcher(context);

  async function deliverPushes(pushes: AddressedPush[]): Promise<void> {
    await createDeliveries(database, pushes, clock.now());
    await dispatcher.dispatch();
  }

  function deliverFamilyPush({ familyId, exceptUserId, title, body, data }: FamilyPush): Promise<void> {
    return deliverPushes([{ familyId, exceptUserId, content: { kind: data.type, title, body, data } }]);
  }

  registerNotificationRoutes(httpServer, database, dispatcher);
  scheduler.addTask('dispatchDuePushes', () => dispatcher.dispatch());
  scheduler.addTask('processDueReceipts', (now) => processDueReceipts(context, now));
  retention.addTask('deleteOldDeliveries', (now) => deleteOldDeliveries(database, now));
  addShutdownStep(() => dispatcher.stop());
  await jobs.addWorker(URGENT_PUSH_JOB, deliverFamilyPush);
  await jobs.addWorker(PUSH_JOB, deliverFamilyPush);
  await jobs.addWorker(ALERT_PUSH_JOB, async ({ alertIds }) =>
    deliverPushes(buildAlertPushes(await listChildAlerts(database, alertIds))),
  );
}
