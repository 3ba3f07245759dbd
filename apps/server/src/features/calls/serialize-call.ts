import type { Call } from '@family-safety/contract/calls';
import type { CallRow } from './calls.tables';

export function serializeCall(call: CallRow): Call {
  const { id, deviceId, direction, kind, state, endReason, userId } = call;
  return {
    id,
    deviceId,
    direction,
    callerId: direction === 'to_watch' ? userId : null,
    answeredBy: direction === 'from_watch' ? userId : null,
    kind,
    state,
    startedAt: call.startedAt.toISOString(),
    connectedAt: call.connectedAt?.toISOString() ?? null,
    endedAt: call.endedAt?.toISOString() ?? null,
    endReason,
  };
}
