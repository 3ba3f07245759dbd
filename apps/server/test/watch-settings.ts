import type { AlarmInput } from '@family-safety/contract/alarms';
import type { ContactInput } from '@family-safety/contract/contacts';
import type { QuietBlockInput } from '@family-safety/contract/quiet-hours';
import type { SettingsItem, WatchSettings } from '@family-safety/contract/watch-settings';
import type { FamilyWithWatch } from './scenarios';

interface InputsByPath {
  contacts: ContactInput;
  alarms: AlarmInput;
  'quiet-blocks': QuietBlockInput;
}

/** A valid body for each list of the settings document, by path segment. */
export const SETTINGS_ITEM_INPUTS: InputsByPath = {
  contacts: { name: 'Linh', phone: '+84901234567', relation: 'Mum', isSos: false },
  alarms: { time: '06:30', days: [1, 2, 3, 4, 5], label: 'Wake up', enabled: true },
  'quiet-blocks': { start: '07:45', end: '11:30', days: [1, 2, 3, 4, 5], enabled: true },
};

export function addSettingsItem<Path extends keyof InputsByPath>(
  { admin, devicePath }: Pick<FamilyWithWatch, 'admin' | 'devicePath'>,
  listPath: Path,
  input: Partial<InputsByPath[Path]> = {},
): Promise<SettingsItem> {
  return admin.post<SettingsItem>(`${devicePath}/${listPath}`, { ...SETTINGS_ITEM_INPUTS[listPath], ...input });
}

export function getSettings({ admin, devicePath }: FamilyWithWatch): Promise<WatchSettings> {
  return admin.get<WatchSettings>(`${devicePath}/settings`);
}

/** Waits until the watch has received the current version, and returns that command. */
export async function takeCurrentSettings(family: FamilyWithWatch) {
  const { version } = await getSettings(family);
  for (;;) {
    const command = await family.watch.takeCommand('sync_settings');
    if (command.settings.version === version) return command;
  }
}

/** Answers the current version as the watch, and waits until the server has stored the answer. */
export async function answerCurrentSettings(family: FamilyWithWatch, { ok = true } = {}): Promise<void> {
  const { id } = await takeCurrentSettings(family);
  await family.watch.client.send({ type: 'ack', ack: id, ok });
}
