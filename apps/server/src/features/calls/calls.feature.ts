import type { ServerContext } from '../../server-context';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { expireCalls } from './call-lifecycle.service';
import { relayWatchFrame } from './call-relay.service';
import { findWatchSignal } from './call-signals.queries';
import { deleteCallsEndedBefore, listDevicesWithOpenCall } from './calls.queries';
import { registerCallRoutes } from './calls.routes';
import { answerWatchCall, leaveWatchCall, placeWatchCall, takeCallDownlinks } from './watch-calls.service';

export function registerCalls(context: ServerContext): void {
  const { httpServer, database, jobs, config, uplinks, downlinks, events, appConnections, scheduler, retention } =
    context;
  const dependencies = { database, jobs, config };
  registerCallRoutes(httpServer, dependencies);

  uplinks.addHandler('call_start', (watch, uplink, now) => placeWatchCall(dependencies, watch, uplink, now));
  uplinks.addHandler('call_answer', (watch, uplink, now) => answerWatchCall(dependencies, watch, uplink, now));
  uplinks.addHandler('call_end', (watch, uplink, now) => leaveWatchCall(dependencies, watch, uplink, now));
  uplinks.addHandler('call_signal', (watch, frame, now) => relayWatchFrame(database, watch, frame, now));
  uplinks.addHandler('call_heartbeat', (watch, frame, now) => relayWatchFrame(database, watch, frame, now));
  downlinks.addSource({
    name: 'calls',
    takeDownlinks: (watch, now) => takeCallDownlinks(dependencies, watch, now),
    listPendingDevices: (deviceIds) => listDevicesWithOpenCall(database, deviceIds),
  });
  events.subscribe('call_signal_stored', ({ userId, sessionId, callId, sequence }) =>
    appConnections.sendToSession({ userId, sessionId }, () => findWatchSignal(database, callId, sequence)),
  );

  scheduler.addTask('expireCalls', (now) => expireCalls(dependencies, now));
  retention.addTask('deleteOldCalls', (now) => deleteCallsEndedBefore(database, calculateRetentionCutoff(now)));
}
