import type { Contact } from '@family-safety/contract/contacts';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { DeviceSummary } from '../devices/device-summary';

interface DialConditions {
  /** Undefined if the watch's settings have failed to load. */
  contacts: Contact[] | undefined;
  isQuietNow: boolean;
  /** Whether SOS was pressed within `SOS_UNMUTE_DURATION_MS`. */
  hasRecentSos: boolean;
  /** The user's phone alias. The app cannot read the number of the phone's own SIM card. */
  userPhone: string | null;
}

/** "Mum, Dad or Hoa". Hermes has no `Intl.ListFormat`. */
function joinContactNames(contacts: Contact[]): string {
  const names = contacts.map(({ name }) => name);
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} or ${lastName}` : lastName;
}

/** Says why the user's phone call to `device.simNumber` may not ring the watch. Null if no reason is known. */
export function describeDialWarning(
  device: DeviceSummary,
  { contacts, isQuietNow, hasRecentSos, userPhone }: DialConditions,
): string | null {
  const { hasCallerAllowList, hasCallsInQuietHours, maxContacts } = getCapabilities(device);
  if (device.simNumber === null) return "We don't have the watch's SIM number, so the app can't call it.";
  if (isQuietNow && !hasCallsInQuietHours) return 'Quiet hours are on, so the watch may block every call.';
  if (!contacts) return hasCallerAllowList ? 'The watch may only take calls from its contacts.' : null;

  const watchContacts = contacts.slice(0, maxContacts);
  const mutesOtherCallers = isQuietNow && !hasRecentSos;
  const isLimitedToContacts = watchContacts.length > 0 && (hasCallerAllowList || mutesOtherCallers);
  if (!isLimitedToContacts || watchContacts.some(({ phone }) => phone === userPhone)) return null;
  return `The watch may only take calls from ${joinContactNames(watchContacts)}.`;
}
