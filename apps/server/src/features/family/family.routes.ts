import { normalizeIP } from '@fastify/rate-limit';
import { FamilyInputSchema, FamilySchema, MembershipInputSchema } from '@family-safety/contract/family';
import { NoContentSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import type { JobQueue } from '../../scheduler/job-queue';
import { leaveFamily } from './departure.service';
import { createFamily, getFamily, joinFamily, renameFamily, renewInviteCode } from './family.service';

export function registerFamilyRoutes(server: HttpServer, database: Database, jobs: JobQueue): void {
  server.get(
    '/v1/family',
    { schema: { summary: "Get the user's family", response: { 200: FamilySchema } } },
    ({ userId }) => getFamily(database, userId),
  );

  server.post(
    '/v1/family',
    { schema: { summary: 'Create a family', body: FamilyInputSchema, response: { 201: FamilySchema } } },
    async ({ userId, body, now }, reply) =>
      reply.code(201).send(await createFamily(database, { userId, name: body.name, now })),
  );

  server.patch(
    '/v1/family',
    { schema: { summary: 'Rename the family', body: FamilyInputSchema, response: { 200: FamilySchema } } },
    ({ userId, body }) => renameFamily(database, userId, body.name),
  );

  server.delete(
    '/v1/family',
    { schema: { summary: 'Delete the family with all of its records', response: { 204: NoContentSchema } } },
    async ({ userId, now }, reply) => {
      await leaveFamily({ database, jobs }, { userId, succession: { deleteFamily: true }, now });
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/family/members',
    {
      schema: {
        summary: 'Join a family by its invite code',
        body: MembershipInputSchema,
        response: { 201: FamilySchema },
      },
    },
    async ({ userId, ip, body, now }, reply) => {
      const family = await joinFamily(database, jobs, {
        userId,
        clientAddress: normalizeIP(ip),
        inviteCode: body.inviteCode,
        now,
      });
      return reply.code(201).send(family);
    },
  );

  server.post(
    '/v1/family/invite-code',
    { schema: { summary: 'Replace the invite code', response: { 200: FamilySchema } } },
    ({ userId, now }) => renewInviteCode(database, userId, now),
  );
}
