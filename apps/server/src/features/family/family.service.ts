import { MAX_MEMBERS_PER_FAMILY, type Family, type Member } from '@family-safety/contract/family';
import { hasPermission, type Role } from '@family-safety/contract/permissions';
import { AppError } from '../../app-error';
import { findFamilyAccess, lockFamilyAccess } from '../../authorization/authorization.queries';
import { lockFamilyWithPermission, requireFamilyPermission } from '../../authorization/require-permission';
import { runTransaction, type Database, type Queryable, type Transaction } from '../../database/database';
import { publishEvents, publishFamilyEvent } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { findUserById } from '../account/account.queries';
import type { UserRow } from '../account/account.tables';
import { enqueuePush } from '../notifications/enqueue-push';
import { getFamilyRow, insertFamily, insertMembership, listMembers, updateFamilyRow } from './family.queries';
import type { FamilyRow, MembershipRow } from './family.tables';
import { generateInvite, resolveInviteCode, type InviteAttempt } from './invites.service';
import { MEMBER_JOINED_MAIL_JOB } from './member-joined-mail';

function serializeFamily({ inviteCode, inviteExpiresAt, ...family }: FamilyRow, role: Role, members: Member[]): Family {
  const invite = hasPermission(role, 'manage_members')
    ? { inviteCode, inviteExpiresAt: inviteExpiresAt.toISOString() }
    : {};
  return { ...family, ...invite, role, members };
}

export async function getFamily(database: Queryable, userId: string): Promise<Family> {
  const { familyId, role } = await requireFamilyPermission(database, userId, 'view');
  const [family, members] = await Promise.all([getFamilyRow(database, familyId), listMembers(database, familyId)]);
  return serializeFamily(family, role, members);
}

async function lockUserWithoutFamily(transaction: Transaction, userId: string): Promise<UserRow> {
  lockFamilyAccess(transaction, userId);
  const [user, access] = await Promise.all([findUserById(transaction, userId), findFamilyAccess(transaction, userId)]);
  // The account can have been deleted while this request waited for the lock.
  if (!user) throw new AppError('unauthenticated', `Account deleted: userId=${userId}`);
  if (access) throw new AppError('already_in_family', `User already has a family: userId=${userId}`);
  return user;
}

async function addMember(transaction: Transaction, membership: MembershipRow): Promise<void> {
  const { userId, familyId } = membership;
  await insertMembership(transaction, membership);
  publishEvents(transaction, [
    { type: 'membership_changed', userId, familyId },
    { type: 'family_event', familyId, event: { type: 'family_updated' } },
  ]);
}

export function createFamily(
  database: Database,
  { userId, name, now }: { userId: string; name: string; now: Date },
): Promise<Family> {
  return runTransaction(database, async (transaction) => {
    await lockUserWithoutFamily(transaction, userId);
    const invite = await generateInvite(transaction, now);
    const family = await insertFamily(transaction, { name, adminUserId: userId, ...invite });
    await addMember(transaction, { userId, familyId: family.id, role: 'admin', joinedAt: now });
    return getFamily(transaction, userId);
  });
}

/** Notifies the existing `members` by socket, push and e-mail. */
async function announceNewMember(
  transaction: Transaction,
  jobs: JobQueue,
  { family, user, members }: { family: FamilyRow; user: UserRow; members: Member[] },
): Promise<void> {
  const { id: userId, displayName } = user;
  publishFamilyEvent(transaction, family.id, { type: 'member_joined', userId, displayName });
  await enqueuePush(transaction, jobs, {
    familyId: family.id,
    exceptUserId: userId,
    title: `${displayName} joined ${family.name}`,
    body: 'They can now see where the children are.',
    data: { type: 'member_joined' },
  });
  await jobs.enqueue(
    transaction,
    MEMBER_JOINED_MAIL_JOB,
    members.map((member) => ({ familyId: family.id, joinedUserId: userId, recipientUserId: member.userId })),
  );
}

export async function joinFamily(database: Database, jobs: JobQueue, attempt: InviteAttempt): Promise<Family> {
  const { userId, inviteCode, now } = attempt;
  const joinedFamily = await runTransaction(database, async (transaction) => {
    const user = await lockUserWithoutFamily(transaction, userId);
    const family = await resolveInviteCode(transaction, attempt);
    // Throwing here would roll back the recorded failure.
    if (!family) return null;

    const members = await listMembers(transaction, family.id);
    if (members.length >= MAX_MEMBERS_PER_FAMILY) {
      throw new AppError('member_limit_reached', `Member limit reached: memberCount=${members.length}`);
    }
    await announceNewMember(transaction, jobs, { family, user, members });
    await addMember(transaction, { userId, familyId: family.id, role: 'member', joinedAt: now });
    return serializeFamily(family, 'member', await listMembers(transaction, family.id));
  });
  if (!joinedFamily)
    throw new AppError('invite_code_invalid', `Invite code unknown or expired: inviteCode=${inviteCode}`);
  return joinedFamily;
}

export function renewInviteCode(database: Database, userId: string, now: Date): Promise<Family> {
  return runTransaction(database, async (transaction) => {
    const { familyId } = await lockFamilyWithPermission(transaction, userId, 'manage_members');
    await updateFamilyRow(transaction, familyId, await generateInvite(transaction, now));
    publishFamilyEvent(transaction, familyId, { type: 'family_updated' });
    return getFamily(transaction, userId);
  });
}

export function renameFamily(database: Database, userId: string, name: string): Promise<Family> {
  return runTransaction(database, async (transaction) => {
    const { familyId } = await lockFamilyWithPermission(transaction, userId, 'rename_family');
    await updateFamilyRow(transaction, familyId, { name });
    publishFamilyEvent(transaction, familyId, { type: 'family_updated' });
    return getFamily(transaction, userId);
  });
}
