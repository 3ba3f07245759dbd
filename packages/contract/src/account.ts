import * as v from 'valibot';
import { createPhoneNumberSchema } from './phone-number';
import { IdSchema, InstantSchema } from './primitives';
import { NameSchema } from './text';

export const UserSchema = v.object({
  id: IdSchema,
  /** The account's e-mail address, in lower case. */
  authId: v.string(),
  displayName: v.string(),
  /** A sign-in alias in E.164 format. Its codes go to the address in `authId`. */
  phone: v.nullable(v.string()),
  createdAt: InstantSchema,
});
export type User = v.InferOutput<typeof UserSchema>;

export const UserUpdateSchema = v.strictObject({
  displayName: v.optional(NameSchema),
  phone: v.optional(v.nullable(createPhoneNumberSchema(null))),
});
export type UserUpdate = v.InferOutput<typeof UserUpdateSchema>;
