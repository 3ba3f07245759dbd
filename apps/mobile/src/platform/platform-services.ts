import type { OpenSocket } from '@family-safety/socket-client/reconnecting-socket';
import { createContext, use, type ComponentType } from 'react';
import type { ArchiveSharing } from './archive-sharing';
import type { BackgroundTask } from './background-task';
import type { CallTransport } from './call-transport';
import type { ChartRenderer } from './chart-renderer';
import type { DateTimePickerProps } from './date-time-picker';
import type { ErrorReporter } from './error-reporter';
import type { ExternalApps } from './external-apps';
import type { LocalDatabase } from './local-database';
import type { LocaleSettings } from './locale-settings';
import type { MapComponents } from './map-view';
import type { ForegroundMonitor, NetworkMonitor } from './monitors';
import type { PhotoPicker } from './photo-picker';
import type { PushNotifications } from './push-notifications';
import type { QrScanner } from './qr-scanner';
import type { SecureStorage } from './secure-storage';
import type { Siren } from './siren';
import type { VoiceAudio } from './voice-audio';

/** Everything that the app needs from its platform. Each entry point hands in its own implementations. */
export interface PlatformServices {
  /** The server that the sign-in screen offers. Null makes the user enter one. */
  defaultServerUrl: string | null;
  /** Whether an http:// server address is accepted. Release builds require https://. */
  isCleartextAllowed: boolean;
  /** Names this phone in the list of signed-in phones. */
  phoneName: string | undefined;
  fetch: (input: RequestInfo, init?: RequestInit) => Promise<Response>;
  openSocket: OpenSocket;
  /** Returns a random UUID. */
  generateId: () => string;
  secureStorage: SecureStorage;
  networkMonitor: NetworkMonitor;
  foregroundMonitor: ForegroundMonitor;
  /** Returns the same object until the app returns to the foreground. */
  getLocaleSettings: () => LocaleSettings;
  externalApps: ExternalApps;
  archiveSharing: ArchiveSharing;
  errorReporter: ErrorReporter;
  /** Null when no map can be shown, as on Android without a Google Maps key. */
  map: MapComponents | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  qrScanner: QrScanner;
  photoPicker: PhotoPicker;
  callTransport: CallTransport;
  chartRenderer: ChartRenderer;
  localDatabase: LocalDatabase;
  voiceAudio: VoiceAudio;
  siren: Siren;
  pushNotifications: PushNotifications;
  /** Runs `sendStoredRevocations`. */
  revocationTask: BackgroundTask;
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext);
  if (!services) throw new Error('usePlatformServices requires a PlatformServicesContext ancestor');
  return services;
}
