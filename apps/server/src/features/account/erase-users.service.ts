import { runTransaction, type Database, type Transaction } from '../../database/database';
import type { Logger } from '../../logger';
import { publishFamilyEvent } from '../../realtime/events';
import { deleteUserRow, listDeletedUsers, lockUserRow } from './account.queries';
import {
  clearUserRewardNotes,
  deleteUserMessages,
  listFamiliesWithUserContent,
  removeUserReferences,
} from './delete-account.queries';

async function eraseUser(transaction: Transaction, userId: string): Promise<void> {
  // Another process may have erased the user since it was listed.
  if (!(await lockUserRow(transaction, userId))) return;
  const families = await listFamiliesWithUserContent(transaction, userId);
  await deleteUserMessages(transaction, userId);
  await clearUserRewardNotes(transaction, userId);
  await removeUserReferences(transaction, userId);
  await deleteUserRow(transaction, userId);
  // The apps then replace their stored copies of that content.
  for (const { familyId } of families)
    publishFamilyEvent(transaction, familyId, { type: 'family_updated', hasErasedContent: true });
}

/** Erases the records and the row of every user whose account has been deleted. */
export async function eraseDeletedUsers(database: Database, logger: Logger): Promise<void> {
  for (const { id } of await listDeletedUsers(database)) {
    await runTransaction(database, (transaction) => eraseUser(transaction, id)).catch((error: unknown) =>
      logger.error({ err: error }, 'Erasing a deleted user failed'),
    );
  }
}
