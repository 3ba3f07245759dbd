import { and, eq, gt, lte, sum } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { signInChallenges, type SignInChallengeRow } from './auth.tables';

export async function insertChallenge(
  database: Queryable,
  challenge: typeof signInChallenges.$inferInsert,
): Promise<void> {
  await database.insert(signInChallenges).values(challenge);
}

export async function findChallenge(database: Queryable, challengeId: string): Promise<SignInChallengeRow | undefined> {
  const [challenge] = await database.select().from(signInChallenges).where(eq(signInChallenges.id, challengeId));
  return challenge;
}

export async function findOperatorChallenge(
  database: Queryable,
  accountKey: string,
): Promise<SignInChallengeRow | undefined> {
  const [challenge] = await database
    .select()
    .from(signInChallenges)
    .where(and(eq(signInChallenges.accountKey, accountKey), eq(signInChallenges.isIssuedByOperator, true)));
  return challenge;
}

export async function updateChallenge(
  database: Queryable,
  challengeId: string,
  update: Partial<SignInChallengeRow>,
): Promise<void> {
  await database.update(signInChallenges).set(update).where(eq(signInChallenges.id, challengeId));
}

export async function deleteChallenge(database: Queryable, challengeId: string): Promise<void> {
  await database.delete(signInChallenges).where(eq(signInChallenges.id, challengeId));
}

export async function countChallengesSince(database: Queryable, accountKey: string, since: Date): Promise<number> {
  return database.$count(
    signInChallenges,
    and(eq(signInChallenges.accountKey, accountKey), gt(signInChallenges.createdAt, since)),
  );
}

export async function countFailuresSince(database: Queryable, accountKey: string, since: Date): Promise<number> {
  const rows = await database
    .select({ failureCount: sum(signInChallenges.failureCount) })
    .from(signInChallenges)
    .where(and(eq(signInChallenges.accountKey, accountKey), gt(signInChallenges.createdAt, since)));
  return Number(getSingleRow(rows).failureCount ?? 0);
}

export async function deleteChallengesBefore(database: Queryable, cutoff: Date): Promise<void> {
  await database.delete(signInChallenges).where(lte(signInChallenges.createdAt, cutoff));
}

export async function deleteAccountChallenges(database: Queryable, accountKey: string): Promise<void> {
  await database.delete(signInChallenges).where(eq(signInChallenges.accountKey, accountKey));
}
