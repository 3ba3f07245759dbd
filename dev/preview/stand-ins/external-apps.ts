import type { ExternalApps } from '@family-safety/mobile/src/platform/external-apps';
import { showSystemNotice } from './system-notice';

export const externalApps: ExternalApps = {
  openSettings: () => showSystemNotice("A phone opens this app's settings."),
  openDirections: ({ lat, lng }) =>
    showSystemNotice(`A phone opens directions to ${lat.toFixed(5)}, ${lng.toFixed(5)}.`),
  dialNumber: (phoneNumber) => showSystemNotice(`A phone dials ${phoneNumber}.`),
  sendSms: (phoneNumber, text) => showSystemNotice(`A phone drafts a text message to ${phoneNumber}: ${text}`),
  openWebPage: (url) => showSystemNotice(`A phone opens ${url} in its browser.`),
  shareText: (text) => showSystemNotice(`A phone opens its share sheet with: ${text}`),
};
