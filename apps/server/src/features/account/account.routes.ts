import { UserSchema, UserUpdateSchema } from '@family-safety/contract/account';
import { SuccessionSchema } from '@family-safety/contract/family';
import { NoContentSchema } from '@family-safety/contract/primitives';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import type { JobQueue } from '../../scheduler/job-queue';
import { getProfile, updateProfile } from './account.service';
import { deleteAccount } from './delete-account.service';

export function registerAccountRoutes(server: HttpServer, database: Database, jobs: JobQueue): void {
  server.get('/v1/me', { schema: { summary: 'Get the signed-in user', response: { 200: UserSchema } } }, ({ userId }) =>
    getProfile(database, userId),
  );

  server.patch(
    '/v1/me',
    {
      schema: {
        summary: 'Change the display name or phone alias',
        body: UserUpdateSchema,
        response: { 200: UserSchema },
      },
    },
    ({ userId, body }) => updateProfile(database, userId, body),
  );

  server.delete(
    '/v1/me',
    { schema: { summary: 'Delete the account', body: SuccessionSchema, response: { 204: NoContentSchema } } },
    async ({ userId, body, now }, reply) => {
      await deleteAccount({ database, jobs }, { userId, succession: body, now });
      return reply.code(204).send();
    },
  );
}
