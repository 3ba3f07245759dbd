import { randomUUID } from 'node:crypto';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { moveItemToFront, type SettingsItem, type SettingsItemInput } from '@family-safety/contract/watch-settings';
import { AppError } from '../../app-error';
import type { DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { parseInput } from '../../parse-input';
import type { SettingsList } from './settings-list';
import { saveNextVersion } from './settings-sync.service';
import { lockSettingsForEdit, type LockedSettings } from './watch-settings.service';

interface ItemRequest extends DeviceRequest {
  itemId: string;
}

function getItem(items: SettingsItem[], itemId: string): SettingsItem {
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new AppError('not_found', `Item not found: itemId=${itemId}`);
  return item;
}

/** An item that replaces another keeps its index, which is the order in which a watch dials its SOS contacts. */
function upsertItem(items: SettingsItem[], item: SettingsItem): SettingsItem[] {
  const itemIndex = items.findIndex(({ id }) => id === item.id);
  return itemIndex === -1 ? [...items, item] : items.with(itemIndex, item);
}

async function saveItems(
  transaction: Transaction,
  { device, row }: LockedSettings,
  list: SettingsList,
  items: SettingsItem[],
): Promise<void> {
  const editedRow = { ...row, [list.name]: items };
  for (const { countItems, getMaxCount, errorCode } of list.limits) {
    const maxCount = getMaxCount(getCapabilities(device));
    // A list can exceed `maxCount` after a replacement by a smaller watch. It then stays editable, but cannot grow.
    if (countItems(editedRow) > Math.max(maxCount, countItems(row))) {
      throw new AppError(errorCode, `Limit reached: deviceId=${device.id}, list=${list.name}, maxCount=${maxCount}`);
    }
  }
  await saveNextVersion(transaction, device, editedRow);
}

export function createSettingsItem(
  database: Database,
  list: SettingsList,
  request: DeviceRequest,
  input: SettingsItemInput,
): Promise<SettingsItem> {
  return runTransaction(database, async (transaction) => {
    const settings = await lockSettingsForEdit(transaction, request);
    const newItem = { ...input, id: input.id ?? randomUUID() };
    await saveItems(transaction, settings, list, upsertItem(settings.row[list.name], newItem));
    return newItem;
  });
}

export function updateSettingsItem(
  database: Database,
  list: SettingsList,
  request: ItemRequest,
  update: Partial<SettingsItemInput>,
): Promise<SettingsItem> {
  return runTransaction(database, async (transaction) => {
    const settings = await lockSettingsForEdit(transaction, request);
    const items = settings.row[list.name];
    const input = parseInput(list.inputSchema, { ...getItem(items, request.itemId), ...update }, 'body');
    const editedItem = { ...input, id: request.itemId };
    await saveItems(transaction, settings, list, upsertItem(items, editedItem));
    return editedItem;
  });
}

export function deleteSettingsItem(database: Database, list: SettingsList, request: ItemRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const settings = await lockSettingsForEdit(transaction, request);
    const items = settings.row[list.name];
    const deletedItem = getItem(items, request.itemId);
    const remainingItems = items.filter((item) => item !== deletedItem);
    await saveItems(transaction, settings, list, remainingItems);
  });
}

export function moveSettingsItemToFront(database: Database, list: SettingsList, request: ItemRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const settings = await lockSettingsForEdit(transaction, request);
    const items = settings.row[list.name];
    await saveItems(transaction, settings, list, moveItemToFront(items, getItem(items, request.itemId).id));
  });
}
