import { createAudioSiren } from './audio-siren';

const SOUND_ASSET_ID = 7;

beforeEach(() => jest.useFakeTimers());

function createSiren() {
  const player = { loop: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() };
  const audio = { createAudioPlayer: jest.fn(() => player), setAudioModeAsync: jest.fn().mockResolvedValue(undefined) };
  const vibration = { vibrate: jest.fn(), cancel: jest.fn() };
  return { siren: createAudioSiren({ audio, vibration, sound: SOUND_ASSET_ID }), player, audio, vibration };
}

test('the sound loops, also in silent mode', async () => {
  const { siren, player, audio } = createSiren();

  siren.start();
  await jest.runAllTimersAsync();

  expect(audio.setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('the sound plays although the audio mode is refused', async () => {
  const { siren, player, audio } = createSiren();
  audio.setAudioModeAsync.mockRejectedValue(new Error('Session is busy'));

  siren.start();
  await jest.runAllTimersAsync();

  expect(player.play).toHaveBeenCalled();
});

test('a siren that is stopped while the audio mode is being set never plays', async () => {
  const { siren, player } = createSiren();
  const stopSiren = siren.start();

  stopSiren();
  await jest.runAllTimersAsync();

  expect(player.play).not.toHaveBeenCalled();
});

test('stopping ends the sound and the vibration, and leaves the audio session active for a call', () => {
  const { siren, player, audio, vibration } = createSiren();
  const stopSiren = siren.start();

  stopSiren();

  expect(player.pause).toHaveBeenCalled();
  expect(vibration.cancel).toHaveBeenCalled();
  expect(audio.createAudioPlayer).toHaveBeenCalledWith(SOUND_ASSET_ID, { keepAudioSessionActive: true });
});
