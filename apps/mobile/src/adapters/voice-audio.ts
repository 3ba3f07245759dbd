import { MAX_VOICE_DURATION_S } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import type * as ExpoAudio from 'expo-audio';
import type * as ExpoFileSystem from 'expo-file-system';
import { Platform } from 'react-native';
import type { PlaybackStatus, VoiceAudio, VoicePlayback, VoiceRecording } from '../platform/voice-audio';
import { createExpoPermission } from './expo-permission';

type AudioLibrary = typeof ExpoAudio;
type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;

// On iOS, `setAudioModeAsync` resets every omitted field, and rejects `allowsRecording` without `playsInSilentMode`.
const PLAYBACK_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix', allowsRecording: false } as const;
const RECORDING_MODE = { ...PLAYBACK_MODE, allowsRecording: true } as const;

/** Metering at or below this value is shown as silence. */
const SILENCE_DBFS = -50;
const PLAYBACK_UPDATE_INTERVAL_MS = 100;

function convertPlaybackState(status: ExpoAudio.AudioStatus): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  if (status.isBuffering || !status.isLoaded) return 'loading';
  return status.playing ? 'playing' : 'paused';
}

function startPlayer(
  audio: AudioLibrary,
  source: ExpoAudio.AudioSource,
  onStatus: (status: PlaybackStatus) => void,
): VoicePlayback {
  const player = audio.createAudioPlayer(source, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({ state: convertPlaybackState(status), positionMs: status.currentTime * SECOND_MS }),
  );
  let isStopped = false;

  audio
    .setAudioModeAsync(PLAYBACK_MODE)
    .then(() => {
      if (!isStopped) player.play();
    })
    .catch(() => {
      if (!isStopped) onStatus({ state: 'failed', positionMs: 0 });
    });

  return {
    pause: () => player.pause(),
    resume: () => player.play(),
    stop() {
      isStopped = true;
      subscription.remove();
      // `pause` is avoided: on iOS it deactivates the audio session, which would silence a call that is starting.
      player.remove();
      player.release();
    },
  };
}

async function startRecorder(
  audio: AudioLibrary,
  { File }: FileSystem,
  getClipFile: (clipId: string) => ExpoFileSystem.File,
): Promise<VoiceRecording> {
  // HIGH_QUALITY is the only preset that is AAC in MP4 on both platforms.
  const options = {
    ...audio.RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  };
  // Unlike `prepareToRecordAsync`, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
  const recorder = new audio.AudioModule.AudioRecorder({ ...options, ...platformOptions });

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    await audio.setAudioModeAsync(PLAYBACK_MODE);
  }

  async function stopRecorder(): Promise<ExpoFileSystem.File> {
    const { uri } = recorder;
    await recorder.stop().finally(releaseRecorder);
    if (uri === null) throw new Error('Recording failed: uri=null');
    return new File(uri);
  }

  try {
    await audio.setAudioModeAsync(RECORDING_MODE);
    await recorder.prepareToRecordAsync(options);
    recorder.record({ forDuration: MAX_VOICE_DURATION_S });
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DBFS)) };
    },
    async save(clipId) {
      const file = await stopRecorder();
      await file.move(getClipFile(clipId));
    },
    async discard() {
      const file = await stopRecorder();
      if (file.exists) file.delete();
    },
  };
}

/** Clips are kept in the document directory, because the system can empty the cache directory at any time. */
export function createVoiceAudio(audio: AudioLibrary, fileSystem: FileSystem): VoiceAudio {
  const clipDirectory = new fileSystem.Directory(fileSystem.Paths.document, 'voice-clips');
  clipDirectory.create({ idempotent: true });
  const getClipFile = (clipId: string): ExpoFileSystem.File => new fileSystem.File(clipDirectory, `${clipId}.m4a`);

  return {
    microphonePermission: createExpoPermission(
      audio.getRecordingPermissionsAsync,
      audio.requestRecordingPermissionsAsync,
    ),
    startRecording: () => startRecorder(audio, fileSystem, getClipFile),
    startPlayback: (source, onStatus) =>
      startPlayer(audio, 'clipId' in source ? { uri: getClipFile(source.clipId).uri } : source, onStatus),
    readClip: async (clipId) => ({ contentType: 'audio/mp4', bytes: await getClipFile(clipId).bytes() }),
    deleteClip(clipId) {
      const file = getClipFile(clipId);
      if (file.exists) file.delete();
    },
    deleteClipsExcept(clipIds) {
      const retainedNames = clipIds.map((clipId) => getClipFile(clipId).name);
      for (const file of clipDirectory.list()) {
        if (!retainedNames.includes(file.name)) file.delete();
      }
    },
  };
}
