import { CallSession, type CallFailure } from '@family-safety/call-client/call-session';
import type { AppEvent } from '@family-safety/contract/app-socket';
import type { Call, JoinedCall, LeaveReason } from '@family-safety/contract/calls';
import { getErrorCode } from '../../errors/api-error';
import type { CallTransport } from '../../platform/call-transport';
import type { ForegroundMonitor, Unsubscribe } from '../../platform/monitors';
import type { AppSocket } from '../../realtime/app-socket';
import type { AppDispatch } from '../../store/store';
import { CallDevices } from './call-devices';
import type { CallEnding } from './call-outcome';
import { callClosed, callScreenChanged, type CallRequest } from './call.slice';
import { callsApi } from './calls.api';
import { placeCall } from './place-call';

const { answerCall, declineCall, endCall, fetchCurrentCall } = callsApi.endpoints;

interface PhoneCallOptions {
  request: CallRequest;
  childName: string;
  callTransport: CallTransport;
  foregroundMonitor: ForegroundMonitor;
  appSocket: AppSocket;
  dispatch: AppDispatch;
}

/** Drives one call on the phone: it follows the server's call record, and starts and stops the session to match. */
export class PhoneCall {
  readonly session: CallSession;
  readonly devices: CallDevices;
  /** Set once the server has accepted this phone as the call's peer. */
  private joinedCall: JoinedCall | null = null;
  private isJoining = false;
  /** By call id. An event can precede the response that tells this phone the id of its call. */
  private readonly updatedCalls = new Map<string, Call>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: PhoneCallOptions) {
    const { callTransport, appSocket, dispatch } = options;
    this.session = new CallSession({
      rtc: callTransport.rtc,
      isOfferer: true,
      sendFrame: (frame) => void appSocket.send(frame),
      onFailure: (failure) => this.handleFailure(failure),
    });
    this.devices = new CallDevices(this.session, callTransport, dispatch);
  }

  start(): void {
    const { request, appSocket, foregroundMonitor, callTransport, dispatch } = this.options;
    this.subscriptions = [
      appSocket.subscribe((event) => this.handleEvent(event)),
      foregroundMonitor.subscribe((isForeground) => this.devices.handleForegroundChange(isForeground)),
      this.session.store.subscribe(({ phase }, { phase: previousPhase }) => {
        if (phase === 'reconnecting' && previousPhase === 'connected') appSocket.reconnect();
      }),
    ];
    if (!request.incomingCall) {
      void this.join(() => dispatch(placeCall(request)));
    } else if (request.incomingCall.state === 'ringing') {
      callTransport.audio.startRingtone();
      this.session.startRinging();
      void this.refreshCall();
    } else {
      this.applyCall(request.incomingCall);
    }
  }

  answer(): void {
    const { request, dispatch } = this.options;
    const callId = request.incomingCall?.id;
    if (callId === undefined || this.isJoining) return;
    dispatch(callScreenChanged({ isAnswered: true }));
    void this.join(() => dispatch(answerCall.initiate(callId, { track: false })).unwrap());
  }

  /** Cancels, declines or ends the call, and closes its screen. Does nothing once the call has ended. */
  hangUp(): void {
    if (this.session.isClosed()) return;
    const { request, dispatch } = this.options;
    if (this.joinedCall) this.leave('hung_up');
    else if (request.incomingCall) void dispatch(declineCall.initiate(request.incomingCall.id, { track: false }));
    this.dismiss();
  }

  private getCallId(): string | undefined {
    return (this.joinedCall ?? this.options.request.incomingCall)?.id;
  }

  private async join(sendRequest: () => Promise<JoinedCall>): Promise<void> {
    const { request, childName } = this.options;
    this.isJoining = true;
    const microphoneProblem = await this.devices.open(request.kind, childName);
    if (microphoneProblem) this.end({ reason: microphoneProblem });
    if (this.session.isClosed()) return;

    try {
      this.handleJoin(await sendRequest());
    } catch (error) {
      this.isJoining = false;
      const code = getErrorCode(error);
      if (code === 'call_not_ringing') await this.refreshCall();
      this.end({ reason: 'request_failed', code });
    }
  }

  private handleJoin(call: JoinedCall): void {
    this.joinedCall = call;
    if (this.session.isClosed()) {
      this.leave('hung_up');
      return;
    }
    this.session.join(call.id);
    if (call.state === 'ringing') {
      this.session.startRinging();
      this.options.callTransport.audio.startRingback();
    }
    this.applyCall(call);
    const updatedCall = this.updatedCalls.get(call.id);
    if (updatedCall) this.applyCall(updatedCall);
  }

  private handleEvent(event: AppEvent): void {
    if (event.type === 'authenticated') {
      this.session.sendHeartbeat();
      void this.refreshCall();
    } else if (event.type === 'call_updated') {
      this.updatedCalls.set(event.call.id, event.call);
      if (event.call.id === this.getCallId()) this.applyCall(event.call);
    } else if ('callId' in event && event.callId === this.getCallId()) {
      if (event.type === 'call_frame_refused') void this.refreshCall();
      else if (event.type !== 'call_declined') this.session.receiveFrame(event);
      else if (!this.isJoining) this.dismiss();
    }
  }

  private async refreshCall(): Promise<void> {
    const callId = this.getCallId();
    if (callId === undefined) return;
    const { data: call, error } = await this.options.dispatch(fetchCurrentCall.initiate(callId, { track: false }));
    if (call) this.applyCall(call);
    else if (getErrorCode(error) === 'not_found') this.end({ reason: 'connection_lost' });
  }

  private applyCall({ id, state, endReason, answeredBy }: Call): void {
    if (this.session.isClosed()) return;
    if (!this.joinedCall) {
      // While `isJoining`, an active call may be the result of this phone's own answer.
      if (answeredBy && (endReason || !this.isJoining)) this.end({ reason: 'answered_elsewhere', answeredBy });
      else if (endReason) this.end({ reason: 'missed' });
    } else if (endReason) {
      this.end({ reason: endReason });
    } else if (state === 'active') {
      this.options.callTransport.audio.stopRingback();
      this.session.connect(id, this.joinedCall.iceServers);
    }
  }

  private handleFailure(failure: CallFailure): void {
    // The server ends an unanswered call at its own deadline.
    if (failure !== 'no_answer') this.leave('media_failed');
    this.showOutcome({ reason: this.joinedCall ? failure : 'missed' });
  }

  /** If this request is lost, the server ends the call when the heartbeats stop. */
  private leave(reason: LeaveReason): void {
    if (!this.joinedCall) return;
    void this.options.dispatch(endCall.initiate({ callId: this.joinedCall.id, reason }, { track: false }));
  }

  private end(ending: CallEnding): void {
    if (!this.session.isClosed()) this.showOutcome(ending);
  }

  private showOutcome(ending: CallEnding): void {
    const { connectedAtMs } = this.session.store.getState();
    const endedAtMs = Date.now();
    const durationMs = connectedAtMs === null ? null : endedAtMs - connectedAtMs;
    this.release();
    this.options.dispatch(callScreenChanged({ isMinimized: false, outcome: { ...ending, endedAtMs, durationMs } }));
  }

  private dismiss(): void {
    this.release();
    this.options.dispatch(callClosed());
  }

  private release(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.session.close();
    this.options.callTransport.audio.stop();
  }
}
