import type { IceServer } from '@family-safety/contract/calls';

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMLineIndex?: number | null;
}

export type ConnectionState = 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

/** The part of `RTCPeerConnection` that react-native-webrtc and browsers have in common. */
export interface PeerConnection {
  readonly connectionState: ConnectionState;
  readonly signalingState: string;
  readonly remoteDescription: object | null;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: IceCandidate | null }) => void): void;
  addEventListener(type: 'track', listener: (event: { track: MediaTrack | null }) => void): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

export type CameraFacing = 'user' | 'environment';

/** Sized for a watch's display and mobile data. */
export const CAMERA_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 } as const;

/** The WebRTC implementation of a phone or a browser. */
export interface RtcPlatform {
  /** The platform plays the audio that the connection receives. */
  createPeerConnection(iceServers: IceServer[]): PeerConnection;
  openMicrophone(): Promise<MediaTrack>;
  openCamera(facing: CameraFacing): Promise<MediaTrack>;
  /** Stops a track from `openMicrophone` or `openCamera`, and frees its device. */
  releaseTrack(track: MediaTrack): void;
}
