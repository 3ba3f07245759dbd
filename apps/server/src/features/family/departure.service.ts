import type { Succession } from '@family-safety/contract/family';
import { AppError } from '../../app-error';
import { findMembership, type FamilyAccess } from '../../authorization/authorization.queries';
import { lockFamilyWithPermission, requirePermission } from '../../authorization/require-permission';
import { runTransaction, type Transaction } from '../../database/database';
import { publishEvents, publishFamilyEvent } from '../../realtime/events';
import { deleteJobsReferencing, type JobQueue } from '../../scheduler/job-queue';
import type { ServerContext } from '../../server-context';
import { endUserCalls } from '../calls/call-lifecycle.service';
import { eraseDevice } from '../devices/devices.service';
import {
  deleteFamilyRow,
  deleteMembership,
  listMembers,
  lockFamilyDevices,
  updateFamilyRow,
  updateMemberRole,
} from './family.queries';
import { generateInvite } from './invites.service';
import { MEMBERSHIP_MAIL_JOB } from './membership-mail';

export type DepartureDependencies = Pick<ServerContext, 'database' | 'jobs'>;

export interface DepartureRequest {
  userId: string;
  succession: Succession;
  now: Date;
}

async function revokeMembership(transaction: Transaction, jobs: JobQueue, userId: string, now: Date): Promise<void> {
  // The calls end first, so that the user's sockets receive `call_updated` before they leave the family.
  await endUserCalls(transaction, jobs, userId, now);
  await deleteMembership(transaction, userId);
  publishEvents(transaction, [
    { type: 'membership_changed', userId, familyId: null },
    { type: 'user_event', userId, event: { type: 'family_updated' } },
  ]);
}

/** Also renews the invite code, which the member may know. The caller holds the family's lock. */
export async function endMembership(
  transaction: Transaction,
  jobs: JobQueue,
  { userId, familyId }: FamilyAccess,
  now: Date,
): Promise<void> {
  await revokeMembership(transaction, jobs, userId, now);
  await updateFamilyRow(transaction, familyId, await generateInvite(transaction, now));
  publishFamilyEvent(transaction, familyId, { type: 'family_updated' });
}

/** Retention deletes the histories and files of the family's devices. */
async function eraseFamily(transaction: Transaction, jobs: JobQueue, owner: FamilyAccess, now: Date): Promise<void> {
  const devices = await lockFamilyDevices(transaction, owner.familyId);
  const members = await listMembers(transaction, owner.familyId);
  for (const { userId } of members) await revokeMembership(transaction, jobs, userId, now);
  for (const device of devices) await eraseDevice(transaction, device, now);
  await deleteFamilyRow(transaction, owner.familyId);
  deleteJobsReferencing(transaction, owner.familyId);

  const otherMembers = members.filter(({ userId }) => userId !== owner.userId);
  await jobs.enqueue(
    transaction,
    MEMBERSHIP_MAIL_JOB,
    otherMembers.map(({ userId }) => ({ userId, change: 'family_deleted' as const })),
  );
}

async function transferOwnership(
  transaction: Transaction,
  jobs: JobQueue,
  owner: FamilyAccess,
  successorUserId: string | undefined,
): Promise<void> {
  const successor = successorUserId === undefined ? undefined : await findMembership(transaction, successorUserId);
  if (successor?.familyId !== owner.familyId || successor.userId === owner.userId) {
    throw new AppError(
      'successor_required',
      `Invalid successorUserId: expected another member's id, or deleteFamily=true; received ${String(successorUserId)}`,
    );
  }
  await updateMemberRole(transaction, successor.userId, 'admin');
  await updateFamilyRow(transaction, owner.familyId, { adminUserId: successor.userId });
  await jobs.enqueue(transaction, MEMBERSHIP_MAIL_JOB, [{ userId: successor.userId, change: 'became_owner' }]);
}

/** The caller holds the family's lock. */
export async function applyDeparture(
  transaction: Transaction,
  jobs: JobQueue,
  access: FamilyAccess,
  { succession: { deleteFamily, successorUserId }, now }: Omit<DepartureRequest, 'userId'>,
): Promise<void> {
  if (deleteFamily) {
    requirePermission(access.accessLevel, 'delete_family');
    await eraseFamily(transaction, jobs, access, now);
    return;
  }
  if (successorUserId !== undefined) requirePermission(access.accessLevel, 'manage_admins');
  if (access.accessLevel === 'owner') await transferOwnership(transaction, jobs, access, successorUserId);
  await endMembership(transaction, jobs, access, now);
}

export function leaveFamily({ database, jobs }: DepartureDependencies, request: DepartureRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const access = await lockFamilyWithPermission(transaction, request.userId, 'view');
    await applyDeparture(transaction, jobs, access, request);
  });
}
