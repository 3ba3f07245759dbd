import type { SessionInput } from '@family-safety/contract/auth';
import type { Member } from '@family-safety/contract/family';
import { findMembership } from '../../authorization/authorization.queries';
import type { Database } from '../../database/database';
import type { UserRow } from '../account/account.tables';
import { findUserByEmailAddress, findUserById } from '../account/account.queries';
import { redeemSignInCode, type ChallengeDependencies } from '../auth/sign-in.service';
import { getFamilyRow, listMembers } from '../family/family.queries';
import { signDeletionToken, verifyDeletionToken } from './deletion-token';

/** What the confirmation page has to explain or ask. */
export interface DeletionPreview {
  emailAddress: string;
  familyName: string | null;
  isOwner: boolean;
  /** The members to whom an owner can hand the family. Empty for any other user. */
  successors: Member[];
}

export async function getDeletionPreview(database: Database, user: UserRow): Promise<DeletionPreview> {
  const membership = await findMembership(database, user.id);
  if (!membership) return { emailAddress: user.authId, familyName: null, isOwner: false, successors: [] };

  const family = await getFamilyRow(database, membership.familyId);
  const isOwner = family.adminUserId === user.id;
  const members = isOwner ? await listMembers(database, family.id) : [];
  const successors = members.filter((member) => member.userId !== user.id);
  return { emailAddress: user.authId, familyName: family.name, isOwner, successors };
}

/** Exchanges a sign-in code for a deletion token. Returns undefined if the code's address has no account. */
export async function startDeletion(
  dependencies: ChallengeDependencies,
  input: SessionInput,
  now: Date,
): Promise<(DeletionPreview & { token: string }) | undefined> {
  const user = await redeemSignInCode(dependencies, input, now, findUserByEmailAddress);
  if (!user) return undefined;
  const token = await signDeletionToken(dependencies.secretKey, user.id, now);
  return { ...(await getDeletionPreview(dependencies.database, user)), token };
}

/** Returns undefined if the account has been deleted since `token` was issued. */
export async function findUserByDeletionToken(
  { database, secretKey }: ChallengeDependencies,
  token: string,
  now: Date,
): Promise<UserRow | undefined> {
  return findUserById(database, await verifyDeletionToken(secretKey, token, now));
}
