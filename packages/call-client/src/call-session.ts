import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_RECONNECT_TIMEOUT_MS,
  CALL_TIMEOUT_MS,
  type CallEndReason,
  type CallFrame,
  type IceServer,
} from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import { createStore } from 'zustand/vanilla';
import { LocalMedia } from './local-media';
import { Negotiation } from './negotiation';
import type { ConnectionState, MediaTrack, RtcPlatform } from './rtc-platform';
import { SignalChannel } from './signal-channel';

/** An ICE restart without a network gathers no candidates, so it is repeated. */
export const ICE_RESTART_INTERVAL_MS = 8 * SECOND_MS;

type CallPhase = 'starting' | 'ringing' | 'connecting' | 'connected' | 'reconnecting' | 'closed';

export type CallFailure = Extract<CallEndReason, 'no_answer' | 'connect_failed' | 'connection_lost'>;

/** The server has deadlines too. These end the call when the server cannot be reached. */
const PHASE_TIMEOUTS: Partial<Record<CallPhase, { timeoutMs: number; failure: CallFailure }>> = {
  ringing: { timeoutMs: CALL_TIMEOUT_MS, failure: 'no_answer' },
  connecting: { timeoutMs: CALL_TIMEOUT_MS, failure: 'connect_failed' },
  reconnecting: { timeoutMs: CALL_RECONNECT_TIMEOUT_MS, failure: 'connection_lost' },
};

export interface CallSessionState {
  phase: CallPhase;
  /** When the media first connected, in Unix milliseconds. */
  connectedAtMs: number | null;
  remoteVideoTrack: MediaTrack | null;
  isRemoteCameraOn: boolean;
}

interface CallSessionOptions {
  rtc: RtcPlatform;
  /** True on the phone, false on the watch. */
  isOfferer: boolean;
  /** May drop `frame` while the socket is closed. */
  sendFrame: (frame: CallFrame) => void;
  /** Called after the session has closed itself. */
  onFailure: (failure: CallFailure) => void;
}

/** One peer's side of one call: its media, negotiation, heartbeats and timeouts. */
export class CallSession {
  readonly store = createStore<CallSessionState>(() => ({
    phase: 'starting',
    connectedAtMs: null,
    remoteVideoTrack: null,
    isRemoteCameraOn: false,
  }));
  readonly media: LocalMedia;
  private channel: SignalChannel | null = null;
  private negotiation: Negotiation | null = null;
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private peerSilenceTimer: ReturnType<typeof setTimeout> | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private iceRestartTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: CallSessionOptions) {
    this.media = new LocalMedia(options.rtc);
  }

  isClosed(): boolean {
    return this.store.getState().phase === 'closed';
  }

  startRinging(): void {
    if (this.store.getState().phase === 'starting') this.setPhase('ringing');
  }

  /** Starts the heartbeats of the peer that has placed the call. */
  join(callId: string): void {
    if (!this.isClosed()) this.openChannel(callId);
  }

  /** Starts the negotiation of an answered call. A repeated call does nothing. */
  connect(callId: string, iceServers: IceServer[]): void {
    if (this.negotiation || this.isClosed()) return;
    const channel = this.openChannel(callId);
    const negotiation = new Negotiation(this.options.rtc.createPeerConnection(iceServers), {
      isOfferer: this.options.isOfferer,
      getLocalTracks: () => this.media.listTracks(),
      sendSignal: (signal) => channel.sendSignal(signal),
      onConnectionStateChange: (state) => this.handleConnectionState(state),
      onRemoteVideoTrack: (remoteVideoTrack) => this.store.setState({ remoteVideoTrack }),
      onError: () => this.failConnection(),
    });
    this.negotiation = negotiation;
    this.setPhase('connecting');
    this.sendHeartbeat();
    negotiation.start();

    if (this.media.store.getState().cameraFacing) channel.sendSignal({ type: 'camera', isOn: true });
    this.media.store.subscribe((media, previousMedia) => {
      if (this.isClosed()) return;
      negotiation.updateLocalTracks();
      if (media.cameraFacing !== previousMedia.cameraFacing)
        channel.sendSignal({ type: 'camera', isOn: media.cameraFacing !== null });
    });
  }

  /** A signal that arrives before `connect` is ignored. The peer resends it after the heartbeat that `connect` sends. */
  receiveFrame(frame: CallFrame): void {
    if (!this.channel || !this.negotiation) return;
    clearTimeout(this.peerSilenceTimer);
    this.peerSilenceTimer = setTimeout(() => this.failConnection(), CALL_RECONNECT_TIMEOUT_MS);

    const signal = this.channel.receiveFrame(frame);
    if (signal?.type === 'camera') this.store.setState({ isRemoteCameraOn: signal.isOn });
    else if (signal) this.negotiation.receiveSignal(signal);
  }

  /** Also call it when the socket has reconnected, so that the peer resends the lost signals at once. */
  sendHeartbeat(): void {
    this.channel?.sendHeartbeat(this.store.getState().phase === 'connected');
  }

  close(): void {
    this.setPhase('closed');
    clearTimeout(this.peerSilenceTimer);
    clearInterval(this.heartbeatTimer);
    this.negotiation?.close();
    this.negotiation = null;
    this.channel = null;
    this.media.close();
  }

  private openChannel(callId: string): SignalChannel {
    this.heartbeatTimer ??= setInterval(() => this.sendHeartbeat(), CALL_HEARTBEAT_INTERVAL_MS);
    this.channel ??= new SignalChannel(callId, this.options.sendFrame);
    return this.channel;
  }

  private handleConnectionState(state: ConnectionState): void {
    const { phase, connectedAtMs } = this.store.getState();
    if (state === 'connected') {
      this.store.setState({ connectedAtMs: connectedAtMs ?? Date.now() });
      this.setPhase('connected');
      this.sendHeartbeat();
    } else if (phase === 'connected' && (state === 'disconnected' || state === 'failed')) {
      this.setPhase('reconnecting');
      this.negotiation?.restartIce();
      this.iceRestartTimer = setInterval(() => this.negotiation?.restartIce(), ICE_RESTART_INTERVAL_MS);
    } else if (phase === 'connecting' && state === 'failed') {
      this.negotiation?.restartIce();
    }
  }

  private setPhase(phase: CallPhase): void {
    clearTimeout(this.phaseTimer);
    clearInterval(this.iceRestartTimer);
    const timeout = PHASE_TIMEOUTS[phase];
    if (timeout) this.phaseTimer = setTimeout(() => this.fail(timeout.failure), timeout.timeoutMs);
    this.store.setState({ phase });
  }

  private failConnection(): void {
    this.fail(this.store.getState().connectedAtMs === null ? 'connect_failed' : 'connection_lost');
  }

  private fail(failure: CallFailure): void {
    this.close();
    this.options.onFailure(failure);
  }
}
