import type { MediaTrack } from '@family-safety/call-client/rtc-platform';
import * as Audio from 'expo-audio';
import { Camera } from 'expo-camera';
import type { ReactNode } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as NotifyKit from 'react-native-notify-kit';
import * as WebRtc from 'react-native-webrtc';
import type { CallTransport, VideoViewProps } from '../platform/call-transport';
import { requestHeadsetAccess } from './bluetooth-headset';
import { createCallAudio } from './call-audio';
import { createCallForegroundService } from './call-foreground-service';
import { createExpoPermission } from './expo-permission';
import { createNativeRtc } from './native-rtc';

const rtc = createNativeRtc(WebRtc);

async function openMicrophone(): Promise<MediaTrack> {
  // After a failure, the call uses the phone's own microphone.
  await Promise.allSettled([
    requestHeadsetAccess({ audio: Audio, permissions: PermissionsAndroid, platform: Platform }),
  ]);
  return rtc.openMicrophone();
}

function VideoView({ track, objectFit = 'cover', isMirrored = false, isOverlay = false }: VideoViewProps): ReactNode {
  return (
    <WebRtc.RTCView
      streamURL={rtc.getStreamUrl(track)}
      objectFit={objectFit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const callTransport: CallTransport = {
  rtc: { ...rtc, openMicrophone },
  audio: createCallAudio(InCallManager, createCallForegroundService(NotifyKit)),
  microphonePermission: createExpoPermission(
    Camera.getMicrophonePermissionsAsync,
    Camera.requestMicrophonePermissionsAsync,
  ),
  cameraPermission: createExpoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  VideoView,
};
