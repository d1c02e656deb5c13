// Text that was typed and not yet saved. It outlasts going back, a reload and a crash.
import * as v from 'valibot';
import { useUnsavedStore } from '../store/unsavedStore';
import { getEngine } from './currentEngine';

export function readDraft<Draft>(
  key: string,
  schema: v.GenericSchema<unknown, Draft>,
): Draft | undefined {
  const draft = v.safeParse(schema, getEngine()?.drafts.readDraft(key));
  return draft.success ? draft.output : undefined;
}

/** A draft whose `key` has a record's id as a segment, such as `note:ID:new`, goes with that record. */
export function keepDraft(key: string, draft: unknown): void {
  void getEngine()
    ?.drafts.writeDraft(key, draft)
    .then((isStored) => useUnsavedStore.setState({ isStorageFull: !isStored }));
}

export function dropDraft(key: string): void {
  getEngine()?.drafts.removeDraft(key);
  useUnsavedStore.setState({ isStorageFull: false });
}

export function hasUnsavedText(): boolean {
  const engine = getEngine();
  return engine !== undefined && (engine.drafts.hasDrafts() || engine.queue.entries.length > 0);
}

/** Returns a function that brings back the drafts that deleting `recordIds` removes. */
export function captureRecordDrafts(recordIds: ReadonlySet<string>): () => void {
  const rows = [...(getEngine()?.drafts.findRecordDrafts(recordIds).values() ?? [])];
  return () => rows.forEach(({ key, content }) => keepDraft(key, content));
}
