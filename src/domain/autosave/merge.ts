import { sameJson } from '../../utils/sameJson';

/** One value as both devices last knew it, as it is here, and as the other device saved it. */
export interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

/** A part that both devices changed, in words that the user can choose between. */
export interface Clash {
  id: string;
  label: string;
  mine: string;
  theirs: string;
}

export type Side = 'mine' | 'theirs';
export type Settle = (clash: Clash) => Side;

/** Gives their record with my changes in it, and asks `settle` wherever both changed one part. */
export type Merge<Item> = (versions: Versions<Item>, settle: Settle) => Item;

interface Part<Value> {
  id: string;
  label: string;
  show: (value: Value) => string;
}

export function partOf<Whole, Value>(
  { base, mine, theirs }: Versions<Whole>,
  pick: (whole: Whole) => Value,
): Versions<Value> {
  return { base: pick(base), mine: pick(mine), theirs: pick(theirs) };
}

export function mergePart<Value>(
  versions: Versions<Value>,
  { id, label, show }: Part<Value>,
  settle: Settle,
): Value {
  const { base, mine, theirs } = versions;
  if (sameJson(theirs, base)) return mine;
  if (sameJson(mine, base)) return theirs;
  // Nobody is asked about a difference that they cannot see.
  const shown = partOf(versions, show);
  if (shown.theirs === shown.mine || shown.theirs === shown.base) return mine;
  if (shown.mine === shown.base) return theirs;
  return versions[settle({ id, label, mine: shown.mine, theirs: shown.theirs })];
}

/** For a record whose parts are plain text fields, each given with its label. */
export function mergeTextFields<Field extends string, Item extends Record<Field, string>>(
  versions: Versions<Item>,
  labels: Record<Field, string>,
  settle: Settle,
): Item {
  const merged = { ...versions.theirs };
  for (const id in labels) {
    const texts = partOf(versions, (item) => item[id]);
    merged[id] = mergePart(texts, { id, label: labels[id], show: String }, settle);
  }
  return merged;
}
