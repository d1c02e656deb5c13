import * as v from 'valibot';

/** Android accepts a larger row, and then cannot read it back. */
const MAX_ROW_BYTES = 1_900_000;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export function getUserPrefix(userId: string): string {
  return `meritfolio:${userId}:`;
}

/** The start of the keys that hold one kind of a user's data. */
export function getKeyPrefix(userId: string, kind: 'cache' | 'draft' | 'write' | 'import'): string {
  return `${getUserPrefix(userId)}${kind}:2:`;
}

/** The users who have data on this device. */
export async function findStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap((key) => /^meritfolio:([^:]+):\w+:\d+:/.exec(key)?.[1] ?? []))];
}

/** Returns undefined if the row is missing or malformed. */
function parseRow<Content>(
  row: string | null,
  schema: v.GenericSchema<unknown, Content>,
): Content | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), row);
  return parsed.success ? parsed.output : undefined;
}

async function findKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The valid rows under `prefix`, by the rest of their key. */
export async function readRows<Content>(
  storage: KeyValueStorage,
  prefix: string,
  schema: v.GenericSchema<unknown, Content>,
): Promise<Map<string, Content>> {
  const rows = new Map<string, Content>();
  const keys = await findKeys(storage, prefix);
  for (const [key, row] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    const content = parseRow(row, schema);
    if (content !== undefined) rows.set(key.slice(prefix.length), content);
  }
  return rows;
}

export async function removeRows(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await findKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function readRow<Content>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Content>,
): Promise<Content | undefined> {
  return parseRow(await storage.getItem(key).catch(() => null), schema);
}

export function isOversized(row: string): boolean {
  // A UTF-16 code unit takes at most three bytes, so most rows need no encoding.
  return row.length * 3 > MAX_ROW_BYTES && new TextEncoder().encode(row).length > MAX_ROW_BYTES;
}

/** Writes a row, or removes it if `content` is undefined. Resolves false if the storage refused. */
export async function writeRow(
  storage: KeyValueStorage,
  key: string,
  content: unknown,
): Promise<boolean> {
  const row = content === undefined ? undefined : JSON.stringify(content);
  if (row && isOversized(row)) return false;
  const request = row === undefined ? storage.removeItem(key) : storage.setItem(key, row);
  return request.then(
    () => true,
    () => false,
  );
}
