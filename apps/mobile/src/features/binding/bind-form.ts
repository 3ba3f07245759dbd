import {
  DEFAULT_WATCH_PROTOCOL,
  DeviceInputSchema,
  WatchProtocolSchema,
  type Device,
} from '@family-safety/contract/devices';
import { createPhoneNumberSchema, formatPhoneNumber } from '@family-safety/contract/phone-number';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import * as v from 'valibot';

const ProtocolFieldSchema = v.object({ protocol: WatchProtocolSchema });

const BindFieldsSchema = v.object({
  ...v.pick(DeviceInputSchema, ['imei', 'childName', 'birthDate']).entries,
  ...ProtocolFieldSchema.entries,
  replacesDeviceId: v.nullable(v.string()),
});
type BindFields = v.InferOutput<typeof BindFieldsSchema>;
export type BindFormValues = BindFields & { simNumber: string };
export type BindFormOutput = BindFields & { simNumber?: string };

export const EMPTY_BIND_FORM: BindFormValues = {
  imei: '',
  childName: '',
  birthDate: '',
  simNumber: '',
  protocol: DEFAULT_WATCH_PROTOCOL,
  replacesDeviceId: null,
};

/** A watch that is bound by code is set up by SMS, which needs its number. */
export function needsSimNumber(values: Pick<BindFields, 'protocol'>): boolean {
  return getCapabilities(values).bindMethod === 'code';
}

/** The output has a `simNumber` only if the watch needs one. A national number is read in `regionCode`. */
export function createBindFormSchema(regionCode: string | null): v.GenericSchema<BindFormValues, BindFormOutput> {
  const ignoredTextSchema = v.pipe(
    v.string(),
    v.transform(() => undefined),
  );
  return v.lazy((values) => {
    const hasSimStep = v.is(ProtocolFieldSchema, values) && needsSimNumber(values);
    const simNumber = hasSimStep ? createPhoneNumberSchema(regionCode) : ignoredTextSchema;
    return v.object({ ...BindFieldsSchema.entries, simNumber });
  });
}

export function buildBindFormValues(device: Device): BindFormValues {
  const { imei, childName, birthDate, protocol, replacesDeviceId, simNumber } = device;
  return { imei, childName, birthDate, protocol, replacesDeviceId, simNumber: formatPhoneNumber(simNumber ?? '') };
}
