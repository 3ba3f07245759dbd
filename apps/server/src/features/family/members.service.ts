import type { Family, MemberDetails } from '@family-safety/contract/family';
import { getRemovalPermission, hasPermission, type Role } from '@family-safety/contract/permissions';
import { AppError } from '../../app-error';
import {
  lockFamilyWithPermission,
  requireFamilyMember,
  requireFamilyPermission,
  requirePermission,
} from '../../authorization/require-permission';
import { runTransaction, type Database } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { endMembership, type DepartureDependencies } from './departure.service';
import { listMemberDetails, updateMemberRole } from './family.queries';
import { getFamily } from './family.service';
import { MEMBERSHIP_MAIL_JOB } from './membership-mail';

/** A request by `userId` that concerns the member `memberUserId`. */
interface MemberRequest {
  userId: string;
  memberUserId: string;
}

export async function listFamilyMembers(database: Database, userId: string): Promise<MemberDetails[]> {
  const { familyId, accessLevel } = await requireFamilyPermission(database, userId, 'view');
  const members = await listMemberDetails(database, familyId);
  if (hasPermission(accessLevel, 'manage_members')) return members;
  return members.map((member) => ({ ...member, phone: undefined }));
}

export function changeMemberRole(
  database: Database,
  { userId, memberUserId }: MemberRequest,
  role: Role,
): Promise<Family> {
  return runTransaction(database, async (transaction) => {
    const { familyId } = await lockFamilyWithPermission(transaction, userId, 'manage_admins');
    const member = await requireFamilyMember(transaction, familyId, memberUserId);
    if (member.accessLevel === 'owner' && role !== 'admin')
      throw new AppError('owner_role_fixed', `Invalid role for the owner: expected admin, received ${role}`);
    await updateMemberRole(transaction, memberUserId, role);
    publishEvents(transaction, [
      { type: 'role_changed', userId: memberUserId, role },
      { type: 'family_event', familyId, event: { type: 'family_updated' } },
    ]);
    return getFamily(transaction, userId);
  });
}

/** `memberUserId` is another user's id. `leaveFamily` ends the user's own membership. */
export function removeMember(
  { database, jobs }: DepartureDependencies,
  { userId, memberUserId }: MemberRequest,
  now: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { familyId, accessLevel } = await lockFamilyWithPermission(transaction, userId, 'manage_members');
    const member = await requireFamilyMember(transaction, familyId, memberUserId);
    requirePermission(accessLevel, getRemovalPermission(member.role));
    await endMembership(transaction, jobs, member, now);
    await jobs.enqueue(transaction, MEMBERSHIP_MAIL_JOB, [{ userId: memberUserId, change: 'removed' }]);
  });
}
