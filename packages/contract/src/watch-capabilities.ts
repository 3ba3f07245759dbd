import { MAX_ALARMS_PER_DEVICE } from './alarms';
import { MAX_CONTACTS_PER_DEVICE } from './contacts';
import { BIND_TIMEOUT_MS, type WatchProtocol } from './devices';
import { MAX_NAME_LENGTH } from './text';
import { MINUTE_MS } from './time';

/** Everything in which watches differ. Features read these values, and never compare `protocol` with a name. */
export interface WatchCapabilities {
  isEncrypted: boolean;
  /** Whether the watch can identify itself with only 10 digits of its IMEI. */
  hasShortId: boolean;
  /** `prompt`: the wearer confirms on the watch. `code`: the watch is set up by SMS, and shows a code to type in. */
  bindMethod: 'prompt' | 'code';
  bindTimeoutMs: number;
  /**
   * Whether a watch that was unbound while offline erases the family's settings by itself at its next connection.
   * Otherwise the server erases them, if that connection is within 30 days.
   */
  hasErasureOnReconnect: boolean;
  /** Voice and video calls through the server. Without them, a call dials `simNumber`. */
  hasInAppCalls: boolean;
  hasReadReceipts: boolean;
  /** Every watch counts steps. */
  hasSleepAndExercise: boolean;
  hasStepGoalScreen: boolean;
  hasAlarmLabels: boolean;
  /** Whether the watch can reject every caller who is not a contact, once it has a contact. */
  hasCallerAllowList: boolean;
  /** Whether the calls of contacts ring during quiet hours. */
  hasCallsInQuietHours: boolean;
  /** Otherwise the watch dials its SOS contacts only if the server does not acknowledge the SOS. */
  hasCallOnEverySos: boolean;
  /** Whether the watch is known to show and sound a remote photo. */
  hasPhotoNotice: boolean;
  /** Whether the watch celebrates a reward and shows the goal. Without it, the watch shows only the balance. */
  hasRewardScreen: boolean;
  maxContacts: number;
  /** The watch shows this many characters of a longer name. */
  maxContactNameLength: number;
  maxAlarms: number;
}

export const WATCH_CAPABILITIES: Record<WatchProtocol, WatchCapabilities> = {
  json: {
    isEncrypted: true,
    hasShortId: false,
    bindMethod: 'prompt',
    bindTimeoutMs: BIND_TIMEOUT_MS,
    hasErasureOnReconnect: true,
    hasInAppCalls: true,
    hasReadReceipts: true,
    hasSleepAndExercise: true,
    hasStepGoalScreen: true,
    hasAlarmLabels: true,
    hasCallerAllowList: false,
    hasCallsInQuietHours: true,
    hasCallOnEverySos: false,
    hasPhotoNotice: true,
    hasRewardScreen: true,
    maxContacts: MAX_CONTACTS_PER_DEVICE,
    maxContactNameLength: MAX_NAME_LENGTH,
    maxAlarms: MAX_ALARMS_PER_DEVICE,
  },
  setracker: {
    isEncrypted: false,
    hasShortId: true,
    bindMethod: 'code',
    // These watches take up to 8 minutes to connect to a new server address.
    bindTimeoutMs: 15 * MINUTE_MS,
    hasErasureOnReconnect: false,
    hasInAppCalls: false,
    hasReadReceipts: false,
    hasSleepAndExercise: false,
    hasStepGoalScreen: false,
    hasAlarmLabels: false,
    hasCallerAllowList: true,
    hasCallsInQuietHours: false,
    hasCallOnEverySos: true,
    hasPhotoNotice: false,
    hasRewardScreen: false,
    maxContacts: 10,
    maxContactNameLength: 10,
    maxAlarms: 3,
  },
};

export function getCapabilities({ protocol }: { protocol: WatchProtocol }): WatchCapabilities {
  return WATCH_CAPABILITIES[protocol];
}
