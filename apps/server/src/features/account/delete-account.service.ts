import { findFamilyAccess, lockFamilyAccess } from '../../authorization/authorization.queries';
import { runTransaction, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { deleteFinishedJobsReferencing, deleteJobsReferencing, type JobQueue } from '../../scheduler/job-queue';
import { listUserSessions } from '../auth/sessions.queries';
import { deleteAccountChallenges } from '../auth/sign-in.queries';
import { applyDeparture, type DepartureDependencies, type DepartureRequest } from '../family/departure.service';
import { listMembers } from '../family/family.queries';
import { deleteUserRow, lockUserRow } from './account.queries';
import type { UserRow } from './account.tables';
import {
  clearUserRewardNotes,
  deleteSentPushesWithMemberName,
  deleteUserMessages,
  removeUserReferences,
} from './delete-account.queries';

async function leaveFamilyIfMember(
  transaction: Transaction,
  jobs: JobQueue,
  { userId, succession, now }: DepartureRequest,
): Promise<void> {
  await lockFamilyAccess(transaction, userId);
  const access = await findFamilyAccess(transaction, userId);
  if (!access) return;

  const members = await listMembers(transaction, access.familyId);
  // A request that names a successor never deletes the family, even if that successor has just left.
  const isFamilyAbandoned = members.length === 1 && succession.successorUserId === undefined;
  await applyDeparture(transaction, jobs, access, {
    succession: isFamilyAbandoned ? { deleteFamily: true } : succession,
    now,
  });

  // The text of the family's recent pushes can contain the user's name.
  await deleteSentPushesWithMemberName(transaction, access.familyId);
  await deleteFinishedJobsReferencing(transaction, access.familyId);
}

async function eraseUser(transaction: Transaction, { id: userId, authId, phone }: UserRow): Promise<void> {
  const sessions = await listUserSessions(transaction, userId);
  publishEvents(
    transaction,
    sessions.map(({ id }) => ({ type: 'session_revoked', userId, sessionId: id })),
  );
  await deleteUserMessages(transaction, userId);
  await clearUserRewardNotes(transaction, userId);
  await removeUserReferences(transaction, userId);
  await deleteAccountChallenges(transaction, authId);
  if (phone !== null) await deleteAccountChallenges(transaction, phone);
  await deleteJobsReferencing(transaction, userId);
  await deleteUserRow(transaction, userId);
}

/** A sole member's family is deleted too. An owner of a larger family needs a `succession`. */
export function deleteAccount({ database, jobs }: DepartureDependencies, request: DepartureRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await leaveFamilyIfMember(transaction, jobs, request);
    const user = await lockUserRow(transaction, request.userId);
    // `user` is undefined if a concurrent request has deleted the account.
    if (user) await eraseUser(transaction, user);
  });
}
