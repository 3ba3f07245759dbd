import type { CallSignal } from '@family-safety/contract/calls';
import type { ConnectionState, IceCandidate, MediaTrack, PeerConnection, SessionDescription } from './rtc-platform';
import { createTaskQueue } from './task-queue';

type NegotiationSignal = Exclude<CallSignal, { type: 'camera' }>;

interface NegotiationOptions {
  /** Exactly one peer makes offers, so offers never collide. */
  isOfferer: boolean;
  getLocalTracks: () => MediaTrack[];
  sendSignal: (signal: NegotiationSignal) => void;
  onConnectionStateChange: (state: ConnectionState) => void;
  onRemoteVideoTrack: (track: MediaTrack) => void;
  onError: () => void;
}

/**
 * Offer, answer, candidates and ICE restart on one connection. Audio and video are always negotiated in both
 * directions, so a camera can be switched on without another offer.
 */
export class Negotiation {
  private readonly enqueueTask = createTaskQueue();
  private readonly queuedCandidates: IceCandidate[] = [];
  private isClosed = false;

  constructor(
    private readonly connection: PeerConnection,
    private readonly options: NegotiationOptions,
  ) {}

  start(): void {
    const { connection, options } = this;
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (this.isClosed || !candidate?.candidate) return;
      options.sendSignal({
        type: 'candidate',
        candidate: candidate.candidate,
        sdpMLineIndex: candidate.sdpMLineIndex ?? 0,
      });
    });
    connection.addEventListener('track', ({ track }) => {
      if (!this.isClosed && track?.kind === 'video') options.onRemoteVideoTrack(track);
    });
    connection.addEventListener('connectionstatechange', () => {
      if (!this.isClosed) options.onConnectionStateChange(connection.connectionState);
    });
    if (!options.isOfferer) return;

    this.enqueueOperation(async () => {
      connection.addTransceiver('audio', { direction: 'sendrecv' });
      connection.addTransceiver('video', { direction: 'sendrecv' });
      await this.attachLocalTracks();
      await this.sendDescription('offer', await connection.createOffer({ iceRestart: false }));
    });
  }

  receiveSignal(signal: NegotiationSignal): void {
    this.enqueueOperation(async () => {
      if (signal.type === 'candidate') {
        this.queuedCandidates.push({ candidate: signal.candidate, sdpMLineIndex: signal.sdpMLineIndex });
      } else {
        await this.applyRemoteDescription(signal);
      }
      if (this.connection.remoteDescription) await this.addQueuedCandidates();
    });
  }

  updateLocalTracks(): void {
    this.enqueueOperation(() => this.attachLocalTracks());
  }

  /** Does nothing on the answering peer, or while an earlier offer is unanswered. */
  restartIce(): void {
    this.enqueueOperation(async () => {
      if (!this.options.isOfferer || this.connection.signalingState !== 'stable') return;
      await this.sendDescription('offer', await this.connection.createOffer({ iceRestart: true }));
    });
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.enqueueTask(async () => {
      if (!this.isClosed) await operation();
    }).catch(() => {
      if (!this.isClosed) this.options.onError();
    });
  }

  private async applyRemoteDescription(description: SessionDescription): Promise<void> {
    await this.connection.setRemoteDescription(description);
    if (description.type === 'answer') return;
    await this.attachLocalTracks();
    await this.sendDescription('answer', await this.connection.createAnswer());
  }

  /** `setLocalDescription` starts the gathering, so sending first keeps a description ahead of its candidates. */
  private async sendDescription(type: SessionDescription['type'], { sdp = '' }: { sdp?: string }): Promise<void> {
    if (this.isClosed) return;
    this.options.sendSignal({ type, sdp });
    await this.connection.setLocalDescription({ type, sdp });
  }

  private async attachLocalTracks(): Promise<void> {
    for (const transceiver of this.connection.getTransceivers()) {
      const localTrack = this.options.getLocalTracks().find(({ kind }) => kind === transceiver.receiver.track?.kind);
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(localTrack ?? null);
    }
  }

  private async addQueuedCandidates(): Promise<void> {
    for (const candidate of this.queuedCandidates.splice(0)) {
      // The other candidates can still connect the call.
      await this.connection.addIceCandidate(candidate).catch(() => undefined);
    }
  }
}
