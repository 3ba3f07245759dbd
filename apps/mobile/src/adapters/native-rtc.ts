import { CAMERA_CONSTRAINTS, type MediaTrack, type RtcPlatform } from '@family-safety/call-client/rtc-platform';
import type * as WebRtc from 'react-native-webrtc';

interface NativeRtc extends RtcPlatform {
  /** The `streamURL` with which `RTCView` shows `track`. Undefined once the track has been released. */
  getStreamUrl(track: MediaTrack): string | undefined;
}

/** Each track has one native stream, which is released first: Android throws if a stream outlives its track. */
export function createNativeRtc({ mediaDevices, MediaStream, RTCPeerConnection }: typeof WebRtc): NativeRtc {
  const streamsByTrack = new Map<MediaTrack, WebRtc.MediaStream>();

  /** Also frees a local track's capturer, which `MediaStreamTrack.stop` does not. */
  function releaseTrack(track: MediaTrack): void {
    streamsByTrack.get(track)?.release();
    streamsByTrack.delete(track);
  }

  async function openTrack(constraints: Parameters<typeof mediaDevices.getUserMedia>[0]): Promise<MediaTrack> {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    if (!track) throw new Error(`getUserMedia returned no track: constraints=${JSON.stringify(constraints)}`);
    streamsByTrack.set(track, stream);
    return track;
  }

  class CallPeerConnection extends RTCPeerConnection {
    override close(): void {
      for (const { track } of this.getReceivers()) if (track) releaseTrack(track);
      super.close();
    }
  }

  return {
    createPeerConnection(servers) {
      // The constructor modifies each server object, so it gets copies.
      const iceServers = servers.map((server) => ({ ...server }));
      const connection = new CallPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
      connection.addEventListener('track', ({ track }) => {
        if (track?.kind === 'video' && !streamsByTrack.has(track)) streamsByTrack.set(track, new MediaStream([track]));
      });
      return connection;
    },
    openMicrophone: () => openTrack({ audio: true }),
    openCamera: (facingMode) => openTrack({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
    releaseTrack,
    getStreamUrl: (track) => streamsByTrack.get(track)?.toURL(),
  };
}
