import * as v from 'valibot';
import { createIntegerSchema, IdSchema, InstantSchema } from './primitives';
import { SECOND_MS } from './time';
import { BaseUplinkSchema } from './watch-frame';

/** The time for the callee to answer, and then again for the media to connect. */
export const CALL_TIMEOUT_MS = 45 * SECOND_MS;

/** Each peer sends `call_heartbeat` at this interval, from placing or answering a call until it ends. */
export const CALL_HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;

/** A call ends after this time without a heartbeat from one of its peers, or without media. */
export const CALL_RECONNECT_TIMEOUT_MS = 30 * SECOND_MS;

const MAX_SIGNALS_PER_PEER = 1000;
const MAX_SDP_LENGTH = 32_000;
const MAX_CANDIDATE_LENGTH = 1000;

const CallKindSchema = v.picklist(['voice', 'video']);
export type CallKind = v.InferOutput<typeof CallKindSchema>;

/** `active` starts with the answer. A call whose media never connected finishes as `missed`, any other as `ended`. */
const CallStateSchema = v.picklist(['ringing', 'active', 'ended', 'missed']);
export type CallState = v.InferOutput<typeof CallStateSchema>;

const CallEndReasonSchema = v.picklist([
  'hung_up',
  'canceled',
  'declined',
  'no_answer',
  'connect_failed',
  'connection_lost',
]);
export type CallEndReason = v.InferOutput<typeof CallEndReasonSchema>;

export const CallSchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  direction: v.picklist(['to_watch', 'from_watch']),
  /** Null for a call from the watch, or if the caller's account has been deleted. */
  callerId: v.nullable(IdSchema),
  /** The member who answered a call from the watch. */
  answeredBy: v.nullable(IdSchema),
  kind: CallKindSchema,
  state: CallStateSchema,
  startedAt: InstantSchema,
  /** The time at which the media first connected. */
  connectedAt: v.nullable(InstantSchema),
  endedAt: v.nullable(InstantSchema),
  endReason: v.nullable(CallEndReasonSchema),
});
export type Call = v.InferOutput<typeof CallSchema>;

const IceServerSchema = v.object({ urls: v.array(v.string()), username: v.string(), credential: v.string() });
export type IceServer = v.InferOutput<typeof IceServerSchema>;

/** A call as returned to the session that has placed or answered it. */
export const JoinedCallSchema = v.object({ ...CallSchema.entries, iceServers: v.array(IceServerSchema) });
export type JoinedCall = v.InferOutput<typeof JoinedCallSchema>;

export const CallInputSchema = v.strictObject({ kind: CallKindSchema });

export const CallParamsSchema = v.object({ callId: IdSchema });

/** Why a peer leaves. The server derives the call's `endReason` from this and the call's state. */
const LeaveReasonSchema = v.picklist(['hung_up', 'media_failed']);
export type LeaveReason = v.InferOutput<typeof LeaveReasonSchema>;

export const CallEndInputSchema = v.strictObject({ reason: LeaveReasonSchema });

/** Printable ASCII and line breaks. */
function createSdpTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength), v.regex(/^[ -~\r\n]*$/, 'Expected printable ASCII characters'));
}

const CallSignalSchema = v.variant('type', [
  v.object({ type: v.literal('offer'), sdp: createSdpTextSchema(MAX_SDP_LENGTH) }),
  v.object({ type: v.literal('answer'), sdp: createSdpTextSchema(MAX_SDP_LENGTH) }),
  v.object({
    type: v.literal('candidate'),
    candidate: createSdpTextSchema(MAX_CANDIDATE_LENGTH),
    sdpMLineIndex: createIntegerSchema(0, 1),
  }),
  v.object({ type: v.literal('camera'), isOn: v.boolean() }),
]);
export type CallSignal = v.InferOutput<typeof CallSignalSchema>;

/** The same in both directions. Each peer numbers its signals from 1, so that a repeated signal can be ignored. */
const CallSignalFrameSchema = v.object({
  type: v.literal('call_signal'),
  callId: IdSchema,
  sequence: createIntegerSchema(1, MAX_SIGNALS_PER_PEER),
  signal: CallSignalSchema,
});
export type CallSignalFrame = v.InferOutput<typeof CallSignalFrameSchema>;

/** The server relays it to the other peer, which sends its signals after `receivedSequence` again. */
const CallHeartbeatFrameSchema = v.object({
  type: v.literal('call_heartbeat'),
  callId: IdSchema,
  receivedSequence: createIntegerSchema(0, MAX_SIGNALS_PER_PEER),
  isConnected: v.boolean(),
});

/** A frame from one peer of a call to the other. */
export type CallFrame = CallSignalFrame | v.InferOutput<typeof CallHeartbeatFrameSchema>;

export const CALL_APP_REQUESTS = [CallSignalFrameSchema, CallHeartbeatFrameSchema] as const;

export const CALL_APP_EVENTS = [
  v.object({ type: v.literal('call_updated'), call: CallSchema }),
  /** Sent to every phone of a member who has declined on one of them. */
  v.object({ type: v.literal('call_declined'), callId: IdSchema }),
  /** The answer to a `CallFrame` that was not relayed. `error` is an error code. */
  v.object({ type: v.literal('call_frame_refused'), callId: IdSchema, error: v.string() }),
  CallSignalFrameSchema,
  CallHeartbeatFrameSchema,
] as const;

export const CALL_UPLINKS = [
  /** The watch generates `callId`, so that a resent frame starts no second call. */
  v.object({ ...BaseUplinkSchema.entries, type: v.literal('call_start'), callId: IdSchema, kind: CallKindSchema }),
  v.object({ ...BaseUplinkSchema.entries, type: v.literal('call_answer'), callId: IdSchema }),
  v.object({ ...BaseUplinkSchema.entries, type: v.literal('call_end'), callId: IdSchema, reason: LeaveReasonSchema }),
  v.object({ ...BaseUplinkSchema.entries, ...CallSignalFrameSchema.entries }),
  v.object({ ...BaseUplinkSchema.entries, ...CallHeartbeatFrameSchema.entries }),
] as const;

export const CALL_WATCH_EVENTS = [
  v.object({
    type: v.literal('call_updated'),
    callId: IdSchema,
    direction: CallSchema.entries.direction,
    kind: CallKindSchema,
    state: CallStateSchema,
    endReason: CallSchema.entries.endReason,
    /** The display name of the member who has placed or answered the call. */
    memberName: v.nullable(v.string()),
    iceServers: v.array(IceServerSchema),
  }),
  CallSignalFrameSchema,
  CallHeartbeatFrameSchema,
] as const;
