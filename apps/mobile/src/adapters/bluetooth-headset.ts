import type * as ExpoAudio from 'expo-audio';
import type { PermissionsAndroid, Platform } from 'react-native';

const PERMISSION = 'android.permission.BLUETOOTH_CONNECT';

/** Android 12. Earlier versions grant Bluetooth access at installation. */
const FIRST_API_LEVEL_WITH_PROMPT = 31;

interface NativeModules {
  audio: Pick<typeof ExpoAudio, 'AudioModule' | 'RecordingPresets'>;
  permissions: Pick<typeof PermissionsAndroid, 'check' | 'request'>;
  platform: Pick<typeof Platform, 'OS' | 'Version'>;
}

/** Listing the inputs needs no permission, and a recorder that is never prepared does not open the microphone. */
function isHeadsetConnected({ AudioModule, RecordingPresets }: NativeModules['audio']): boolean {
  const recorder = new AudioModule.AudioRecorder(RecordingPresets.HIGH_QUALITY);
  try {
    return recorder.getAvailableInputs().some(({ type }) => type === 'BluetoothSCO');
  } finally {
    recorder.release();
  }
}

/**
 * react-native-incall-manager ignores a Bluetooth headset unless `PERMISSION` is granted when its session starts.
 * The prompt delays the call, so it appears only while a headset is connected.
 */
export async function requestHeadsetAccess({ audio, permissions, platform }: NativeModules): Promise<void> {
  if (platform.OS !== 'android' || Number(platform.Version) < FIRST_API_LEVEL_WITH_PROMPT) return;
  if (!(await permissions.check(PERMISSION)) && isHeadsetConnected(audio)) await permissions.request(PERMISSION);
}
