import {
  ContactInputSchema,
  ContactSchema,
  ContactUpdateSchema,
  countSosContacts,
  MAX_SOS_CONTACTS_PER_DEVICE,
} from '@family-safety/contract/contacts';
import type { ServerContext } from '../../server-context';
import type { SettingsList } from '../watch-settings/settings-list';
import { registerSettingsListRoutes } from '../watch-settings/settings-list.routes';
import { registerContactOrderRoute } from './contacts.routes';

export const CONTACT_LIST: SettingsList = {
  name: 'contacts',
  description: 'contacts',
  itemSchema: ContactSchema,
  inputSchema: ContactInputSchema,
  updateSchema: ContactUpdateSchema,
  limits: [
    {
      countItems: ({ contacts }) => contacts.length,
      getMaxCount: ({ maxContacts }) => maxContacts,
      errorCode: 'contact_limit_reached',
    },
    {
      countItems: ({ contacts }) => countSosContacts(contacts),
      getMaxCount: () => MAX_SOS_CONTACTS_PER_DEVICE,
      errorCode: 'sos_contact_limit_reached',
    },
  ],
};

export function registerContacts({ httpServer, database }: ServerContext): void {
  registerSettingsListRoutes(httpServer, database, CONTACT_LIST);
  registerContactOrderRoute(httpServer, database, CONTACT_LIST);
}
