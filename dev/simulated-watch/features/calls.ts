import { CallSession } from '@family-safety/call-client/call-session';
import type { RtcPlatform } from '@family-safety/call-client/rtc-platform';
import type { CallEndReason, CallKind, LeaveReason } from '@family-safety/contract/calls';
import type { Uplink, WatchEvent } from '@family-safety/contract/watch-protocol';
import { createStore } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

export interface WatchCall {
  id: string;
  kind: CallKind;
  /** Null until a member has answered a call from the watch. */
  memberName: string | null;
  isAwaitingAnswer: boolean;
  session: CallSession;
}

export type WatchCallEnding = CallEndReason | 'busy' | 'microphone_unavailable';

interface CallsState {
  call: WatchCall | null;
  /** How the last call ended, until the wearer dismisses it. */
  ending: WatchCallEnding | null;
}

/** The watch's calls. Without `enableMedia`, as in Node, the watch does not ring and its callers get no answer. */
export class Calls {
  /** Not a feature store, because a session is not JSON and cannot move between Node and the browser. */
  readonly store = createStore<CallsState>(() => ({ call: null, ending: null }));
  private rtc: RtcPlatform | null = null;
  private readonly finishedCallIds = new Set<string>();

  constructor(private readonly core: WatchCore) {
    core.onEvent('call_updated', (update) => this.handleUpdate(update));
    for (const type of ['call_signal', 'call_heartbeat'] as const) {
      core.onEvent(type, (frame) => this.findCall(frame.callId)?.session.receiveFrame(frame));
    }
    core.onEvent('authenticated', () => this.handleReconnection());
    core.store.subscribe(({ isRunning, isBound }) => {
      const { call } = this.store.getState();
      if (call && (!isRunning || !isBound)) this.finish(call.id, null);
    });
  }

  enableMedia(rtc: RtcPlatform): void {
    this.rtc = rtc;
  }

  async callFamily(kind: CallKind): Promise<void> {
    if (!this.rtc || this.store.getState().call) return;
    const call = this.open(this.rtc, { id: crypto.randomUUID(), kind, memberName: null, isAwaitingAnswer: false });
    await this.join(call, { type: 'call_start', callId: call.id, kind });
  }

  async answer(): Promise<void> {
    const { call } = this.store.getState();
    if (!call?.isAwaitingAnswer) return;
    this.store.setState({ call: { ...call, isAwaitingAnswer: false } });
    await this.join(call, { type: 'call_answer', callId: call.id });
  }

  /** Cancels, declines or ends the current call. */
  hangUp(): void {
    const { call } = this.store.getState();
    if (call) this.leave(call.id, 'hung_up', null);
  }

  dismissEnding(): void {
    this.store.setState({ ending: null });
  }

  private findCall(callId: string): WatchCall | null {
    const { call } = this.store.getState();
    return call?.id === callId ? call : null;
  }

  private open(rtc: RtcPlatform, fields: Omit<WatchCall, 'session'>): WatchCall {
    const session = new CallSession({
      rtc,
      isOfferer: false,
      sendFrame: (frame) => {
        if (this.core.client.isConnected) void this.send(fields.id, frame);
      },
      onFailure: (failure) => {
        if (failure === 'no_answer') this.finish(fields.id, failure);
        else this.leave(fields.id, 'media_failed', failure);
      },
    });
    session.startRinging();
    const call = { ...fields, session };
    this.store.setState({ call, ending: null });
    return call;
  }

  private async join({ id, kind, session }: WatchCall, uplink: Uplink): Promise<void> {
    await session.media.openMicrophone().catch(() => this.leave(id, 'media_failed', 'microphone_unavailable'));
    // Without a camera, the call continues with voice.
    if (kind === 'video') await session.media.setCamera('user').catch(() => undefined);
    // A queued `call_start` would ring the family whenever the signal returns.
    if (!this.core.client.isConnected) this.finish(id, 'connect_failed');
    if (session.isClosed()) return;
    session.join(id);
    await this.send(id, uplink);
  }

  private async send(callId: string, uplink: Uplink): Promise<void> {
    const { ok, error } = await this.core.client.send(uplink);
    if (!ok) this.finish(callId, error === 'call_busy' ? 'busy' : 'hung_up');
  }

  private handleUpdate(update: Extract<WatchEvent, { type: 'call_updated' }>): void {
    const { callId, kind, state, memberName, endReason } = update;
    const call = this.findCall(callId);
    if (endReason) {
      this.finish(callId, endReason);
    } else if (call && state === 'active') {
      this.store.setState({ call: { ...call, memberName } });
      if (!call.isAwaitingAnswer) call.session.connect(callId, update.iceServers);
    } else if (!call && state === 'ringing' && update.direction === 'to_watch') {
      if (!this.rtc || this.finishedCallIds.has(callId)) return;
      // The server allows one call per watch, so a call that the watch is just placing will be refused.
      this.store.getState().call?.session.close();
      this.open(this.rtc, { id: callId, kind, memberName, isAwaitingAnswer: true });
    }
  }

  private handleReconnection(): void {
    const { call } = this.store.getState();
    if (call?.isAwaitingAnswer) {
      // The server repeats a call that is still ringing.
      call.session.close();
      this.store.setState({ call: null });
    } else {
      call?.session.sendHeartbeat();
    }
  }

  private leave(callId: string, reason: LeaveReason, ending: WatchCallEnding | null): void {
    this.finish(callId, ending);
    void this.core.client.send({ type: 'call_end', callId, reason });
  }

  private finish(callId: string, ending: WatchCallEnding | null): void {
    const call = this.findCall(callId);
    if (!call) return;
    this.finishedCallIds.add(callId);
    call.session.close();
    this.store.setState({ call: null, ending });
  }
}

export function attachCalls(core: WatchCore): Calls {
  return new Calls(core);
}
