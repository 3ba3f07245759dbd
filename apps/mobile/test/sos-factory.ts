import type { SosAlert } from '@family-safety/contract/sos';
import { buildId, buildInstant, buildLocation, DEVICE_ID } from './factories';

/** An SOS that Mai has just pressed, and that nobody has opened. */
export function buildSosAlert(payload: Partial<SosAlert['payload']> = {}, overrides: Partial<SosAlert> = {}): SosAlert {
  return {
    id: buildId(9100),
    type: 'sos',
    deviceId: DEVICE_ID,
    readBy: [],
    occurredAt: buildInstant(),
    createdAt: buildInstant(),
    payload: {
      pressedAt: buildInstant(),
      pressCount: 1,
      location: buildLocation(),
      isAccuracyAssumed: false,
      openedBy: [],
      respondedBy: [],
      resolution: null,
      ...payload,
    },
    ...overrides,
  };
}
