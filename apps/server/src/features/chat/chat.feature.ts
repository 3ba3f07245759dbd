import type { ServerContext } from '../../server-context';
import { registerChatRoutes } from './chat.routes';
import { listDevicesWithUndeliveredMessages } from './messages.queries';
import { registerWatchChatRoutes } from './watch-chat.routes';
import { receiveWatchText, recordReceipt, takeUndeliveredMessages } from './watch-chat.service';

export function registerChat({ httpServer, database, fileStorage, jobs, uplinks, downlinks }: ServerContext): void {
  const dependencies = { database, fileStorage, jobs };
  registerChatRoutes(httpServer, dependencies);
  registerWatchChatRoutes(httpServer, dependencies);
  downlinks.addSource({
    name: 'chat',
    takeDownlinks: (watch) => takeUndeliveredMessages(database, watch),
    listPendingDevices: (deviceIds) => listDevicesWithUndeliveredMessages(database, deviceIds),
  });
  uplinks.addHandler('chat', (watch, { id, body }, now) =>
    receiveWatchText(dependencies, { watch, uplinkId: id, now }, body),
  );
  uplinks.addHandler('chat_receipt', (watch, receipt) => recordReceipt(database, watch, receipt));
}
