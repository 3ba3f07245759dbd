import { CALL_RECONNECT_TIMEOUT_MS, type CallFrame } from '@family-safety/contract/calls';
import { addMilliseconds } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents, type ServerEvent } from '../../realtime/events';
import type { SessionClaims } from '../auth/session-token';
import type { BoundWatch } from '../devices/watch-identity';
import { lockSessionCall, lockWatchCall, requireFamilyCall } from './call-access';
import { upsertSignal } from './call-signals.queries';
import { updateCallRow } from './calls.queries';
import type { CallPeer, CallRow } from './calls.tables';

const HEARTBEAT_DEADLINE_COLUMNS = { phone: 'phoneExpiresAt', watch: 'watchExpiresAt' } as const;

/** Stores a signal, or applies a heartbeat to the call's deadlines. */
async function recordFrame(
  transaction: Transaction,
  call: CallRow,
  { sender, frame, now }: { sender: CallPeer; frame: CallFrame; now: Date },
): Promise<void> {
  if (call.endedAt) throw new AppError('not_found', `Call has ended: callId=${call.id}`);
  if (frame.type === 'call_signal') {
    if (call.state !== 'active') throw new AppError('forbidden', `Call has not been answered: callId=${call.id}`);
    await upsertSignal(transaction, sender, frame);
    return;
  }
  const isFirstConnection = frame.isConnected && call.state === 'active' && !call.connectedAt;
  await updateCallRow(transaction, call.id, {
    [HEARTBEAT_DEADLINE_COLUMNS[sender]]: addMilliseconds(now, CALL_RECONNECT_TIMEOUT_MS),
    ...(isFirstConnection && { connectedAt: now, expiresAt: null }),
  });
}

export function relayPhoneFrame(
  database: Database,
  session: SessionClaims,
  frame: CallFrame,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { device, call } = await lockSessionCall(transaction, { ...session, callId: frame.callId });
    await recordFrame(transaction, call, { sender: 'phone', frame, now });
    if (call.state !== 'active') return;

    const event: ServerEvent =
      frame.type === 'call_signal'
        ? { type: 'downlink_pending', imei: device.imei, sourceName: 'calls' }
        : { type: 'watch_event', imei: device.imei, deviceId: device.id, event: frame };
    publishEvents(transaction, [event]);
  });
}

/** Copies only the fields of `CallFrame`, because an uplink also has `id` and `imei`. */
function buildPhoneEvent(session: SessionClaims, frame: CallFrame): ServerEvent {
  const { callId } = frame;
  if (frame.type === 'call_signal') return { type: 'call_signal_stored', ...session, callId, sequence: frame.sequence };
  const { type, receivedSequence, isConnected } = frame;
  return { type: 'session_event', ...session, event: { type, callId, receivedSequence, isConnected } };
}

export function relayWatchFrame(database: Database, watch: BoundWatch, frame: CallFrame, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { call } = await lockWatchCall(transaction, watch, frame.callId);
    await recordFrame(transaction, call, { sender: 'watch', frame, now });
    const { userId, sessionId } = call;
    if (call.state !== 'active' || userId === null || sessionId === null) return;

    await requireFamilyCall(transaction, { userId, sessionId, callId: call.id });
    publishEvents(transaction, [buildPhoneEvent({ userId, sessionId }, frame)]);
  });
}
