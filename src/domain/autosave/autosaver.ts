import * as v from 'valibot';
import type { Revised } from '../../types/fields.types';
import type { Change, SaveResult, CollectionDefinition } from '../../types/records.types';
import { sameJson } from '../../utils/sameJson';
import { insertRecord, revised } from '../records/changes';
import type { Clash, Merge, Side } from './merge';
import {
  isEdited,
  openCopy,
  redone,
  undone,
  withEdit,
  withLanded,
  withSent,
  withStored,
  type Unsaved,
  type WorkingCopy,
} from './workingCopy';

export type SaveStatus = SaveResult['status'] | 'saving' | 'invalid' | 'clash';

export interface AutosaveState<Item> {
  value: Item;
  status: SaveStatus;
  clashes: Clash[];
  canUndo: boolean;
  canRedo: boolean;
}

export interface AutosaveSetup<Item extends Revised> {
  collection: CollectionDefinition<Item>;
  merge: Merge<Item>;
  save: (changes: Change[]) => Promise<SaveResult>;
  /** Keeps unsaved work on the device, or is told that there is none. */
  keepDraft: (unsaved: Unsaved<Item> | undefined) => void;
}

const PAUSE_MS = 700;
/** Someone who never pauses is still saved, and can still undo in steps. */
const LONGEST_RUN_MS = 5000;

/** Saves a record as it is edited, one write at a time, over whatever other devices have saved. */
export class Autosaver<Item extends Revised> {
  private copy: WorkingCopy<Item>;
  private state: AutosaveState<Item>;
  private setback: SaveStatus | undefined;
  private writing: Promise<void> | undefined;
  private run: { field: string | undefined; since: number } | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly setup: AutosaveSetup<Item>,
    private stored: Item,
    draft?: Unsaved<Item>,
  ) {
    this.copy = withStored(
      openCopy(draft ?? { base: stored, mine: stored, sent: [] }),
      stored,
      setup.merge,
    );
    this.state = this.describe();
  }

  getState = (): AutosaveState<Item> => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isWatched = (): boolean => this.listeners.size > 0;

  /** Name the `field` while typing, so that a run of keystrokes is one step to undo. */
  edit = (change: (value: Item) => Item, field?: string): void => {
    const mine = change(this.copy.mine);
    if (sameJson(mine, this.copy.mine)) return;
    const continues = field !== undefined && field === this.run?.field;
    this.applyEdit(withEdit(this.copy, mine, continues), field);
  };

  undo = (): void => this.applyEdit(undone(this.copy));

  redo = (): void => this.applyEdit(redone(this.copy));

  settle = (clash: Clash, side: Side): void =>
    this.applyEdit({ ...this.copy, answers: [...this.copy.answers, { clash, side }] });

  /** The record as the server now has it. */
  receive = (stored: Item): void => {
    if (stored.revision <= this.stored.revision) return;
    this.stored = stored;
    this.update(this.copy);
    if (!this.run) void this.flush();
  };

  /** Saves at once. Gives the stored record, or nothing if some edit is still unsaved. */
  flush = async (): Promise<Item | undefined> => {
    clearTimeout(this.timer);
    this.run = undefined;
    if (this.setback !== 'unconfirmed') this.setback = undefined;
    while (!this.setback && (this.writing || this.isDue())) await (this.writing ?? this.write());
    this.update(this.copy);
    return this.state.status === 'saved' ? this.copy.base : undefined;
  };

  private applyEdit(copy: WorkingCopy<Item>, field?: string): void {
    const since = this.run?.since ?? Date.now();
    this.run = { field, since };
    clearTimeout(this.timer);
    const wait = Math.min(PAUSE_MS, since + LONGEST_RUN_MS - Date.now());
    this.timer = setTimeout(() => void this.flush(), wait);
    this.update(copy);
  }

  private isDue(): boolean {
    return !this.run && this.copy.clashes.length === 0 && isEdited(this.copy);
  }

  private write(): Promise<void> | undefined {
    const { collection, save } = this.setup;
    const record = revised(this.copy.base, this.copy.mine);
    if (!v.is(collection.schema, record)) {
      this.setback = 'invalid';
      return undefined;
    }
    this.writing = save([insertRecord(collection, record)]).then((result) =>
      this.hear(record, result),
    );
    this.update(withSent(this.copy, record));
    return this.writing;
  }

  private hear(record: Item, result: SaveResult): void {
    const { status } = result;
    // A write that lost to a newer revision is made again on top of it.
    const wasOvertaken = status === 'refused' && this.stored.revision >= record.revision;
    this.writing = undefined;
    this.setback = status === 'saved' || wasOvertaken ? undefined : status;
    this.update(status === 'saved' ? withLanded(this.copy, record) : this.copy);
    if (result.status !== 'unconfirmed') return;
    void result.outcome.then((outcome) => {
      this.hear(record, { status: outcome });
      return this.flush();
    });
  }

  private update(copy: WorkingCopy<Item>): void {
    this.copy = withStored(copy, this.stored, this.setup.merge);
    this.state = this.describe();
    const { base, mine, sent } = this.copy;
    this.setup.keepDraft(this.state.status === 'saved' ? undefined : { base, mine, sent });
    for (const listener of this.listeners) listener();
  }

  private status(): SaveStatus {
    if (this.writing) return 'saving';
    if (this.setback === 'unconfirmed') return this.setback;
    if (this.copy.clashes.length > 0) return 'clash';
    return isEdited(this.copy) ? (this.setback ?? 'saving') : 'saved';
  }

  private describe(): AutosaveState<Item> {
    const { mine: value, clashes, past, future } = this.copy;
    const status = this.status();
    const toSettle = status === 'clash' ? clashes : [];
    return {
      value,
      status,
      clashes: toSettle,
      canUndo: past.length > 0,
      canRedo: future.length > 0,
    };
  }
}
