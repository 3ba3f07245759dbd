import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { createPageSchema, NoContentSchema } from '@family-safety/contract/primitives';
import {
  RedemptionInputSchema,
  RewardEntrySchema,
  RewardGoalInputSchema,
  RewardGoalSchema,
  RewardInputSchema,
  RewardSummarySchema,
} from '@family-safety/contract/rewards';
import { SequencePageQuerySchema } from '@family-safety/contract/sequence-cursor';
import type { Database } from '../../database/database';
import type { HttpServer } from '../../http/http-server';
import { redeemPoints, sendPoints, setRewardGoal } from './reward-changes.service';
import { getRewardSummary, listRewardEntries } from './rewards.service';

export function registerRewardRoutes(server: HttpServer, database: Database): void {
  server.get(
    '/v1/devices/:deviceId/rewards',
    {
      schema: {
        summary: "List a child's rewards and redemptions, newest first",
        params: DeviceParamsSchema,
        querystring: SequencePageQuerySchema,
        response: { 200: createPageSchema(RewardEntrySchema) },
      },
    },
    ({ userId, params, query }) => listRewardEntries(database, { userId, ...params }, query.cursor),
  );

  server.get(
    '/v1/devices/:deviceId/rewards/summary',
    {
      schema: {
        summary: "Get a child's goal, and the points that the caller can still send today",
        params: DeviceParamsSchema,
        response: { 200: RewardSummarySchema },
      },
    },
    ({ userId, params, now }) => getRewardSummary(database, { userId, ...params }, now),
  );

  server.post(
    '/v1/devices/:deviceId/rewards',
    {
      schema: {
        summary: 'Send points',
        params: DeviceParamsSchema,
        body: RewardInputSchema,
        response: { 201: RewardEntrySchema },
      },
    },
    async ({ userId, params, body, now }, reply) =>
      reply.code(201).send(await sendPoints(database, { userId, ...params }, body, now)),
  );

  server.post(
    '/v1/devices/:deviceId/rewards/redemptions',
    {
      schema: {
        summary: 'Redeem points',
        params: DeviceParamsSchema,
        body: RedemptionInputSchema,
        response: { 201: RewardEntrySchema },
      },
    },
    async ({ userId, params, body, now }, reply) =>
      reply.code(201).send(await redeemPoints(database, { userId, ...params }, body, now)),
  );

  server.put(
    '/v1/devices/:deviceId/rewards/goal',
    {
      schema: {
        summary: 'Set the goal that a child saves for',
        params: DeviceParamsSchema,
        body: RewardGoalInputSchema,
        response: { 200: RewardGoalSchema },
      },
    },
    async ({ userId, params, body }) => {
      await setRewardGoal(database, { userId, ...params }, body);
      return body;
    },
  );

  server.delete(
    '/v1/devices/:deviceId/rewards/goal',
    { schema: { summary: "Remove a child's goal", params: DeviceParamsSchema, response: { 204: NoContentSchema } } },
    async ({ userId, params }, reply) => {
      await setRewardGoal(database, { userId, ...params }, null);
      return reply.code(204).send();
    },
  );
}
