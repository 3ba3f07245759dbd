import { ALARM_LIST } from '@family-safety/server/features/alarms/alarms.feature';
import { CONTACT_LIST } from '@family-safety/server/features/contacts/contacts.feature';
import { QUIET_BLOCK_LIST } from '@family-safety/server/features/quiet-hours/quiet-hours.feature';
import { createSettingsItem } from '@family-safety/server/features/watch-settings/settings-list.service';
import { getWatchSettings, resendSettings } from '@family-safety/server/features/watch-settings/watch-settings.service';
import { DEMO_ALARMS, DEMO_CONTACTS, DEMO_QUIET_BLOCKS } from '../demo-settings';
import type { SeedContext } from '../seed-context';

/** Fills only a document that has never been edited, so that a restart keeps the family's edits. */
export async function seedSettings({ server: { database }, adminUserId, children }: SeedContext): Promise<void> {
  for (const { deviceId } of children) {
    const request = { userId: adminUserId, deviceId };
    const { version } = await getWatchSettings(database, request);
    if (version === 1) {
      for (const contact of DEMO_CONTACTS) await createSettingsItem(database, CONTACT_LIST, request, contact);
      for (const alarm of DEMO_ALARMS) await createSettingsItem(database, ALARM_LIST, request, alarm);
      for (const block of DEMO_QUIET_BLOCKS) await createSettingsItem(database, QUIET_BLOCK_LIST, request, block);
    } else {
      // A demo watch keeps the document in memory, so it has lost the version that it acknowledged before the restart.
      await resendSettings(database, request);
    }
  }
}
