import {
  FamilySchema,
  MemberDetailsSchema,
  MemberParamsSchema,
  MemberUpdateSchema,
  SuccessionSchema,
} from '@family-safety/contract/family';
import { createListSchema, NoContentSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import type { JobQueue } from '../../scheduler/job-queue';
import { leaveFamily } from './departure.service';
import { changeMemberRole, listFamilyMembers, removeMember } from './members.service';

export function registerMemberRoutes(server: HttpServer, database: Database, jobs: JobQueue): void {
  server.get(
    '/v1/family/members',
    {
      schema: {
        summary: 'List the members, with their last activity and whether they can receive alerts',
        response: { 200: createListSchema(MemberDetailsSchema) },
      },
    },
    async ({ userId }) => ({ items: await listFamilyMembers(database, userId) }),
  );

  server.patch(
    '/v1/family/members/:userId',
    {
      schema: {
        summary: "Change a member's role",
        params: MemberParamsSchema,
        body: MemberUpdateSchema,
        response: { 200: FamilySchema },
      },
    },
    ({ userId, params, body }) => changeMemberRole(database, { userId, memberUserId: params.userId }, body.role),
  );

  server.delete(
    '/v1/family/members/:userId',
    {
      schema: {
        summary: "Remove a member, or leave the family if userId is the user's own",
        params: MemberParamsSchema,
        body: SuccessionSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, params, body, now }, reply) => {
      if (params.userId === userId) await leaveFamily({ database, jobs }, { userId, succession: body, now });
      else await removeMember({ database, jobs }, { userId, memberUserId: params.userId }, now);
      return reply.code(204).send();
    },
  );
}
