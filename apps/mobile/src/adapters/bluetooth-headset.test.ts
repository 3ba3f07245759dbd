import { requestHeadsetAccess } from './bluetooth-headset';

function createModules({ OS = 'android', Version = 31, inputType = 'BluetoothSCO', isGranted = false } = {}) {
  const recorder = { getAvailableInputs: () => [{ type: inputType }], release: jest.fn() };
  return {
    recorder,
    audio: { AudioModule: { AudioRecorder: jest.fn(() => recorder) }, RecordingPresets: {} },
    permissions: { check: async () => isGranted, request: jest.fn() },
    platform: { OS, Version },
  };
}

test('Android 12 requests BLUETOOTH_CONNECT while a headset is connected', async () => {
  const modules = createModules();

  await requestHeadsetAccess(modules);

  expect(modules.permissions.request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});

test.each([{ inputType: 'MicrophoneBuiltIn' }, { isGranted: true }, { Version: 30 }, { OS: 'ios' }])(
  'no permission is requested with %j',
  async (options) => {
    const modules = createModules(options);

    await requestHeadsetAccess(modules);

    expect(modules.permissions.request).not.toHaveBeenCalled();
  },
);

test('the recorder that lists the inputs is released', async () => {
  const modules = createModules();

  await requestHeadsetAccess(modules);

  expect(modules.recorder.release).toHaveBeenCalledTimes(1);
});
