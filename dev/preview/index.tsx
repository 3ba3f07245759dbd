import '@expo/metro-runtime';
import './phone-frame.css';
import { AppRoot } from '@family-safety/mobile/src/app-root';
import type { PlatformServices } from '@family-safety/mobile/src/platform/platform-services';
import { registerRootComponent } from 'expo';
import { simulateFontScale } from './font-scale';
import { archiveSharing } from './stand-ins/archive-sharing';
import { backgroundTask } from './stand-ins/background-task';
import { callTransport } from './stand-ins/call-transport';
import { chartRenderer } from './stand-ins/chart-renderer';
import { DateTimePicker } from './stand-ins/date-time-picker';
import { errorReporter } from './stand-ins/error-reporter';
import { externalApps } from './stand-ins/external-apps';
import { localDatabase } from './stand-ins/local-database';
import { localeSettings } from './stand-ins/locale-settings';
import { MapCircle } from './stand-ins/map-circle';
import { MapMarker } from './stand-ins/map-marker';
import { MapPolyline } from './stand-ins/map-polyline';
import { MapView } from './stand-ins/map-view';
import { foregroundMonitor, networkMonitor } from './stand-ins/monitors';
import { photoPicker } from './stand-ins/photo-picker';
import { pushNotifications } from './stand-ins/push-notifications';
import { qrScanner } from './stand-ins/qr-scanner';
import { secureStorage } from './stand-ins/secure-storage';
import { siren } from './stand-ins/siren';
import { voiceAudio } from './stand-ins/voice-audio';

// The `withoutMap` search parameter previews an Android build that has no Google Maps key.
const hasMap = !new URLSearchParams(location.search).has('withoutMap');

const services: PlatformServices = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  isCleartextAllowed: true,
  phoneName: 'Browser preview',
  fetch: (input, init) => fetch(input, init),
  openSocket: (url) => new WebSocket(url),
  generateId: () => crypto.randomUUID(),
  archiveSharing,
  errorReporter,
  secureStorage,
  networkMonitor,
  foregroundMonitor,
  getLocaleSettings: () => localeSettings,
  externalApps,
  map: hasMap ? { View: MapView, Marker: MapMarker, Circle: MapCircle, Polyline: MapPolyline } : null,
  DateTimePicker,
  qrScanner,
  photoPicker,
  callTransport,
  chartRenderer,
  localDatabase,
  voiceAudio,
  siren,
  pushNotifications,
  revocationTask: backgroundTask,
};

simulateFontScale();
registerRootComponent(() => <AppRoot services={services} />);
