import path from 'node:path';
import { Platform } from 'react-native';
import { createVoiceAudio } from './voice-audio';

const RECORDING_URI = 'cache/recording.m4a';
const REMOTE_SOURCE = { uri: 'https://family.example.org/v1/media/1', headers: { Authorization: 'Bearer token' } };

function createFakeFileSystem(fileUris: Set<string>) {
  class File {
    uri: string;
    name: string;
    constructor(...segments: (string | File)[]) {
      this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
      this.name = path.basename(this.uri);
    }
    get exists() {
      return fileUris.has(this.uri);
    }
    delete() {
      if (!fileUris.delete(this.uri)) throw new Error(`File not found: uri=${this.uri}`);
    }
    async move(destination: File) {
      this.delete();
      fileUris.add(destination.uri);
    }
  }
  class Directory extends File {
    create() {}
    list() {
      return [...fileUris].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'documents' } };
}

function createAdapter(initialFileUris: string[] = []) {
  const fileUris = new Set(initialFileUris);
  const recorder = {
    uri: RECORDING_URI,
    prepareToRecordAsync: jest.fn(async () => void fileUris.add(RECORDING_URI)),
    record: jest.fn(),
    getStatus: jest.fn(),
    stop: jest.fn().mockResolvedValue(undefined),
    release: jest.fn(),
  };
  const player = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  const audio = {
    AudioModule: { AudioRecorder: jest.fn(() => recorder) },
    RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
    createAudioPlayer: jest.fn(() => player),
    setAudioModeAsync: jest.fn().mockResolvedValue(undefined),
  };
  const voiceAudio = createVoiceAudio(audio as never, createFakeFileSystem(fileUris) as never);
  return { voiceAudio, audio, recorder, player, fileUris };
}

describe('recording', () => {
  test('the audio mode has both fields that iOS requires', async () => {
    const { voiceAudio, audio } = createAdapter();

    await voiceAudio.startRecording();

    expect(audio.setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: true, playsInSilentMode: true }]);
  });

  test("the recorder is constructed with this platform's output format", async () => {
    const { voiceAudio, audio } = createAdapter();
    const outputFormat = Platform.select({ ios: 'aac ', android: 'mpeg4' });

    await voiceAudio.startRecording();

    expect(audio.AudioModule.AudioRecorder.mock.lastCall).toMatchObject([{ outputFormat }]);
  });

  test('the recorder stops by itself after 60 s', async () => {
    const { voiceAudio, recorder } = createAdapter();

    await voiceAudio.startRecording();

    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 60 });
  });

  test.each([
    [-160, 0],
    [-25, 0.5],
    [0, 1],
    [undefined, 0],
  ])('metering of %s dBFS is level %s', async (metering, expectedLevel) => {
    const { voiceAudio, recorder } = createAdapter();
    recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 500, metering });

    const recording = await voiceAudio.startRecording();

    expect(recording.getStatus().level).toBe(expectedLevel);
  });

  test('a saved clip moves from the cache to a persistent path of its own', async () => {
    const { voiceAudio, fileUris } = createAdapter();
    const recording = await voiceAudio.startRecording();

    await recording.save('first');

    expect([...fileUris]).toEqual(['documents/voice-clips/first.m4a']);
  });

  test('a discarded recording leaves no file', async () => {
    const { voiceAudio, fileUris } = createAdapter();
    const recording = await voiceAudio.startRecording();

    await recording.discard();

    expect([...fileUris]).toEqual([]);
  });

  test('a failed start releases the microphone', async () => {
    const { voiceAudio, audio, recorder } = createAdapter();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Session busy'));

    await expect(voiceAudio.startRecording()).rejects.toThrow('Session busy');

    expect(recorder.release).toHaveBeenCalled();
    expect(audio.setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: false }]);
  });
});

describe('playback', () => {
  test.each([
    [{ isLoaded: false }, 'loading'],
    [{ isLoaded: true, playing: true, isBuffering: true }, 'loading'],
    [{ isLoaded: true, playing: true }, 'playing'],
    [{ isLoaded: true, playing: false }, 'paused'],
    [{ isLoaded: true, didJustFinish: true }, 'ended'],
    [{ error: 'Source error' }, 'failed'],
  ])('the native status %j is %s', (status, expectedState) => {
    const { voiceAudio, player } = createAdapter();
    const onStatus = jest.fn();
    voiceAudio.startPlayback(REMOTE_SOURCE, onStatus);
    const [, emitStatus] = player.addListener.mock.lastCall;

    emitStatus({ ...status, currentTime: 1.5 });

    expect(onStatus).toHaveBeenCalledWith({ state: expectedState, positionMs: 1500 });
  });

  test('a player that is stopped while the audio mode is being set never plays', async () => {
    const { voiceAudio, audio, player } = createAdapter();

    voiceAudio.startPlayback(REMOTE_SOURCE, jest.fn()).stop();
    await audio.setAudioModeAsync.mock.results[0]?.value;

    expect(player.play).not.toHaveBeenCalled();
  });
});

test('deleteClipsExcept retains only the named clips', () => {
  const { voiceAudio, fileUris } = createAdapter(['documents/voice-clips/a.m4a', 'documents/voice-clips/b.m4a']);

  voiceAudio.deleteClipsExcept(['b']);

  expect([...fileUris]).toEqual(['documents/voice-clips/b.m4a']);
});
