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

export const externalApps: ExternalApps = {
  openSettings: () => Linking.openSettings(),
  async openDirections(destination) {
    await Linking.openURL(buildDirectionsUrl(destination));
  },
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
