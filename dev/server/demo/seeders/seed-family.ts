import { findMembership } from '@family-safety/server/authorization/authorization.queries';
import { findOrInsertUser } from '@family-safety/server/features/account/account.queries';
import { insertMembership } from '@family-safety/server/features/family/family.queries';
import { createFamily, getFamily } from '@family-safety/server/features/family/family.service';
import type { Database } from '@family-safety/server/database/database';
import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import { DEMO_ADMIN, DEMO_FAMILY_NAME, DEMO_MEMBER } from '../demo-profiles';
import type { SeededFamily } from '../seed-context';

export async function seedFamily(database: Database, now: Date): Promise<SeededFamily> {
  const createdAt = addMilliseconds(now, -9 * DAY_MS);
  const admin = await findOrInsertUser(database, { ...DEMO_ADMIN, createdAt });
  const family = (await findMembership(database, admin.id))
    ? await getFamily(database, admin.id)
    : await createFamily(database, { userId: admin.id, name: DEMO_FAMILY_NAME, now: createdAt });

  const joinedAt = addMilliseconds(createdAt, DAY_MS);
  const member = await findOrInsertUser(database, { ...DEMO_MEMBER, createdAt: joinedAt });
  if (!(await findMembership(database, member.id))) {
    await insertMembership(database, { userId: member.id, familyId: family.id, role: 'member', joinedAt });
  }
  return { familyId: family.id, adminUserId: admin.id, memberUserId: member.id };
}
