import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

/** The start of the keys that hold one kind of a user's data, in format 1. */
export function userPrefix(userId: string, kind: 'mirror' | 'draft'): string {
  return `meritfolio:${userId}:${kind}:1:`;
}

/** A row's content, or nothing if the row is missing or damaged. */
function parseRow<Content>(
  row: string | null,
  schema: v.GenericSchema<unknown, Content>,
): Content | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), row);
  return parsed.success ? parsed.output : undefined;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The sound rows under a prefix, by the rest of their key. */
export async function rowsUnder<Content>(
  prefix: string,
  schema: v.GenericSchema<unknown, Content>,
): Promise<Map<string, Content>> {
  const rows = new Map<string, Content>();
  for (const [key, row] of await AsyncStorage.multiGet(await keysUnder(prefix))) {
    const content = parseRow(row, schema);
    if (content !== undefined) rows.set(key.slice(prefix.length), content);
  }
  return rows;
}

export async function eraseUnder(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function readRow<Content>(
  key: string,
  schema: v.GenericSchema<unknown, Content>,
): Promise<Content | undefined> {
  return parseRow(await AsyncStorage.getItem(key).catch(() => null), schema);
}

/** Writes a row, or removes it when given nothing. Tells whether the storage allowed it. */
export function writeRow(key: string, content: unknown): Promise<boolean> {
  const writing =
    content === undefined
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(content));
  return writing.then(
    () => true,
    () => false,
  );
}
