import type { Contact } from '@family-safety/contract/contacts';
import type { MemberDetails } from '@family-safety/contract/family';

export interface WatchContact extends Contact {
  deviceId: string;
  childName: string;
}

export interface MemberContact extends WatchContact {
  /** False if only the name matches, so that the contact may be another person. */
  isPhoneMatch: boolean;
}

/** Returns the contacts that have the member's phone alias, or the member's name as their name or relation. */
export function findMemberContacts(
  contacts: WatchContact[],
  { displayName, phone }: Pick<MemberDetails, 'displayName' | 'phone'>,
): MemberContact[] {
  const isNameMatch = (text: string): boolean => text.toLowerCase() === displayName.toLowerCase();
  return contacts
    .map((contact) => ({ ...contact, isPhoneMatch: contact.phone === phone }))
    .filter(({ isPhoneMatch, name, relation }) => isPhoneMatch || isNameMatch(name) || isNameMatch(relation));
}
