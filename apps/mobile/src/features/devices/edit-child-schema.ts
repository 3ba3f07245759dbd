import { DeviceInputSchema, type DeviceUpdate } from '@family-safety/contract/devices';
import { createPhoneNumberSchema } from '@family-safety/contract/phone-number';
import * as v from 'valibot';

type EditChildValues = Record<'childName' | 'birthDate' | 'timeZone' | 'simNumber', string>;

/** A national `simNumber` is read in `regionCode`, and a blank one becomes null. */
export function createEditChildSchema(regionCode: string | null): v.GenericSchema<EditChildValues, DeviceUpdate> {
  const { childName, birthDate, timeZone } = DeviceInputSchema.entries;
  const simNumber = v.pipe(
    v.string(),
    v.transform((text) => (text.trim() === '' ? null : text)),
    v.nullable(createPhoneNumberSchema(regionCode)),
  );
  return v.object({ childName, birthDate, timeZone, simNumber });
}
