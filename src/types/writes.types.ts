import * as v from 'valibot';
import { EXPANSIONS, type Change } from './records.types';

const conflictSchema = v.object({
  /** The record's id, then the field names and item ids that lead to the value. */
  path: v.string(),
  label: v.string(),
  mine: v.optional(v.unknown()),
  theirs: v.optional(v.unknown()),
});
export type MergeConflict = v.InferOutput<typeof conflictSchema>;

const answerSchema = v.object({ conflict: conflictSchema, side: v.picklist(['mine', 'theirs']) });
export type ConflictAnswer = v.InferOutput<typeof answerSchema>;
export type MergeSide = ConflictAnswer['side'];

const refusalSchema = v.variant('reason', [
  v.object({ reason: v.literal('conflict'), conflicts: v.array(conflictSchema) }),
  v.object({ reason: v.literal('invalid'), message: v.string() }),
  v.object({
    reason: v.picklist([
      'deleted',
      'parentDeleted',
      'changedSince',
      'unreadable',
      'denied',
      'error',
    ]),
  }),
]);
export type Refusal = v.InferOutput<typeof refusalSchema>;

const recordSchema = v.looseObject({ id: v.string() });
const targetEntries = {
  path: v.string(),
  id: v.string(),
  expansion: v.optional(v.picklist(EXPANSIONS)),
  requestedAt: v.optional(v.string()),
  cursor: v.optional(v.number()),
  knownHashes: v.optional(v.array(v.string())),
  unconfirmedBases: v.optional(v.array(recordSchema)),
};

const changeSchema: v.GenericSchema<unknown, Change> = v.variant('action', [
  v.object({ ...targetEntries, action: v.literal('insert'), record: recordSchema }),
  v.object({
    ...targetEntries,
    action: v.literal('update'),
    base: recordSchema,
    record: recordSchema,
  }),
  v.object({ ...targetEntries, action: v.literal('delete'), base: recordSchema }),
]);

/** A save that the server has not confirmed. */
export const pendingWriteSchema = v.object({
  /** Also the id of its receipt on the server. */
  id: v.string(),
  /** Orders the queue without the device's clock. */
  sequence: v.number(),
  changes: v.array(changeSchema),
  /** Typed into an autosaving editor: it has one change, and stays visible even when refused. */
  isEdit: v.optional(v.boolean()),
  /** The edits that it includes. Their rows are removed only after its own is stored. */
  replacedIds: v.optional(v.array(v.string())),
  refusal: v.optional(refusalSchema),
  answers: v.optional(v.array(answerSchema)),
  /** The user chose to restore a record that was deleted, or to delete one that has changed. */
  isForced: v.optional(v.boolean()),
});
export type PendingWrite = v.InferOutput<typeof pendingWriteSchema>;

/** A pending write as the screens see it. */
export interface UnsavedWrite extends PendingWrite {
  /** The device had no room for it, so it ends with the process. */
  isMemoryOnly: boolean;
  /** Its form closed before the server answered, or an attempt has failed. */
  isOverdue: boolean;
}

export type WriteOutcome = { status: 'saved' } | { status: 'refused'; refusal: Refusal };

export type SaveResult =
  | WriteOutcome
  /** Not accepted: nothing was queued. */
  | { status: 'offline' }
  | { status: 'waiting'; isMemoryOnly: boolean; outcome: Promise<WriteOutcome> };
