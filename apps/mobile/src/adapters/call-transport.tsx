import { CAMERA_CONSTRAINTS, type MediaTrack, type RtcPlatform } from '@family-safety/call-client/rtc-platform';
import { Camera } from 'expo-camera';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as NotifyKit from 'react-native-notify-kit';
import { mediaDevices, MediaStream, MediaStreamTrack, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import type { CallTransport, VideoViewProps } from '../platform/call-transport';
import { createCallAudio } from './call-audio';
import { createCallForegroundService } from './call-foreground-service';
import { createExpoPermission } from './expo-permission';

async function openTrack(constraints: Parameters<typeof mediaDevices.getUserMedia>[0]): Promise<MediaStreamTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  // `false` frees the native stream and keeps its track.
  stream.release(false);
  if (!track) throw new Error(`getUserMedia returned no track: constraints=${JSON.stringify(constraints)}`);
  return track;
}

const rtc: RtcPlatform = {
  // The constructor modifies each server object, and Redux has frozen the originals.
  createPeerConnection: (iceServers) =>
    new RTCPeerConnection({ iceServers: iceServers.map((server) => ({ ...server })), bundlePolicy: 'max-bundle' }),
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: (facingMode) => openTrack({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
  releaseTrack(track: MediaStreamTrack) {
    // `stop` only disables the track. `release` frees the native capturer.
    track.stop();
    track.release();
  },
};

function createStream(track: MediaTrack): MediaStream {
  if (track instanceof MediaStreamTrack) return new MediaStream([track]);
  throw new TypeError('Invalid track: expected a MediaStreamTrack of react-native-webrtc');
}

function VideoView({ track, isMirrored = false, isOverlay = false }: VideoViewProps): ReactNode {
  const stream = useMemo(() => createStream(track), [track]);
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const callTransport: CallTransport = {
  rtc,
  audio: createCallAudio(InCallManager, createCallForegroundService(NotifyKit)),
  microphonePermission: createExpoPermission(
    Camera.getMicrophonePermissionsAsync,
    Camera.requestMicrophonePermissionsAsync,
  ),
  cameraPermission: createExpoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  VideoView,
};
