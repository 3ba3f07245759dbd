import type { SettingsItemInput } from '@family-safety/contract/watch-settings';
import { useState } from 'react';
import { playSuccessHaptic } from '../../design/haptics';
import { useCloseScreen } from '../../forms/use-close-screen';
import { usePlatformServices } from '../../platform/platform-services';
import { useSaveSettingsItemMutation, type ItemKey } from './watch-settings.api';

/** Returns an editor's submit handler, which saves the item and closes the screen. */
export function useSaveItem(itemKey: ItemKey): (input: SettingsItemInput) => Promise<void> {
  const [saveSettingsItem] = useSaveSettingsItemMutation();
  const closeScreen = useCloseScreen();
  // An attempt whose response was lost may have been stored. The next one has the same id, so it replaces that item.
  const [newItemId] = useState(usePlatformServices().generateId);

  return async (fields) => {
    const input = itemKey.itemId === undefined ? { ...fields, id: newItemId } : fields;
    await saveSettingsItem({ ...itemKey, input }).unwrap();
    playSuccessHaptic();
    closeScreen();
  };
}
