// The one three-way merge, for queued writes, forms and an editor's undo.
import type { Fields, MergeRules } from '../../types/records.types';
import type { MergeConflict, MergeSide } from '../../types/writes.types';
import { sameJson } from '../../utils/sameJson';
import { getFieldLabel, getItemLabel, indexItems, isFields } from './fields';

export interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

export type ConflictResolver = (conflict: MergeConflict) => MergeSide;

interface MergeContext {
  path: string;
  label: string;
  resolveConflict: ConflictResolver;
}

const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt', 'recordedAt'];

export function isLastWriteWins(name: string, { lastWriteWins = [] }: MergeRules): boolean {
  return TIMESTAMP_FIELDS.includes(name) || lastWriteWins.includes(name);
}

function mapVersions<Value, Part>(
  { base, mine, theirs }: Versions<Value>,
  select: (value: Value) => Part,
): Versions<Part> {
  return { base: select(base), mine: select(mine), theirs: select(theirs) };
}

function pickFields(fields: Fields, names: readonly string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** The order of the side that moved items, with the other's additions after their predecessors. */
function mergeOrder({ base, mine, theirs }: Versions<Map<string, Fields>>): string[] {
  const isMineReordered = !sameJson(
    [...mine.keys()].filter((id) => base.has(id)),
    [...base.keys()].filter((id) => mine.has(id)),
  );
  const [primary, secondary] = isMineReordered ? [mine, theirs] : [theirs, mine];
  const order = [...primary.keys()];
  let previousId = '';
  for (const id of secondary.keys()) {
    if (!primary.has(id)) order.splice(order.indexOf(previousId) + 1, 0, id);
    previousId = id;
  }
  return order;
}

function mergeItems(versions: Versions<Map<string, Fields>>, context: MergeContext): unknown[] {
  return mergeOrder(versions).flatMap((id) => {
    const item = mapVersions(versions, (itemsById) => itemsById.get(id));
    const label = getItemLabel(item.mine ?? item.theirs) ?? context.label;
    return mergeValue(item, { ...context, path: `${context.path}/${id}`, label }) ?? [];
  });
}

function mergeAtomically<Value>(versions: Versions<Value>, context: MergeContext): Value {
  const { base, mine, theirs } = versions;
  if (sameJson(base, theirs) || sameJson(mine, theirs)) return mine;
  if (sameJson(base, mine)) return theirs;
  const { path, label, resolveConflict } = context;
  return versions[resolveConflict({ path, label, mine, theirs })];
}

function mergeFields(
  versions: Versions<Fields>,
  context: MergeContext,
  rules: MergeRules = {},
): Fields {
  const merged: Fields = {};
  for (const name of Object.keys({ ...versions.theirs, ...versions.mine })) {
    if (name in merged) continue;
    const group = rules.fieldGroups?.find((names) => names.includes(name));
    const fieldContext: MergeContext = {
      path: `${context.path}/${group?.[0] ?? name}`,
      label: context.label || getFieldLabel(group?.[0] ?? name),
      resolveConflict: isLastWriteWins(name, rules) ? () => 'mine' : context.resolveConflict,
    };
    if (group) {
      const groupVersions = mapVersions(versions, (fields) => pickFields(fields, group));
      Object.assign(merged, mergeAtomically(groupVersions, fieldContext));
    } else {
      merged[name] = mergeValue(
        mapVersions(versions, (fields) => fields[name]),
        fieldContext,
      );
    }
  }
  return merged;
}

function mergeValue(versions: Versions<unknown>, context: MergeContext): unknown {
  const { base, mine, theirs } = versions;
  if (sameJson(base, theirs)) return mine;
  if (sameJson(base, mine)) return theirs;

  const items = mapVersions(versions, indexItems);
  if (items.base && items.mine && items.theirs) {
    return mergeItems({ base: items.base, mine: items.mine, theirs: items.theirs }, context);
  }
  // The other fields of a line, such as its evidence, describe its text and must stay with it.
  if (isFields(mine) && isFields(theirs) && !('text' in mine)) {
    return mergeFields({ base: isFields(base) ? base : {}, mine, theirs }, context);
  }
  return mergeAtomically(versions, context);
}

/** Merges objects by field, and lists of items that have an `id` or a `key` by item. */
export function mergeRecords<Item extends object>(
  { base, mine, theirs }: { base: Item | undefined; mine: Item; theirs: Item },
  resolveConflict: ConflictResolver,
  rules: MergeRules = {},
): Item {
  if (sameJson(base, theirs)) return mine;
  const path = 'id' in mine ? String(mine.id) : '';
  const versions = { base: base ?? {}, mine, theirs } as Versions<Fields>;
  return mergeFields(versions, { path, label: '', resolveConflict }, rules) as Item;
}

/** Merges with the given `answers`. A conflict that has none is returned, and keeps `mine`. */
export function mergeWithAnswers<Item extends object>(
  versions: { base: Item | undefined; mine: Item; theirs: Item },
  answers: readonly { conflict: MergeConflict; side: MergeSide }[] = [],
  rules?: MergeRules,
): { merged: Item; conflicts: MergeConflict[] } {
  const conflicts: MergeConflict[] = [];
  const resolveConflict: ConflictResolver = (conflict) => {
    // An answer holds only for the other version that the user saw.
    const answer = answers.find(
      ({ conflict: { path, theirs } }) =>
        path === conflict.path && sameJson(theirs, conflict.theirs),
    );
    if (!answer) conflicts.push(conflict);
    return answer?.side ?? 'mine';
  };
  return { merged: mergeRecords(versions, resolveConflict, rules), conflicts };
}
