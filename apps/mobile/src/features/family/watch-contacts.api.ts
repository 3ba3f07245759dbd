import { ContactSchema } from '@family-safety/contract/contacts';
import { createListSchema } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import { api } from '../../store/api';
import type { WatchContact } from './member-contacts';

const ContactListSchema = createListSchema(ContactSchema);

const watchContactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The contacts of several watches in one list. It fails unless every watch's request succeeds. */
    listWatchContacts: build.query<WatchContact[], Pick<WatchContact, 'deviceId' | 'childName'>[]>({
      async queryFn(watches, _api, _extraOptions, sendRequest) {
        const contacts: WatchContact[] = [];
        for (const watch of watches) {
          const { data, error } = await sendRequest(`/v1/devices/${watch.deviceId}/contacts`);
          if (error) return { error };
          contacts.push(...v.parse(ContactListSchema, data).items.map((contact) => ({ ...contact, ...watch })));
        }
        return { data: contacts };
      },
      providesTags: (_contacts, _error, watches) =>
        watches.map(({ deviceId }) => ({ type: 'WatchSettings', id: deviceId })),
    }),
  }),
});

export const { useListWatchContactsQuery } = watchContactsApi;
