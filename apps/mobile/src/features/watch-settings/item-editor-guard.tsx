import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { PermissionGuard } from '../family/permission-guard';
import { SettingsLoader, type SettingsProps } from './settings-loader';

export interface ItemEditorProps<Item> extends SettingsProps {
  /** Undefined for a new item. */
  item: Item | undefined;
}

interface ItemEditorGuardProps<Item> extends DeviceSummaryProps {
  title: string;
  selectItems: (settings: WatchSettings) => Item[];
  editor: ComponentType<ItemEditorProps<Item>>;
}

/** Renders `editor` for an admin, with the item that the route's `itemId` names. A route without one adds an item. */
export function ItemEditorGuard<Item extends { id: string }>(props: ItemEditorGuardProps<Item>): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return (
    <PermissionGuard permission="manage_watch_settings">
      <SettingsLoader device={props.device} title={props.title}>
        {(settings) => <LoadedEditor key={itemId} {...props} settings={settings} itemId={itemId} />}
      </SettingsLoader>
    </PermissionGuard>
  );
}

function LoadedEditor<Item extends { id: string }>({
  device,
  settings,
  itemId,
  selectItems,
  editor: Editor,
}: ItemEditorGuardProps<Item> & SettingsProps & { itemId?: string }): ReactNode {
  // A deleted item leaves the cache before this screen has closed, so the screen keeps the item that it opened with.
  const [item] = useState(selectItems(settings).find(({ id }) => id === itemId));
  if (itemId !== undefined && !item) return <Redirect href={`/devices/${device.id}`} />;
  return <Editor device={device} settings={settings} item={item} />;
}
