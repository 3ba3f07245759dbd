import { useState, type ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { Toggle } from '../../design/toggle';
import { useShowErrorToast } from '../../errors/use-show-error-toast';
import { useHasPermission } from '../family/use-has-permission';
import { useSaveSettingsItemMutation, type ItemKey } from './watch-settings.api';

interface EnabledToggleProps {
  label: string;
  itemKey: Required<ItemKey>;
  isEnabled: boolean;
}

/** Switches an alarm or a quiet block. It shows the requested state during the request. A member sees a chip. */
export function EnabledToggle({ label, itemKey, isEnabled }: EnabledToggleProps): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  const [saveSettingsItem, { isLoading }] = useSaveSettingsItemMutation();
  const [isRequestedOn, setIsRequestedOn] = useState(isEnabled);
  const showErrorToast = useShowErrorToast();

  async function saveEnabled(enabled: boolean): Promise<void> {
    setIsRequestedOn(enabled);
    const { error } = await saveSettingsItem({ ...itemKey, input: { enabled } });
    if (error) showErrorToast(`We couldn't switch that ${enabled ? 'on' : 'off'}`, error);
  }

  if (!canEdit) return <Chip text={isEnabled ? 'On' : 'Off'} tone={isEnabled ? 'success' : 'neutral'} />;
  return (
    <Toggle label={label} isOn={isLoading ? isRequestedOn : isEnabled} onChange={(isOn) => void saveEnabled(isOn)} />
  );
}
