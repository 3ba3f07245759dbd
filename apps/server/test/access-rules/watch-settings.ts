import type { AccessRules } from '../access-rule';
import type { FamilyWithWatch } from '../scenarios';
import { addSettingsItem, SETTINGS_ITEM_INPUTS } from '../watch-settings';

function buildListRules(listPath: keyof typeof SETTINGS_ITEM_INPUTS): AccessRules {
  const body = SETTINGS_ITEM_INPUTS[listPath];
  const createParams = async (family: FamilyWithWatch) => ({ itemId: (await addSettingsItem(family, listPath)).id });
  return {
    [`GET /v1/devices/:deviceId/${listPath}`]: { role: 'member' },
    [`POST /v1/devices/:deviceId/${listPath}`]: { role: 'admin', body },
    [`PATCH /v1/devices/:deviceId/${listPath}/:itemId`]: { role: 'admin', body, createParams },
    [`DELETE /v1/devices/:deviceId/${listPath}/:itemId`]: { role: 'admin', createParams },
  };
}

export default {
  'GET /v1/devices/:deviceId/settings': { role: 'member' },
  'POST /v1/devices/:deviceId/settings/sync': { role: 'admin' },
  ...buildListRules('contacts'),
  'POST /v1/devices/:deviceId/contacts/:itemId/move-to-front': {
    role: 'admin',
    createParams: async (family) => ({ itemId: (await addSettingsItem(family, 'contacts')).id }),
  },
  ...buildListRules('alarms'),
  ...buildListRules('quiet-blocks'),
} satisfies AccessRules;
