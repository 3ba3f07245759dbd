import type { Coordinates } from '@family-safety/contract/geometry';
import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps } from '../platform/external-apps';

/** Each https: link opens its maps app if that is installed, and a web page otherwise. */
function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Messages on iOS expects `&` before `body`, where RFC 5724 and Android have `?`. */
function buildSmsUrl(phoneNumber: string, text: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phoneNumber}${separator}body=${encodeURIComponent(text)}`;
}

export const externalApps: ExternalApps = {
  openSettings: () => Linking.openSettings(),
  async openDirections(destination) {
    await Linking.openURL(buildDirectionsUrl(destination));
  },
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
  async sendSms(phoneNumber, text) {
    await Linking.openURL(buildSmsUrl(phoneNumber, text));
  },
  async openWebPage(url) {
    await Linking.openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
