import { findFamilyAccess, lockFamilyAccess } from '../../authorization/authorization.queries';
import { runTransaction, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { deleteFinishedJobsReferencing, deleteJobsReferencing, type JobQueue } from '../../scheduler/job-queue';
import { deleteUserSessions } from '../auth/sessions.queries';
import { deleteAccountChallenges } from '../auth/sign-in.queries';
import { applyDeparture, type DepartureDependencies, type DepartureRequest } from '../family/departure.service';
import { listMembers } from '../family/family.queries';
import { lockUserRow, markUserDeleted } from './account.queries';
import type { UserRow } from './account.tables';
import { deleteSentPushesWithMemberName } from './delete-account.queries';

async function leaveFamilyIfMember(
  transaction: Transaction,
  jobs: JobQueue,
  { userId, succession, now }: DepartureRequest,
): Promise<void> {
  lockFamilyAccess(transaction, userId);
  const access = await findFamilyAccess(transaction, userId);
  if (!access) return;

  const members = await listMembers(transaction, access.familyId);
  // A request that names a successor never deletes the family, even if that successor has just left.
  const isFamilyAbandoned = members.length === 1 && succession.successorUserId === undefined;
  await applyDeparture(transaction, jobs, access, {
    succession: isFamilyAbandoned ? { deleteFamily: true } : succession,
    now,
  });
  if (isFamilyAbandoned || succession.deleteFamily) return;

  // The text of the family's recent pushes can contain the user's name.
  await deleteSentPushesWithMemberName(transaction, access.familyId);
  deleteFinishedJobsReferencing(transaction, access.familyId);
}

/** Ends the user's sessions, and frees the e-mail address and the phone number. */
async function closeAccount(
  transaction: Transaction,
  { id: userId, authId, phone }: UserRow,
  now: Date,
): Promise<void> {
  const sessions = await deleteUserSessions(transaction, userId);
  publishEvents(
    transaction,
    sessions.map(({ id }) => ({ type: 'session_revoked', userId, sessionId: id })),
  );
  await deleteAccountChallenges(transaction, authId);
  if (phone !== null) await deleteAccountChallenges(transaction, phone);
  deleteJobsReferencing(transaction, userId);
  await markUserDeleted(transaction, userId, now);
}

/**
 * A sole member's family is deleted too. An owner of a larger family needs a `succession`. The user's records are left
 * to `eraseDeletedUsers`, because this transaction holds the locks of the family and its devices.
 */
export function deleteAccount({ database, jobs }: DepartureDependencies, request: DepartureRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await leaveFamilyIfMember(transaction, jobs, request);
    const user = await lockUserRow(transaction, request.userId);
    // `user` is undefined if the account has been erased after a concurrent request.
    if (user) await closeAccount(transaction, user, request.now);
  });
}
