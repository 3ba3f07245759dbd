import * as v from 'valibot';
import { AddressedLocationSchema } from './locations';
import { createPhoneNumberSchema } from './phone-number';
import { createIntegerSchema, IdSchema, InstantSchema } from './primitives';
import { NameSchema, removeSeparators } from './text';
import { CalendarDateSchema, SECOND_MS, TimeZoneSchema } from './time';
import { ZoneIconSchema } from './zones';

export const MAX_DEVICES_PER_FAMILY = 10;
export const BIND_TIMEOUT_MS = 120 * SECOND_MS;
export const BIND_CODE_LENGTH = 6;
export const MAX_BIND_CODE_ATTEMPTS = 5;

/** The check digit is not verified, because some watches ship with an IMEI that fails it. */
export const ImeiSchema = v.pipe(
  v.string(),
  v.transform(removeSeparators),
  v.regex(/^\d{15}$/, 'IMEI must be 15 digits'),
);

const BindStateSchema = v.picklist(['pending', 'bound', 'failed', 'unbound']);
export type BindState = v.InferOutput<typeof BindStateSchema>;

/** `conflict`: connections with different secrets claimed the IMEI. `attempts_exhausted`: too many wrong codes. */
const BindFailureReasonSchema = v.picklist(['declined', 'timeout', 'conflict', 'attempts_exhausted']);
export type BindFailureReason = v.InferOutput<typeof BindFailureReasonSchema>;

export const WatchProtocolSchema = v.picklist(['json', 'setracker']);
export type WatchProtocol = v.InferOutput<typeof WatchProtocolSchema>;
export const DEFAULT_WATCH_PROTOCOL: WatchProtocol = 'json';

/** The public address at which a server accepts the watches of an optional protocol. */
export const WatchGatewaySchema = v.object({ protocol: WatchProtocolSchema, host: v.string(), port: v.number() });
export type WatchGateway = v.InferOutput<typeof WatchGatewaySchema>;

const CurrentZoneSchema = v.object({
  id: IdSchema,
  name: v.string(),
  icon: ZoneIconSchema,
  lat: v.number(),
  lng: v.number(),
  radiusM: v.number(),
  /** Null if the child was already inside when the zone was created, moved or resized. */
  enteredAt: v.nullable(InstantSchema),
  /** The arrival deadline to which `enteredAt` relates, if any. */
  expectedAt: v.nullable(InstantSchema),
});
export type CurrentZone = v.InferOutput<typeof CurrentZoneSchema>;

export const DeviceSchema = v.object({
  id: IdSchema,
  familyId: IdSchema,
  imei: v.string(),
  protocol: WatchProtocolSchema,
  childName: v.string(),
  birthDate: CalendarDateSchema,
  /** A path on the server, which requires the `Authorization` header. */
  photoUrl: v.nullable(v.string()),
  /** An index into the app's child colours, modulo their count. It is unique within the family. */
  colorIndex: v.number(),
  timeZone: v.string(),
  /** The phone number of the watch's SIM card, in E.164 format. */
  simNumber: v.nullable(v.string()),
  bindState: BindStateSchema,
  /** Set while `bindState` is `pending`. */
  bindExpiresAt: v.nullable(InstantSchema),
  /** Set while `bindState` is `failed`. */
  bindFailureReason: v.nullable(BindFailureReasonSchema),
  /** True while the watch of a pending request has received its code. */
  isBindCodeSent: v.boolean(),
  /** Set on a pending or failed request whose watch is to replace the watch of that device. */
  replacesDeviceId: v.nullable(IdSchema),
  /** The request that last replaced this device's watch. That request was deleted, without a `device_removed` event. */
  replacementRequestId: v.nullable(IdSchema),
  online: v.boolean(),
  /** The time of the last message of any type. The age of the location is `lastLocation.recordedAt`. */
  lastSeenAt: v.nullable(InstantSchema),
  batteryPct: v.nullable(v.number()),
  /** As last reported. False if the watch has never reported it. */
  isCharging: v.boolean(),
  /** The time at which the watch was taken off the wrist. Null while it is worn, and if it has never reported that. */
  removedAt: v.nullable(InstantSchema),
  /** Set from the watch's acknowledgement of `power_off` until its next connection. `userId` requested it. */
  poweredOff: v.nullable(v.object({ at: InstantSchema, userId: v.nullable(IdSchema) })),
  reportIntervalMin: v.number(),
  stepGoal: v.number(),
  pointsBalance: v.number(),
  lastLocation: v.nullable(AddressedLocationSchema),
  /** The smallest zone that the child is known to be in. */
  currentZone: v.nullable(CurrentZoneSchema),
});
export type Device = v.InferOutput<typeof DeviceSchema>;

const ChildFieldsSchema = v.strictObject({
  childName: NameSchema,
  birthDate: CalendarDateSchema,
  timeZone: TimeZoneSchema,
  simNumber: v.optional(v.nullable(createPhoneNumberSchema(null))),
});

export const DeviceInputSchema = v.strictObject({
  imei: ImeiSchema,
  ...ChildFieldsSchema.entries,
  protocol: v.optional(WatchProtocolSchema),
});
export type DeviceInput = v.InferOutput<typeof DeviceInputSchema>;

/** Without a `simNumber`, the device keeps its current one. */
export const ReplacementInputSchema = v.pick(DeviceInputSchema, ['imei', 'protocol', 'simNumber']);
export type ReplacementInput = v.InferOutput<typeof ReplacementInputSchema>;

export const BindCodeInputSchema = v.strictObject({
  code: v.pipe(
    v.string(),
    v.transform(removeSeparators),
    v.regex(new RegExp(`^\\d{${BIND_CODE_LENGTH}}$`), `Enter the ${BIND_CODE_LENGTH} digits that the watch shows`),
  ),
});

export const REPORT_INTERVALS_MIN = [1, 5, 15] as const;

export const StepGoalSchema = createIntegerSchema(1000, 50_000, 'Choose a goal of 1,000–50,000 steps');

export const DeviceUpdateSchema = v.partial(
  v.strictObject({
    ...ChildFieldsSchema.entries,
    reportIntervalMin: v.picklist(REPORT_INTERVALS_MIN),
    stepGoal: StepGoalSchema,
  }),
);
export type DeviceUpdate = v.InferOutput<typeof DeviceUpdateSchema>;

export const DeviceParamsSchema = v.object({ deviceId: IdSchema });
