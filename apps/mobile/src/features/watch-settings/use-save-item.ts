import type { SettingsItemInput } from '@family-safety/contract/watch-settings';
import { playSuccessHaptic } from '../../design/haptics';
import { useCloseScreen } from '../../forms/use-close-screen';
import { useSaveSettingsItemMutation, type ItemKey } from './watch-settings.api';

/** Returns an editor's submit handler, which saves the item and closes the screen. */
export function useSaveItem(itemKey: ItemKey): (input: SettingsItemInput) => Promise<void> {
  const [saveSettingsItem] = useSaveSettingsItemMutation();
  const closeScreen = useCloseScreen();
  return async (input) => {
    await saveSettingsItem({ ...itemKey, input }).unwrap();
    playSuccessHaptic();
    closeScreen();
  };
}
