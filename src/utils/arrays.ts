export type Direction = -1 | 1;

/** Moves the item at `index` by one position, if there is one in that direction. */
export function moveItem<Item>(
  items: readonly Item[],
  index: number,
  direction: Direction,
): Item[] {
  const result = [...items];
  if (index >= 0) result.splice(Math.max(index + direction, 0), 0, ...result.splice(index, 1));
  return result;
}

export function insertItems<Item>(
  items: readonly Item[],
  index: number,
  insertedItems: readonly Item[],
): Item[] {
  return [...items.slice(0, index), ...insertedItems, ...items.slice(index)];
}

/** Groups `items` by key, in the order of each key's first item. Hermes lacks `Map.groupBy`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
