/** Replaces the item that has the id of `newItem`, or appends `newItem`. The other items keep their identity. */
export function upsertById<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  const hasItem = items.some((item) => item.id === newItem.id);
  return hasItem ? items.map((item) => (item.id === newItem.id ? newItem : item)) : [...items, newItem];
}
