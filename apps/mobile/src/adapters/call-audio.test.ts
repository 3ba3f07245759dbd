import { Platform } from 'react-native';
import { createCallAudio } from './call-audio';
import { createCallForegroundService } from './call-foreground-service';

beforeEach(() => jest.useFakeTimers());

function createAudio() {
  const nativeCalls = [];
  const nativeModule = new Proxy(
    {},
    { get: (_target, name) => async (argument) => void nativeCalls.push({ name, argument }) },
  );
  const foregroundService = createCallForegroundService({
    default: nativeModule,
    AndroidCategory: {},
    AndroidImportance: {},
    AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_MICROPHONE: 'microphone' },
  });

  async function listNativeCalls(...names: string[]) {
    await jest.advanceTimersByTimeAsync(0);
    return nativeCalls.filter(({ name }) => names.includes(name));
  }
  return { audio: createCallAudio(nativeModule, foregroundService), listNativeCalls };
}

test.each([
  ['voice', 'audio'],
  ['video', 'video'],
] as const)('a %s session stops the ringtone, and then starts with media=%s', async (kind, media) => {
  const { audio, listNativeCalls } = createAudio();

  audio.startSession(kind, 'Mai');

  expect(await listNativeCalls('stopRingtone', 'start')).toEqual([
    { name: 'stopRingtone' },
    { name: 'start', argument: { media } },
  ]);
});

test('only Android starts a microphone service, with the title escaped as HTML', async () => {
  const { audio, listNativeCalls } = createAudio();

  audio.startSession('voice', 'Mai <3');

  const argument = { title: 'Call with Mai &lt;3', android: { foregroundServiceTypes: ['microphone'] } };
  expect(await listNativeCalls('displayNotification')).toMatchObject(
    Platform.select({ android: [{ argument }], ios: [] }),
  );
});

test('a service that is still starting is stopped after it has started', async () => {
  const { audio, listNativeCalls } = createAudio();
  const names = ['displayNotification', 'stopForegroundService'];

  audio.startSession('voice', 'Mai');
  audio.stop();

  const calledNames = (await listNativeCalls(...names)).map(({ name }) => name);
  expect(calledNames).toEqual(Platform.select({ android: names, ios: [] }));
});

test('turning the speaker on forces it', async () => {
  const { audio, listNativeCalls } = createAudio();
  audio.startSession('voice', 'Mai');

  audio.setSpeakerOn(true);

  expect(await listNativeCalls('setForceSpeakerphoneOn')).toMatchObject([{ argument: true }]);
});

test.each([
  ['voice', [null]],
  ['video', ['EARPIECE', 'WIRED_HEADSET', 'BLUETOOTH']],
] as const)('turning the speaker off in a %s call prefers a headset', async (kind, expectedAndroidArguments) => {
  const { audio, listNativeCalls } = createAudio();
  audio.startSession(kind, 'Mai');

  audio.setSpeakerOn(false);

  const routeCalls = await listNativeCalls('setForceSpeakerphoneOn', 'chooseAudioRoute');
  expect(routeCalls.map(({ argument }) => argument)).toEqual(
    Platform.select({ android: expectedAndroidArguments, ios: [false] }),
  );
});

test('only Android calls notify-kit, which the iOS app does not link', () => {
  const notifee = { registerForegroundService: jest.fn(), onBackgroundEvent: jest.fn() };

  createCallForegroundService({ default: notifee });

  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
