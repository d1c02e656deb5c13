import { mergeRecords } from '../records/merge';

const MAX_STEP_COUNT = 100;
const MAX_PAUSE_MS = 700;
/** Someone who never pauses can still undo in steps. */
const MAX_STEP_DURATION_MS = 5000;

interface EditStep<Item> {
  before: Item;
  after: Item;
  field?: string;
  startedAt: number;
  endedAt: number;
}

export interface EditHistory<Item> {
  past: readonly EditStep<Item>[];
  future: readonly EditStep<Item>[];
}

export const EMPTY_HISTORY: EditHistory<never> = { past: [], future: [] };

/** Applies the change from `from` to `to`, except where another device has changed the same part. */
function applyStep<Item extends object>(current: Item, from: Item, to: Item): Item {
  return mergeRecords({ base: from, mine: to, theirs: current }, () => 'theirs');
}

/** Keystrokes in one `field` without a pause are one step. */
export function recordEdit<Item extends object>(
  { past }: EditHistory<Item>,
  edit: Pick<EditStep<Item>, 'before' | 'after' | 'field'>,
  time: number,
): EditHistory<Item> {
  const last = past.at(-1);
  const continuesLast =
    edit.field !== undefined &&
    last?.field === edit.field &&
    time - last.endedAt < MAX_PAUSE_MS &&
    time - last.startedAt < MAX_STEP_DURATION_MS;
  if (!continuesLast) {
    return {
      past: [...past, { ...edit, startedAt: time, endedAt: time }].slice(-MAX_STEP_COUNT),
      future: [],
    };
  }
  // What another device changed between two keystrokes must not become part of the step.
  const after = applyStep(last.after, edit.before, edit.after);
  return { past: [...past.slice(0, -1), { ...last, after, endedAt: time }], future: [] };
}

export function undoEdit<Item extends object>(
  history: EditHistory<Item>,
  current: Item,
): [EditHistory<Item>, Item] {
  const step = history.past.at(-1);
  if (!step) return [history, current];
  return [
    { past: history.past.slice(0, -1), future: [step, ...history.future] },
    applyStep(current, step.after, step.before),
  ];
}

export function redoEdit<Item extends object>(
  history: EditHistory<Item>,
  current: Item,
): [EditHistory<Item>, Item] {
  const [step, ...future] = history.future;
  if (!step) return [history, current];
  return [{ past: [...history.past, step], future }, applyStep(current, step.before, step.after)];
}
