import { randomUUID } from 'node:crypto';
import type { Call, CallKind, JoinedCall } from '@family-safety/contract/calls';
import type { FamilyWithWatch } from './scenarios';

export function callWatch({ admin, devicePath }: FamilyWithWatch, kind: CallKind = 'voice'): Promise<JoinedCall> {
  return admin.post<JoinedCall>(`${devicePath}/calls`, { kind });
}

/** Returns the id of the ringing call. */
export async function callFamily({ watch }: FamilyWithWatch, kind: CallKind = 'voice'): Promise<string> {
  const callId = randomUUID();
  await watch.client.send({ type: 'call_start', callId, kind });
  return callId;
}

/** The admin calls and the watch answers. Returns the call's id. */
export async function startActiveCall(family: FamilyWithWatch): Promise<string> {
  const { id: callId } = await callWatch(family);
  await family.watch.client.send({ type: 'call_answer', callId });
  return callId;
}

export function buildHeartbeat(callId: string) {
  return { type: 'call_heartbeat', callId, receivedSequence: 0, isConnected: true } as const;
}

/** Starts an active call whose media the watch reports as connected. Returns the call's id. */
export async function startConnectedCall(family: FamilyWithWatch): Promise<string> {
  const callId = await startActiveCall(family);
  await family.watch.client.send(buildHeartbeat(callId));
  return callId;
}

export function getCall({ admin }: Pick<FamilyWithWatch, 'admin'>, callId: string): Promise<Call> {
  return admin.get<Call>(`/v1/calls/${callId}`);
}
