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

/** Splits `items` into consecutive groups. `startsGroup` is not called for the first item. */
export function groupConsecutiveItems<Item extends object>(
  items: readonly Item[],
  startsGroup: (item: Item, previous: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (!previous || startsGroup(item, previous)) groups.push([]);
    groups.at(-1)?.push(item);
  });
  return groups;
}

/** Keeps the first item with each key, and none whose key is in `excludedKeys`. */
export function deduplicateItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  excludedKeys: readonly string[] = [],
): Item[] {
  const seenKeys = new Set(excludedKeys);
  return items.filter((item) => {
    const key = getKey(item);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

/** Replaces the item with the id of `item` in place, or appends `item`. */
export function upsertItem<Item extends { id: string }>(
  items: readonly Item[] = [],
  item: Item,
): Item[] {
  return [...new Map([...items, item].map((each) => [each.id, each])).values()];
}

export function removeItem<Item extends { id: string }>(
  items: readonly Item[] = [],
  id: string,
): Item[] {
  return items.filter((each) => each.id !== id);
}

/** Maps `items` in order, with at most `chunkSize` calls of `mapItem` pending at once. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    const chunk = items.slice(start, start + chunkSize);
    results.push(...(await Promise.all(chunk.map(mapItem))));
  }
  return results;
}
