import type { User, UserUpdate } from '@family-safety/contract/account';
import { AppError } from '../../app-error';
import { findMembership } from '../../authorization/authorization.queries';
import { runTransaction, type Database } from '../../database/database';
import { isConstraintViolation } from '../../database/results';
import { publishFamilyEvent } from '../../realtime/events';
import { getUser, updateUserRow } from './account.queries';
import { UNIQUE_PHONE_CONSTRAINT } from './account.tables';

export function getProfile(database: Database, userId: string): Promise<User> {
  return getUser(database, userId);
}

export function updateProfile(database: Database, userId: string, update: UserUpdate): Promise<User> {
  return runTransaction(database, async (transaction) => {
    try {
      await updateUserRow(transaction, userId, update);
    } catch (error) {
      if (!isConstraintViolation(error, UNIQUE_PHONE_CONSTRAINT)) throw error;
      throw new AppError('phone_in_use', `Phone number belongs to another account: phone=${String(update.phone)}`);
    }
    const membership = await findMembership(transaction, userId);
    if (membership) publishFamilyEvent(transaction, membership.familyId, { type: 'family_updated' });
    return getUser(transaction, userId);
  });
}
