import { buildDevice, buildFamily, buildUser } from './factories';
import type { FakeResponse } from './fake-server';

/** An admin whose family has one watch and no other data. */
export function buildDefaultResponses(): Record<string, FakeResponse> {
  return {
    'GET /v1/me': buildUser(),
    'GET /v1/family': buildFamily(),
    'GET /v1/devices': { items: [buildDevice()] },
    'GET /v1/watch-gateways': { items: [] },
    'GET /v1/devices/*/timeline': { items: [] },
    'GET /v1/devices/*/zones': { items: [] },
    'GET /v1/devices/*/commands': { items: [] },
    'GET /v1/alerts': { items: [], nextCursor: null },
    'GET /v1/alerts/unread-count': { unreadCount: 0 },
    'GET /v1/sos/unresolved': { items: [] },
    'GET /v1/threads': { items: [] },
    'GET /v1/devices/*/messages': { items: [], nextCursor: null },
    'PUT /v1/me/push-token': null,
  };
}
