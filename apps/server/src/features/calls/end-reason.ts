import type { CallEndReason, LeaveReason } from '@family-safety/contract/calls';
import type { CallPeer, CallRow } from './calls.tables';

type CallProgress = Pick<CallRow, 'direction' | 'state' | 'connectedAt' | 'expiresAt'>;

/** The `endReason` of an open call that `peer` leaves. */
export function classifyLeave(call: CallProgress, peer: CallPeer, leaveReason: LeaveReason): CallEndReason {
  if (leaveReason === 'media_failed') return call.connectedAt ? 'connection_lost' : 'connect_failed';
  if (call.state === 'active') return 'hung_up';
  const caller: CallPeer = call.direction === 'to_watch' ? 'phone' : 'watch';
  return peer === caller ? 'canceled' : 'declined';
}

/** The `endReason` of an open call that the scheduler ends. */
export function classifyExpiry({ state, expiresAt }: CallProgress, now: Date): CallEndReason {
  if (expiresAt === null || expiresAt > now) return 'connection_lost';
  return state === 'ringing' ? 'no_answer' : 'connect_failed';
}
