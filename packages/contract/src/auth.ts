import * as v from 'valibot';
import { UserSchema } from './account';
import { parsePhoneNumber } from './phone-number';
import { IdSchema, InstantSchema } from './primitives';
import { MAX_NAME_LENGTH, normalizeLine, removeSeparators } from './text';
import { MINUTE_MS } from './time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;

const EmailAddressSchema = v.pipe(v.string(), v.maxLength(254), v.rfcEmail(), v.regex(/@.+\../));

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes('@');
}

function parseIdentifier(text: string, regionCode: string | null): string | null {
  const identifier = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  if (!isEmailIdentifier(identifier)) return parsePhoneNumber(identifier, regionCode);
  return v.is(EmailAddressSchema, identifier) ? identifier : null;
}

/** Accepts an e-mail address or phone number as typed, and outputs the lower-case address or the E.164 number. */
export function createIdentifierSchema(regionCode: string | null): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => parseIdentifier(text, regionCode)),
    v.string('Enter an e-mail address, or a phone number with its country code'),
  );
}

export const SignInCodeSchema = v.pipe(
  v.string(),
  v.transform(removeSeparators),
  v.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`),
);

export const ChallengeInputSchema = v.strictObject({ identifier: createIdentifierSchema(null) });
export type ChallengeInput = v.InferOutput<typeof ChallengeInputSchema>;

export const ChallengeSchema = v.object({ challengeId: IdSchema });
export type Challenge = v.InferOutput<typeof ChallengeSchema>;

/** The operating system supplies the name, so a long one is truncated instead of failing the sign-in. */
const PhoneNameSchema = v.pipe(
  v.string(),
  v.transform((name) => Array.from(normalizeLine(name)).slice(0, MAX_NAME_LENGTH).join('') || undefined),
);

export const SessionInputSchema = v.strictObject({
  challengeId: IdSchema,
  code: SignInCodeSchema,
  phoneName: v.optional(PhoneNameSchema),
});
export type SessionInput = v.InferOutput<typeof SessionInputSchema>;

export const SessionSchema = v.object({ token: v.string(), user: UserSchema });
export type Session = v.InferOutput<typeof SessionSchema>;

export const SessionSummarySchema = v.object({
  id: IdSchema,
  phoneName: v.nullable(v.string()),
  /** True for the session of the request. */
  isCurrent: v.boolean(),
  createdAt: InstantSchema,
  /** Accurate to an hour. */
  lastUsedAt: InstantSchema,
});
export type SessionSummary = v.InferOutput<typeof SessionSummarySchema>;

export const SessionParamsSchema = v.object({ sessionId: IdSchema });

export const SessionUpdateSchema = v.strictObject({ hasNotificationPermission: v.boolean() });
export type SessionUpdate = v.InferOutput<typeof SessionUpdateSchema>;
