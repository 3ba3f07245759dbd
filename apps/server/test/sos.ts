import type { SosAlert } from '@family-safety/contract/sos';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import type { FamilyWithWatch } from './scenarios';

/** Sends an SOS, waits for its acknowledgement, and returns the watch's unresolved alert. */
export async function pressSos(
  { admin, watch, deviceId }: FamilyWithWatch,
  fields: Partial<UplinkOfType<'sos'>> = {},
): Promise<SosAlert> {
  const result = await watch.client.send({ type: 'sos', ...fields });
  const alerts = await admin.list<SosAlert>('/v1/sos/unresolved');
  const alert = alerts.find((unresolvedAlert) => unresolvedAlert.deviceId === deviceId);
  if (!alert) throw new Error(`No unresolved SOS: deviceId=${deviceId}, result=${JSON.stringify(result)}`);
  return alert;
}
