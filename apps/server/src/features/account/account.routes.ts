import { UserSchema, UserUpdateSchema } from '@family-safety/contract/account';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { getProfile, updateProfile } from './account.service';

export function registerAccountRoutes(server: HttpServer, database: Database): void {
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
}
