import { parseTypedInteger } from '@family-safety/contract/text';
import * as v from 'valibot';

/** Applies `integerSchema` to the number that a text field's value, such as "6,000", denotes. */
export function createTypedIntegerSchema(integerSchema: v.GenericSchema<number>): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.transform(parseTypedInteger), integerSchema);
}
