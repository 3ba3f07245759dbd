import {
  CallEndInputSchema,
  CallInputSchema,
  CallParamsSchema,
  CallSchema,
  JoinedCallSchema,
} from '@family-safety/contract/calls';
import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { createListSchema, NoContentSchema } from '@family-safety/contract/primitives';
import type { HttpServer } from '../../http/http-server';
import type { CallDependencies } from './call-lifecycle.service';
import { answerCall, declineCall, getCall, leaveCall, listCalls, listIncomingCalls, placeCall } from './calls.service';

export function registerCallRoutes(server: HttpServer, dependencies: CallDependencies): void {
  const { database } = dependencies;

  server.post(
    '/v1/devices/:deviceId/calls',
    {
      schema: {
        summary: 'Call a watch',
        params: DeviceParamsSchema,
        body: CallInputSchema,
        response: { 201: JoinedCallSchema },
      },
    },
    async ({ userId, sessionId, params, body, now }, reply) =>
      reply.code(201).send(await placeCall(dependencies, { userId, sessionId, ...params }, body.kind, now)),
  );

  server.get(
    '/v1/devices/:deviceId/calls',
    {
      schema: {
        summary: 'List the 50 newest calls, newest first',
        params: DeviceParamsSchema,
        response: { 200: createListSchema(CallSchema) },
      },
    },
    async ({ userId, params }) => ({ items: await listCalls(database, { userId, ...params }) }),
  );

  server.get(
    '/v1/me/incoming-calls',
    {
      schema: {
        summary: 'List the calls that are ringing for the user, oldest first',
        response: { 200: createListSchema(CallSchema) },
      },
    },
    async ({ userId }) => ({ items: await listIncomingCalls(database, userId) }),
  );

  server.get(
    '/v1/calls/:callId',
    { schema: { summary: 'Get a call', params: CallParamsSchema, response: { 200: CallSchema } } },
    ({ userId, sessionId, params }) => getCall(database, { userId, sessionId, ...params }),
  );

  server.post(
    '/v1/calls/:callId/answer',
    {
      schema: { summary: 'Answer a call from a watch', params: CallParamsSchema, response: { 200: JoinedCallSchema } },
    },
    ({ userId, sessionId, params, now }) => answerCall(dependencies, { userId, sessionId, ...params }, now),
  );

  server.post(
    '/v1/calls/:callId/decline',
    {
      schema: {
        summary: 'Decline a call from a watch, for this user only',
        params: CallParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, sessionId, params, now }, reply) => {
      await declineCall(dependencies, { userId, sessionId, ...params }, now);
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/calls/:callId/end',
    {
      schema: {
        summary: 'End a call that this session has placed or answered',
        params: CallParamsSchema,
        body: CallEndInputSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ userId, sessionId, params, body, now }, reply) => {
      await leaveCall(dependencies, { userId, sessionId, ...params }, body.reason, now);
      return reply.code(204).send();
    },
  );
}
