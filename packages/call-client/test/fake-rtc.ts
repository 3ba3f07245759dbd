import type { IceServer } from '@family-safety/contract/calls';
import type { CameraFacing, ConnectionState, IceCandidate, MediaTrack, SessionDescription } from '../src/rtc-platform';

interface FakeTrack extends MediaTrack {
  facing?: CameraFacing;
  isReleased: boolean;
}

function createTransceiver(kind: string, direction: string) {
  const sender = {
    track: null as MediaTrack | null,
    replaceTrack: async (track: MediaTrack | null) => void (sender.track = track),
  };
  return { direction, sender, receiver: { track: { kind, enabled: true } } };
}

/** Follows the signalling states of `RTCPeerConnection`. The test sets the connection state. */
class FakePeerConnection {
  connectionState: ConnectionState = 'new';
  signalingState = 'stable';
  remoteDescription: SessionDescription | null = null;
  readonly remoteCandidates: string[] = [];
  private readonly transceivers: ReturnType<typeof createTransceiver>[] = [];
  private readonly listeners = new Map<string, (event: object) => void>();

  constructor(readonly iceServers: IceServer[]) {}

  addTransceiver(kind: string, { direction }: { direction: string }) {
    this.transceivers.push(createTransceiver(kind, direction));
  }

  getTransceivers() {
    return this.transceivers;
  }

  async createOffer({ iceRestart }: { iceRestart: boolean }) {
    return { sdp: iceRestart ? 'restart offer' : 'offer' };
  }

  async createAnswer() {
    return { sdp: 'answer' };
  }

  async setLocalDescription({ type }: SessionDescription) {
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
    this.listeners.get('icecandidate')?.({ candidate: { candidate: `${type} candidate`, sdpMLineIndex: 0 } });
  }

  async setRemoteDescription(description: SessionDescription) {
    if (description.sdp === '') throw new Error('Invalid sdp: expected a session description');
    this.remoteDescription = description;
    this.signalingState = description.type === 'offer' ? 'have-remote-offer' : 'stable';
    if (this.transceivers.length === 0) {
      for (const kind of ['audio', 'video']) this.addTransceiver(kind, { direction: 'recvonly' });
    }
    for (const { receiver } of this.transceivers) this.listeners.get('track')?.(receiver);
  }

  async addIceCandidate({ candidate }: IceCandidate) {
    if (!this.remoteDescription) throw new Error('Invalid state: remoteDescription is null');
    this.remoteCandidates.push(candidate);
  }

  addEventListener(type: string, listener: (event: object) => void) {
    this.listeners.set(type, listener);
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(state: ConnectionState) {
    this.connectionState = state;
    this.listeners.get('connectionstatechange')?.({});
  }
}

export function createFakeRtc() {
  const connections: FakePeerConnection[] = [];
  const tracks: FakeTrack[] = [];

  async function openTrack(kind: string, facing?: CameraFacing) {
    const track = { kind, facing, enabled: true, isReleased: false };
    tracks.push(track);
    return track;
  }

  return {
    connections,
    listOpenTracks: () => tracks.filter((track) => !track.isReleased),
    createPeerConnection(iceServers: IceServer[]) {
      const connection = new FakePeerConnection(iceServers);
      connections.push(connection);
      return connection;
    },
    openMicrophone: () => openTrack('audio'),
    openCamera: (facing: CameraFacing) => openTrack('video', facing),
    releaseTrack: (track: FakeTrack) => void (track.isReleased = true),
  };
}
