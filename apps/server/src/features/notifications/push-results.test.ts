import type { Family } from '@family-safety/contract/family';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { registerPushToken } from '../../../test/push';
import { addFamilyMember } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { createLogger } from '../../logger';
import { pushTickets } from './notifications.tables';
import { claimAttempts, createDeliveries } from './push-deliveries.service';
import { recordTickets } from './push-results.service';
import type { PushTicket } from './push-sender';

test('an accepted ticket is stored although recording an earlier failure throws', async ({ server, family }) => {
  const { database, pushSender, clock } = server;
  await registerPushToken(family.admin);
  await registerPushToken(await addFamilyMember(server, family.admin));
  const { id: familyId } = await family.admin.get<Family>('/v1/family');
  const content = { kind: 'test', title: 'Title', body: 'Body', data: { type: 'test' } } as const;
  await createDeliveries(database, [{ familyId, content }], clock.now());
  const attempts = await claimAttempts(database, { isUrgent: true, exceptIds: [] }, clock.now());
  const tickets: PushTicket[] = [
    { status: 'retryable', errorCode: '503' },
    { status: 'accepted', ticketId: 'accepted-ticket' },
  ];
  const logger = createLogger('silent');
  vi.spyOn(logger, 'warn').mockImplementation(() => {
    throw new Error('Failure not recorded');
  });

  const result = recordTickets({ database, pushSender, logger }, attempts, tickets, clock.now());

  await expect(result).rejects.toThrow('Failure not recorded');
  expect(await database.$count(pushTickets, eq(pushTickets.id, 'accepted-ticket'))).toBe(1);
});
