import { createApi } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '../errors/api-error';
import { sendApiRequest } from './base-query';

/** Every query provides at least one of these tags. Invalidating all of them refetches everything on screen. */
export const TAG_TYPES = [
  'Me',
  'Sessions',
  'Family',
  'Devices',
  'Zones',
  'Commands',
  'Alerts',
  'Sos',
  'Notifications',
  'Messages',
  'Threads',
  'Calls',
  'WatchSettings',
  'Photos',
  'Health',
  'Rewards',
  'History',
] as const;

/** Each feature adds its endpoints in its `<name>.api.ts`. */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  // The default holds every invalidation while any request is pending, and an upload can take minutes.
  invalidationBehavior: 'immediately',
  catchSchemaFailure: (): ApiError => ({ code: 'unexpected_response' }),
  endpoints: () => ({}),
});
