import type { ErrorCode } from '@family-safety/contract/errors';

const USER_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  unauthenticated: 'That page was open for too long, so nothing was deleted. Please start again.',
  invalid_input: "We couldn't read that form. Please start again.",
  rate_limited: 'There have been too many tries from your network. Wait a minute, then try again.',
  sign_in_code_incorrect: "That isn't the code we sent. Check the newest e-mail.",
  sign_in_code_expired: 'That code has expired or has been used. Ask for a new one.',
  sign_in_attempts_exhausted: 'That code has had too many wrong tries. Ask for a new one.',
  sign_in_code_limit_reached: "You've asked for too many codes. Try again in an hour.",
  sign_in_locked: 'This account is paused after too many wrong codes. Try again tomorrow, or use the contact below.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a few minutes, or use the contact below.",
  successor_required: 'Choose what should happen to your family.',
};

export function describeFormError(code: ErrorCode): string {
  return USER_ERROR_MESSAGES[code] ?? 'Something went wrong on our side. Please try again.';
}
