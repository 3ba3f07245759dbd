import * as v from 'valibot';

/** Every error code of the HTTP API and the watch protocol, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,

  sign_in_code_incorrect: 400,
  sign_in_code_expired: 400,
  sign_in_attempts_exhausted: 429,
  sign_in_code_limit_reached: 429,
  sign_in_locked: 429,
  mail_unavailable: 503,
  phone_in_use: 409,

  already_in_family: 409,
  invite_code_invalid: 404,
  invite_attempts_exhausted: 429,
  member_limit_reached: 409,
  successor_required: 409,
  owner_role_fixed: 409,

  imei_already_bound: 409,
  bind_in_progress: 409,
  device_limit_reached: 409,
  device_not_bound: 409,
  imei_mismatch: 400,
  replacement_in_progress: 409,
  gateway_unavailable: 409,
  bind_code_incorrect: 400,
  bind_code_not_sent: 409,
  bind_request_closed: 409,
  bind_locked: 429,
  unsupported_by_watch: 409,

  command_limit_reached: 409,

  location_in_future: 400,
  location_too_old: 400,
  zone_limit_reached: 409,

  media_invalid: 400,
  media_quota_reached: 409,
  range_not_satisfiable: 416,

  sos_already_resolved: 409,
  push_token_missing: 409,
  watch_powered_off: 409,
  watch_offline: 409,
  sos_unresolved: 409,
  command_not_open: 409,
  id_conflict: 409,
  call_busy: 409,
  call_not_ringing: 409,
  contact_limit_reached: 409,
  sos_contact_limit_reached: 409,
  alarm_limit_reached: 409,
  quiet_block_limit_reached: 409,
  daily_points_limit_reached: 409,
  points_insufficient: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

/** `code` is any string, so that an older client can parse an error that a newer server has added. */
export const ErrorResponseSchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });
export type ErrorResponse = v.InferOutput<typeof ErrorResponseSchema>;
