import type { Member } from '@family-safety/contract/family';
import { findMembership } from '../../authorization/authorization.queries';
import type { Database } from '../../database/database';
import type { UserRow } from '../account/account.tables';
import { getFamilyRow, listMembers } from '../family/family.queries';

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
