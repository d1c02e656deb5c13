import type { Revised } from '../../types/fields.types';
import { sameJson } from '../../utils/sameJson';
import type { Clash, Merge, Side } from './merge';

/** What must outlive a reload for no edit to be lost. */
export interface Unsaved<Item> {
  /** The stored record that the edits were made on. */
  base: Item;
  mine: Item;
  /** Writes that may have landed without our hearing of it. */
  sent: Item[];
}

/** A record while it is being edited. */
export interface WorkingCopy<Item> extends Unsaved<Item> {
  past: Item[];
  future: Item[];
  /** While there are any, `base` stays behind the stored record and nothing is saved. */
  clashes: Clash[];
  answers: { clash: Clash; side: Side }[];
}

const MOST_UNDO_STEPS = 100;
const MOST_UNHEARD_WRITES = 3;

function stampedAs<Item extends Revised>(record: Item, { revision, updatedAt }: Revised): Item {
  return { ...record, revision, updatedAt };
}

function readsTheSame<Item extends Revised>(first: Item, second: Item | undefined): boolean {
  return second !== undefined && sameJson(stampedAs(first, second), second);
}

export function openCopy<Item>(unsaved: Unsaved<Item>): WorkingCopy<Item> {
  return { ...unsaved, past: [], future: [], clashes: [], answers: [] };
}

export function isEdited<Item extends Revised>({ mine, base }: WorkingCopy<Item>): boolean {
  return !readsTheSame(mine, base);
}

/** An edit that continues the last one, as in typing a word, is undone with it. */
export function withEdit<Item>(
  copy: WorkingCopy<Item>,
  mine: Item,
  continues: boolean,
): WorkingCopy<Item> {
  const past = continues ? copy.past : [...copy.past, copy.mine].slice(-MOST_UNDO_STEPS);
  return { ...copy, mine, past, future: [] };
}

export function undone<Item>(copy: WorkingCopy<Item>): WorkingCopy<Item> {
  const [mine] = copy.past.slice(-1);
  if (!mine) return copy;
  return { ...copy, mine, past: copy.past.slice(0, -1), future: [copy.mine, ...copy.future] };
}

export function redone<Item>(copy: WorkingCopy<Item>): WorkingCopy<Item> {
  const [mine, ...future] = copy.future;
  return mine ? { ...copy, mine, past: [...copy.past, copy.mine], future } : copy;
}

export function withSent<Item>(copy: WorkingCopy<Item>, record: Item): WorkingCopy<Item> {
  return { ...copy, sent: [...copy.sent, record].slice(-MOST_UNHEARD_WRITES) };
}

/** One of our own writes has landed. What was typed since stays to be saved. */
export function withLanded<Item extends Revised>(
  copy: WorkingCopy<Item>,
  record: Item,
): WorkingCopy<Item> {
  if (record.revision <= copy.base.revision) return copy;
  return { ...copy, base: record, sent: [], clashes: [], answers: [] };
}

/** Takes in the stored record, or lists what the user must settle before that can be done. */
export function withStored<Item extends Revised>(
  copy: WorkingCopy<Item>,
  theirs: Item,
  merge: Merge<Item>,
): WorkingCopy<Item> {
  const { base } = copy;
  if (theirs.revision <= base.revision) return copy;
  if (copy.sent.some((record) => readsTheSame(record, theirs))) return withLanded(copy, theirs);

  const clashes: Clash[] = [];
  const mine = merge({ base, mine: copy.mine, theirs }, (clash) => {
    const answer = copy.answers.find((given) => sameJson(given.clash, clash));
    if (!answer) clashes.push(clash);
    return answer?.side ?? 'mine';
  });
  if (clashes.length > 0) return { ...copy, clashes };

  // Undo takes back only what was done here, and that includes giving up a version in a clash.
  const rebased = (step: Item, side: Side): Item => merge({ base, mine: step, theirs }, () => side);
  const past = [...copy.past.map((step) => rebased(step, 'theirs')), rebased(copy.mine, 'mine')];
  const future = copy.future.map((step) => rebased(step, 'theirs'));
  return {
    ...openCopy({ base: theirs, mine, sent: [] }),
    past: past.filter((step, index) => !readsTheSame(step, past[index + 1] ?? mine)),
    future: future.filter((step, index) => !readsTheSame(step, future[index - 1] ?? mine)),
  };
}
