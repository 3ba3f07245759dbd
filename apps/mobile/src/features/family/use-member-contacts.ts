import { useState } from 'react';
import type { QueryStatus } from '../../errors/query-status';
import { useBoundDevices } from '../devices/use-bound-devices';
import { useListMembersQuery } from './family.api';
import { findMemberContacts, type MemberContact } from './member-contacts';
import { useListWatchContactsQuery } from './watch-contacts.api';

export interface MemberContacts {
  /** Undefined until the member's phone alias and every watch's contacts have loaded. */
  contacts: (MemberContact & { isSelected: boolean })[] | undefined;
  query: QueryStatus;
  setIsSelected: (contactId: string, isSelected: boolean) => void;
}

/** The watch contacts that match a member. Those with the member's phone alias are selected by default. */
export function useMemberContacts(userId: string): MemberContacts {
  const { devices, query: devicesQuery } = useBoundDevices();
  const membersQuery = useListMembersQuery();
  const contactsQuery = useListWatchContactsQuery(
    (devices ?? []).map(({ id, childName }) => ({ deviceId: id, childName })),
  );
  const [selectionsById, setSelectionsById] = useState<Partial<Record<string, boolean>>>({});

  const details = membersQuery.data?.find((member) => member.userId === userId);
  const matches =
    devices && details && contactsQuery.currentData && findMemberContacts(contactsQuery.currentData, details);
  const failedQuery = [devicesQuery, membersQuery].find(({ error }) => error !== undefined);
  return {
    contacts: matches?.map((contact) => ({
      ...contact,
      isSelected: selectionsById[contact.id] ?? contact.isPhoneMatch,
    })),
    query: failedQuery ?? contactsQuery,
    setIsSelected: (contactId, isSelected) => setSelectionsById({ ...selectionsById, [contactId]: isSelected }),
  };
}
