import { UserSchema } from '@family-safety/contract/account';
import { AlertSchema } from '@family-safety/contract/alerts';
import { MessageSchema, ThreadSchema } from '@family-safety/contract/chat';
import { DeviceSchema, type Device } from '@family-safety/contract/devices';
import { FamilySchema } from '@family-safety/contract/family';
import { HealthDaySchema } from '@family-safety/contract/health';
import { LocationPointSchema } from '@family-safety/contract/locations';
import { NotificationSettingsSchema } from '@family-safety/contract/notifications';
import { createPageSchema } from '@family-safety/contract/primitives';
import { SosAlertSchema } from '@family-safety/contract/sos';
import { TimelineSegmentSchema } from '@family-safety/contract/timeline';
import { WatchSettingsSchema } from '@family-safety/contract/watch-settings';
import { SafeZoneSchema } from '@family-safety/contract/zones';
import * as v from 'valibot';

export interface RetentionScope {
  /** A location from before this time, in Unix milliseconds, is not kept. */
  cutoffMs: number;
  /** The family's watches. Undefined until their list has loaded. */
  deviceIds: string[] | undefined;
}

export interface PersistedEndpoint<Data = unknown> {
  /** Describes the data in RTK Query's cache, after `transformResponse`. */
  schema: v.GenericSchema<unknown, Data>;
  /** Returns the part of `data` that the database may hold. */
  prune?(data: Data, scope: RetentionScope): Data;
}

export function isDeviceRetained(deviceId: string, { deviceIds }: RetentionScope): boolean {
  return deviceIds?.includes(deviceId) ?? true;
}

function defineEndpoint<Data>(endpoint: PersistedEndpoint<Data>): PersistedEndpoint<Data> {
  return endpoint;
}

function pruneAlerts<Item extends { deviceId: string; occurredAt: string }>(
  alerts: Item[],
  scope: RetentionScope,
): Item[] {
  return alerts.filter(
    ({ deviceId, occurredAt }) => isDeviceRetained(deviceId, scope) && Date.parse(occurredAt) >= scope.cutoffMs,
  );
}

function dropExpiredLocation(device: Device, { cutoffMs }: RetentionScope): Device {
  const isExpired = device.lastLocation !== null && Date.parse(device.lastLocation.recordedAt) < cutoffMs;
  return isExpired ? { ...device, lastLocation: null, currentZone: null } : device;
}

/**
 * The queries that work offline, by endpoint name. A result whose argument is a device id, or has `deviceId` or `date`,
 * is deleted whole with that watch or day, and needs no `prune` for either.
 */
export const PERSISTED_ENDPOINTS: Partial<Record<string, PersistedEndpoint>> = {
  getProfile: { schema: UserSchema },
  getNotificationSettings: { schema: NotificationSettingsSchema },
  getFamily: { schema: FamilySchema },
  listDevices: defineEndpoint({
    schema: v.array(DeviceSchema),
    prune: (devices, scope) =>
      devices.filter(({ id }) => isDeviceRetained(id, scope)).map((device) => dropExpiredLocation(device, scope)),
  }),
  listZones: { schema: v.array(SafeZoneSchema) },
  getWatchSettings: { schema: WatchSettingsSchema },
  listRecentHealthDays: { schema: v.array(HealthDaySchema) },
  listAlerts: defineEndpoint({
    schema: v.object({ pages: v.array(createPageSchema(AlertSchema)), pageParams: v.array(v.nullable(v.string())) }),
    prune: ({ pages, pageParams }, scope) => ({
      pages: pages.slice(0, 1).map((page) => ({ ...page, items: pruneAlerts(page.items, scope) })),
      pageParams: pageParams.slice(0, 1),
    }),
  }),
  countUnreadAlerts: { schema: v.number() },
  listUnresolvedSos: defineEndpoint({ schema: v.array(SosAlertSchema), prune: pruneAlerts }),
  listThreads: defineEndpoint({
    schema: v.array(ThreadSchema),
    prune: (threads, scope) => threads.filter(({ deviceId }) => isDeviceRetained(deviceId, scope)),
  }),
  listMessages: { schema: createPageSchema(MessageSchema) },
  listLocations: { schema: v.array(LocationPointSchema) },
  getTimeline: { schema: v.array(TimelineSegmentSchema) },
};
