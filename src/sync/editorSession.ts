import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
  type EditHistory,
} from '../domain/autosave/editHistory';
import { restoreTypedText } from '../domain/autosave/restoreTypedText';
import { insertRecord, replaceRecord } from '../domain/records/changes';
import type { CollectionDefinition, Identified } from '../types/records.types';
import { now } from '../utils/days';
import { sameJson } from '../utils/sameJson';
import { getLoadedRecords } from './records';
import { saveEdit } from './writes';

export interface EditorSessionState<Item> {
  /** The record as last edited here. */
  typed?: Item;
  history: EditHistory<Item>;
}

/** Turns an open editor's edits into queued writes. The queue, not the editor, holds what is unsaved. */
export class EditorSession<Item extends Identified> {
  private state: EditorSessionState<Item> = { history: EMPTY_HISTORY };

  /** `initial` need not be stored yet: the first edit then inserts it. */
  constructor(
    private readonly collection: CollectionDefinition<Item>,
    private initial: Item,
    private readonly onChange: (state: EditorSessionState<Item>) => void,
  ) {}

  setInitial(initial: Item): void {
    this.initial = initial;
  }

  getValue = (): Item =>
    restoreTypedText(this.collection, this.state.typed, this.findCurrentRecord() ?? this.initial);

  /** Name the `field` while typing, so that a run of keystrokes is one step to undo. */
  edit = (change: (value: Item) => Item, field?: string): void => {
    const before = this.getValue();
    const after = change(before);
    if (sameJson(before, after)) return;
    this.saveValue(
      recordEdit(this.state.history, { before, after, field }, performance.now()),
      after,
    );
  };

  undo = (): void => this.saveValue(...undoEdit(this.state.history, this.getValue()));

  redo = (): void => this.saveValue(...redoEdit(this.state.history, this.getValue()));

  private findCurrentRecord(): Item | undefined {
    return getLoadedRecords({ ...this.collection, onlyId: this.initial.id })[0];
  }

  private saveValue(history: EditHistory<Item>, value: Item): void {
    if (history === this.state.history) return;
    const current = this.findCurrentRecord();
    const typed = { ...value, updatedAt: now() };
    const change = current
      ? replaceRecord(this.collection, current, typed)
      : insertRecord(this.collection, typed);
    this.state = { typed, history };
    this.onChange(this.state);
    saveEdit(change);
  }
}
