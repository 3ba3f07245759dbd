import { MAX_SOS_CONTACTS_PER_DEVICE } from '@family-safety/contract/contacts';
import { MAX_DEVICES_PER_FAMILY } from '@family-safety/contract/devices';
import { MAX_MEMBERS_PER_FAMILY } from '@family-safety/contract/family';
import { MAX_QUIET_BLOCKS_PER_DEVICE } from '@family-safety/contract/quiet-hours';
import { MAX_DAILY_POINTS } from '@family-safety/contract/rewards';
import { MAX_ZONES_PER_DEVICE } from '@family-safety/contract/zones';
import { getErrorCode, type ApiErrorCode } from './api-error';

const GENERAL_MESSAGE = 'Something went wrong on our side. Please try again.';

const USER_ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  unreachable: "We can't reach the server. Check your connection and try again.",
  unexpected_response:
    "The server gave an answer that this app doesn't understand. Check its address, or update the app.",
  invalid_input: "Something you entered wasn't accepted. Check it and try again.",
  unauthenticated: 'You have been signed out. Sign in again to continue.',
  forbidden: 'Only a family admin can do this.',
  not_found: 'This is no longer here. Someone in the family may have removed it.',
  payload_too_large: 'That file is too large. Choose a smaller one.',
  rate_limited: 'That was too many tries in a short time. Wait a minute and try again.',
  internal_error: GENERAL_MESSAGE,

  sign_in_code_incorrect: "That code isn't right. Check the newest e-mail and try again.",
  sign_in_code_expired: 'That code has expired. Ask for a new one.',
  sign_in_attempts_exhausted: 'That was too many wrong tries. Ask for a new code.',
  sign_in_code_limit_reached: "You've asked for 5 codes in the last hour. Use the newest one, or try again later.",
  sign_in_locked: 'Sign-in is paused for this account after too many wrong codes. Try again tomorrow.',
  mail_unavailable: "We couldn't send the e-mail. Check the address, or try again in a few minutes.",
  phone_in_use: 'Another account already signs in with this number.',

  already_in_family: "You're already in a family.",
  invite_code_invalid: "That code isn't right, or it has expired. Ask your family's admin for a new one.",
  invite_attempts_exhausted: 'That was too many wrong codes. Try again in an hour.',
  member_limit_reached: `This family already has ${MAX_MEMBERS_PER_FAMILY} members.`,
  successor_required: 'Choose who takes over the family first.',
  owner_role_fixed: "The family's owner is always an admin.",

  imei_already_bound: 'This watch already belongs to a family. Its admin has to unbind it first.',
  bind_in_progress: 'This watch is already being added. Finish or cancel that first, or try again later.',
  replacement_in_progress: 'This watch is already being replaced. Finish or cancel that from Home.',
  gateway_unavailable: "Your family's server isn't set up for this kind of watch.",
  bind_code_incorrect: "That code isn't right. Check the newest message on the watch.",
  bind_code_not_sent: "The watch hasn't connected yet, so it has no code to show.",
  bind_request_closed: 'This code no longer works. Start again to get a new one.',
  bind_locked: 'Too many wrong codes were tried for this watch. Try again tomorrow.',
  unsupported_by_watch: "This kind of watch can't do that.",
  device_limit_reached: `A family can have up to ${MAX_DEVICES_PER_FAMILY} watches.`,
  device_not_bound: "This watch hasn't joined your family yet.",
  command_limit_reached: 'Many requests are already waiting for this watch. Try again in a few minutes.',
  zone_limit_reached: `This watch already has ${MAX_ZONES_PER_DEVICE} safe zones. Remove one to add another.`,

  media_invalid: "We couldn't read that file. Try another one.",
  media_quota_reached: "Your family's storage is full. Delete some photos to make room.",

  sos_already_resolved: 'Someone in the family has already resolved this SOS.',
  push_token_missing: "This phone isn't set up for notifications yet. Turn them on and try again.",
  watch_powered_off: 'This watch is switched off. It has to be switched on by hand.',
  watch_offline: 'The watch is offline. Try again when it is back online.',
  sos_unresolved: "The watch can't be switched off during an SOS. Resolve the SOS first.",
  call_busy: 'The watch is on another call.',
  call_not_ringing: 'This call has ended, or someone else has answered it.',
  contact_limit_reached: "This watch can't hold any more contacts. Remove one to add another.",
  sos_contact_limit_reached: `Up to ${MAX_SOS_CONTACTS_PER_DEVICE} SOS contacts`,
  alarm_limit_reached: "This watch can't hold any more alarms. Remove one to add another.",
  quiet_block_limit_reached: `This watch can have up to ${MAX_QUIET_BLOCKS_PER_DEVICE} quiet times. Remove one to add another.`,
  daily_points_limit_reached: `You can send up to ${MAX_DAILY_POINTS} points a day to each watch.`,
  points_insufficient: "There aren't enough points for that yet.",

  // Nothing that a parent does causes these.
  command_not_open: GENERAL_MESSAGE,
  id_conflict: GENERAL_MESSAGE,
  imei_mismatch: GENERAL_MESSAGE,
  location_in_future: GENERAL_MESSAGE,
  location_too_old: GENERAL_MESSAGE,
  range_not_satisfiable: GENERAL_MESSAGE,
};

/** Describes any error in the parent's words. */
export function describeError(error: unknown): string {
  return USER_ERROR_MESSAGES[getErrorCode(error)];
}
