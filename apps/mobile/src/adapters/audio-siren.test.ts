import { createAudioSiren, RESUME_INTERVAL_MS } from './audio-siren';

const SOUND_ASSET_ID = 7;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createSiren() {
  const player = { loop: false, playing: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() };
  player.play.mockImplementation(() => (player.playing = true));
  const audio = { createAudioPlayer: jest.fn(() => player), setAudioModeAsync: jest.fn().mockResolvedValue(undefined) };
  const vibration = { vibrate: jest.fn(), cancel: jest.fn() };
  return { siren: createAudioSiren({ audio, vibration, sound: SOUND_ASSET_ID }), player, audio, vibration };
}

test('the sound loops, also in silent mode', async () => {
  const { siren, player, audio } = createSiren();

  siren.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(audio.setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('the sound plays although the audio mode is refused', async () => {
  const { siren, player, audio } = createSiren();
  audio.setAudioModeAsync.mockRejectedValue(new Error('Session is busy'));

  siren.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(player.play).toHaveBeenCalled();
});

test('the sound resumes after the system has paused it', async () => {
  const { siren, player } = createSiren();
  siren.start();
  await jest.advanceTimersByTimeAsync(0);

  player.playing = false;
  await jest.advanceTimersByTimeAsync(RESUME_INTERVAL_MS);

  expect(player.playing).toBe(true);
});

test('a failed activation of the audio session is retried', async () => {
  const { siren, player } = createSiren();
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  siren.start();
  await jest.advanceTimersByTimeAsync(RESUME_INTERVAL_MS);

  expect(player.playing).toBe(true);
});

test('a siren that is stopped while the audio mode is being set never plays', async () => {
  const { siren, player } = createSiren();
  const stopSiren = siren.start();

  stopSiren();
  await jest.advanceTimersByTimeAsync(RESUME_INTERVAL_MS);

  expect(player.play).not.toHaveBeenCalled();
});

test('stopping ends the sound and the vibration', () => {
  const { siren, player, vibration } = createSiren();
  const stopSiren = siren.start();

  stopSiren();

  expect(player.pause).toHaveBeenCalled();
  expect(vibration.cancel).toHaveBeenCalled();
});

test('the player leaves the audio session active for a call', () => {
  const { siren, audio } = createSiren();

  siren.start();

  expect(audio.createAudioPlayer).toHaveBeenCalledWith(SOUND_ASSET_ID, { keepAudioSessionActive: true });
});
