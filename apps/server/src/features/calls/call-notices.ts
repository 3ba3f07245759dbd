import type { IceServer } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import type { Transaction } from '../../database/database';
import { publishEvents, publishFamilyEvent } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { getUser } from '../account/account.queries';
import { appendThreadLine } from '../chat/thread-lines';
import { enqueuePush } from '../notifications/enqueue-push';
import type { LockedCall } from './call-access';
import { serializeCall } from './serialize-call';

/** `iceServers` is for an active call. */
export async function publishCallToWatch(
  transaction: Transaction,
  { device, call }: LockedCall,
  iceServers: IceServer[],
): Promise<void> {
  const { id: callId, direction, kind, state, endReason, userId } = call;
  const memberName = userId === null ? null : (await getUser(transaction, userId)).displayName;
  publishEvents(transaction, [
    {
      type: 'watch_event',
      imei: device.imei,
      deviceId: device.id,
      event: { type: 'call_updated', callId, direction, kind, state, endReason, memberName, iceServers },
    },
  ]);
}

/** Sends the call's new state to the watch and to the family's phones. Only the watch receives `iceServers`. */
export async function publishCallUpdate(
  transaction: Transaction,
  { device, call }: LockedCall,
  iceServers: IceServer[] = [],
): Promise<void> {
  await publishCallToWatch(transaction, { device, call }, iceServers);
  publishFamilyEvent(transaction, device.familyId, { type: 'call_updated', call: serializeCall(call) });
}

export function enqueueCallPush(
  transaction: Transaction,
  jobs: JobQueue,
  { device, call }: LockedCall,
  type: 'call' | 'missed_call',
): Promise<void> {
  const text = {
    call: { title: `${device.childName} is calling`, body: `Tap to answer the ${call.kind} call.` },
    missed_call: { title: `Missed call from ${device.childName}`, body: 'Tap to call back.' },
  }[type];
  const data = { type, deviceId: device.id, callId: call.id };
  return enqueuePush(transaction, jobs, { familyId: device.familyId, ...text, data });
}

/** Adds the call to the chat thread, and notifies the family if the child reached nobody. */
export async function recordFinishedCall(
  transaction: Transaction,
  jobs: JobQueue,
  { device, call }: LockedCall,
  now: Date,
): Promise<void> {
  const { callerId } = serializeCall(call);
  const durationS = call.connectedAt && Math.round((now.getTime() - call.connectedAt.getTime()) / SECOND_MS);
  await appendThreadLine(
    transaction,
    { deviceId: device.id, userId: callerId, now },
    { type: 'call', kind: call.kind, durationS },
  );
  if (call.direction === 'from_watch' && call.state === 'missed' && call.endReason !== 'declined')
    await enqueueCallPush(transaction, jobs, { device, call }, 'missed_call');
}
