import { CAMERA_CONSTRAINTS, type RtcPlatform } from '@family-safety/call-client/rtc-platform';
import type { VideoViewProps } from '@family-safety/mobile/src/platform/call-transport';
import { useEffect, useRef, type ReactNode } from 'react';

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  if (!track) throw new Error(`getUserMedia returned no track: constraints=${JSON.stringify(constraints)}`);
  return track;
}

const speaker = new Audio();
speaker.autoplay = true;

/** The browser's WebRTC, for the preview and the watch simulator. */
export const browserRtc: RtcPlatform = {
  createPeerConnection(iceServers) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
    });
    return connection;
  },
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: (facingMode) => openTrack({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
  releaseTrack: (track: MediaStreamTrack) => track.stop(),
};

/** Fills its positioned parent with a track of `browserRtc`. */
export function BrowserVideo({ track, objectFit = 'cover', isMirrored }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);

  const scale = isMirrored ? '-1 1' : undefined;
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit, scale }}
    />
  );
}
