import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../src/platform/date-time-picker';
import type { LocaleSettings } from '../src/platform/locale-settings';
import type { PlatformServices } from '../src/platform/platform-services';
import type { QrScannerViewProps } from '../src/platform/qr-scanner';
import { createFakeBackgroundTask } from './fake-background-task';
import { createFakeCallTransport } from './fake-call-transport';
import { createFakeChartRenderer } from './fake-chart-renderer';
import { createFakeLocalDatabase } from './fake-local-database';
import { fakeMap } from './fake-map';
import { createFakeMonitor } from './fake-monitor';
import { createFakePermission } from './fake-permission';
import { createFakePushNotifications } from './fake-push-notifications';
import type { FakeServer } from './fake-server';
import { createFakeSiren } from './fake-siren';
import { createFakeVoiceAudio } from './fake-voice-audio';

export const SERVER_URL = 'https://family.example.org';

export const LOCALE_SETTINGS: LocaleSettings = {
  languageTag: 'en-GB',
  regionCode: 'VN',
  timeZone: 'Asia/Ho_Chi_Minh',
  uses24HourClock: true,
  firstWeekday: 1,
};

/** A test confirms a value by changing the text of the element labelled "<title> picker". */
function FakeDateTimePicker({ title, initialValue, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={`${title} picker`} value={initialValue} onChangeText={onConfirm} />;
}

/** A test scans a code by changing the text of the element labelled "Camera". */
function FakeQrScannerView({ onScan }: QrScannerViewProps) {
  return <TextInput aria-label="Camera" onChangeText={onScan} />;
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: async (key: string, value: string) => void items.set(key, value),
    deleteItem: async (key: string) => void items.delete(key),
  };
}

export function createFakeServices(server: FakeServer) {
  return {
    defaultServerUrl: SERVER_URL,
    isCleartextAllowed: false,
    phoneName: 'Pixel 8',
    fetch: server.fetch,
    openSocket: server.openSocket,
    generateId: () => crypto.randomUUID(),
    secureStorage: createFakeSecureStorage(),
    networkMonitor: createFakeMonitor(),
    foregroundMonitor: createFakeMonitor(),
    getLocaleSettings: () => LOCALE_SETTINGS,
    externalApps: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      openDirections: jest.fn().mockResolvedValue(undefined),
      dialNumber: jest.fn().mockResolvedValue(undefined),
      sendSms: jest.fn().mockResolvedValue(undefined),
      openWebPage: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    archiveSharing: {
      downloadArchive: jest.fn().mockResolvedValue('file:///cache/archive.zip'),
      shareArchive: jest.fn().mockResolvedValue(undefined),
      deleteArchives: jest.fn(),
    },
    errorReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    map: fakeMap,
    DateTimePicker: FakeDateTimePicker,
    qrScanner: { permission: createFakePermission(), View: FakeQrScannerView },
    photoPicker: { pickPhoto: jest.fn().mockResolvedValue(null) },
    pushNotifications: createFakePushNotifications(),
    revocationTask: createFakeBackgroundTask(),
    siren: createFakeSiren(),
    voiceAudio: createFakeVoiceAudio(),
    localDatabase: createFakeLocalDatabase(),
    chartRenderer: createFakeChartRenderer(),
    callTransport: createFakeCallTransport(),
  } satisfies PlatformServices;
}
