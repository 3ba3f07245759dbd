import * as v from 'valibot';
import { RoleSchema } from './permissions';
import { IdSchema, InstantSchema } from './primitives';
import { NameSchema, removeSeparators } from './text';
import { HOUR_MS } from './time';

export const MAX_MEMBERS_PER_FAMILY = 20;
export const INVITE_CODE_LENGTH = 6;
export const INVITE_CODE_LIFETIME_MS = 48 * HOUR_MS;

const MemberSchema = v.object({
  userId: IdSchema,
  displayName: v.string(),
  role: RoleSchema,
  joinedAt: InstantSchema,
});
export type Member = v.InferOutput<typeof MemberSchema>;

export const FamilySchema = v.object({
  id: IdSchema,
  name: v.string(),
  adminUserId: IdSchema,
  /** The role of the requesting user. */
  role: RoleSchema,
  /** Oldest membership first. */
  members: v.array(MemberSchema),
  /** Present for admins only, like `inviteExpiresAt`. */
  inviteCode: v.optional(v.string()),
  inviteExpiresAt: v.optional(InstantSchema),
});
export type Family = v.InferOutput<typeof FamilySchema>;

export const FamilyInputSchema = v.strictObject({ name: NameSchema });
export type FamilyInput = v.InferOutput<typeof FamilyInputSchema>;

export const InviteCodeSchema = v.pipe(
  v.string(),
  v.transform(removeSeparators),
  v.toUpperCase(),
  v.regex(new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`), `Enter the ${INVITE_CODE_LENGTH}-character invite code`),
);

export const MembershipInputSchema = v.strictObject({ inviteCode: InviteCodeSchema });
export type MembershipInput = v.InferOutput<typeof MembershipInputSchema>;

export const MemberDetailsSchema = v.object({
  ...MemberSchema.entries,
  /** True if one of the member's sessions has a push token and the permission to show notifications. */
  canReceiveAlerts: v.boolean(),
  /** Accurate to an hour. Null if the member has no session. */
  lastActiveAt: v.nullable(InstantSchema),
  /** The member's phone alias. Present for admins only. */
  phone: v.optional(v.nullable(v.string())),
});
export type MemberDetails = v.InferOutput<typeof MemberDetailsSchema>;

export const MemberParamsSchema = v.object({ userId: IdSchema });

export const MemberUpdateSchema = v.strictObject({ role: RoleSchema });

/** What happens to the family when its owner leaves or deletes the account. Any other user sends no body. */
export const SuccessionSchema = v.nullish(
  v.pipe(
    v.strictObject({ successorUserId: v.optional(IdSchema), deleteFamily: v.optional(v.boolean()) }),
    v.check(
      ({ successorUserId, deleteFamily }) => successorUserId === undefined || !deleteFamily,
      'Expected successorUserId or deleteFamily, not both',
    ),
  ),
  {},
);
export type Succession = v.InferOutput<typeof SuccessionSchema>;
