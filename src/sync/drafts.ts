// Text that was typed and not yet saved. It outlasts going back, a reload and a crash.
import * as v from 'valibot';
import { eraseUnder, rowsUnder, userPrefix, writeRow } from '../services/storage/deviceRows';
import { getUserId } from '../store/sessionStore';

let drafts = new Map<string, unknown>();

export async function loadDrafts(userId: string): Promise<void> {
  drafts = await rowsUnder(userPrefix(userId, 'draft'), v.unknown()).catch(
    () => new Map<string, unknown>(),
  );
}

export function readDraft<Draft>(
  key: string,
  schema: v.GenericSchema<unknown, Draft>,
): Draft | undefined {
  const draft = v.safeParse(schema, drafts.get(key));
  return draft.success ? draft.output : undefined;
}

function persist(key: string): void {
  const userId = getUserId();
  if (userId) void writeRow(userPrefix(userId, 'draft') + key, drafts.get(key));
}

export function keepDraft(key: string, draft: unknown): void {
  drafts.set(key, draft);
  persist(key);
}

export function dropDraft(key: string): void {
  if (drafts.delete(key)) persist(key);
}

/** Drops every draft whose key has `recordId` as a segment, such as `note:ID:new`. */
export function dropRecordDrafts(recordId: string): void {
  for (const key of [...drafts.keys()]) {
    if (key.split(/[:/]/).includes(recordId)) dropDraft(key);
  }
}

export function hasDrafts(): boolean {
  return drafts.size > 0;
}

export function eraseDrafts(userId: string): Promise<void> {
  drafts.clear();
  return eraseUnder(userPrefix(userId, 'draft'));
}
