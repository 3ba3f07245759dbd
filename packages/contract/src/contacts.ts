import * as v from 'valibot';
import { createPhoneNumberSchema } from './phone-number';
import { IdSchema } from './primitives';
import { createLineSchema, NameSchema } from './text';

export const MAX_CONTACTS_PER_DEVICE = 20;
export const MAX_SOS_CONTACTS_PER_DEVICE = 3;

const RelationSchema = createLineSchema(30);

const ContactFieldsSchema = v.strictObject({
  name: NameSchema,
  phone: createPhoneNumberSchema(null),
  relation: RelationSchema,
  /** The watch dials its SOS contacts, in list order, when the server does not acknowledge an SOS. */
  isSos: v.boolean(),
});

export const ContactInputSchema = v.strictObject({
  ...ContactFieldsSchema.entries,
  id: v.optional(IdSchema),
  relation: v.optional(RelationSchema, ''),
  isSos: v.optional(v.boolean(), false),
});
export type ContactInput = v.InferOutput<typeof ContactInputSchema>;

export const ContactUpdateSchema = v.partial(ContactFieldsSchema);

/** Also accepts a national `phone` of `regionCode`. */
export function createContactFormSchema(regionCode: string | null): v.GenericSchema<ContactInput> {
  return v.object({ ...ContactFieldsSchema.entries, phone: createPhoneNumberSchema(regionCode) });
}

/** `phone` is in E.164 format. */
export const ContactSchema = v.object({ id: IdSchema, ...ContactFieldsSchema.entries, phone: v.string() });
export type Contact = v.InferOutput<typeof ContactSchema>;

export function countSosContacts(contacts: Contact[]): number {
  return contacts.filter((contact) => contact.isSos).length;
}
