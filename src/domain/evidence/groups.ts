import * as v from 'valibot';
import { EVIDENCE_LIMITS, type Evidence, type EvidenceOf } from '../../types/evidence.types';
import { requiredText } from '../../types/fields.types';
import type { Change } from '../../types/records.types';
import { appendToList } from '../../utils/multimap';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { getNameKey } from './nameLists';

export type GroupableItem = EvidenceOf<'skill' | 'tool'>;

export interface NameGroup {
  /** Empty for the items that have no group. */
  name: string;
  items: GroupableItem[];
}

export const groupFormSchema = v.object({
  name: requiredText(EVIDENCE_LIMITS.group, 'Enter a name for the group.'),
  itemIds: v.array(v.string()),
});
export type GroupForm = v.InferOutput<typeof groupFormSchema>;

export function isLanguage(item: Evidence): boolean {
  return item.kind === 'skill' && item.isLanguage === true;
}

/** Languages print under their own heading, so they take no group. */
export function listGroupableItems(evidence: readonly Evidence[]): GroupableItem[] {
  return evidence
    .filter((item) => item.kind === 'skill' || item.kind === 'tool')
    .filter((item) => !isLanguage(item));
}

/** Returns the items without a group first, then each group in the order of its first item. */
export function listGroups(evidence: readonly Evidence[]): NameGroup[] {
  const itemsByGroup = new Map<string, GroupableItem[]>([['', []]]);
  for (const item of listGroupableItems(evidence))
    appendToList(itemsByGroup, item.group ?? '', item);
  return [...itemsByGroup]
    .map(([name, items]) => ({ name, items }))
    .filter(({ items }) => items.length > 0);
}

/** Returns the spelling of the existing group that `typed` names, so that no second one is made. */
export function resolveGroupName(typed: string, evidence: readonly Evidence[]): string {
  return (
    listGroups(evidence).find(({ name }) => getNameKey(name) === getNameKey(typed))?.name ?? typed
  );
}

/** Puts the ticked `items` in the group, and takes the others out of `previousName`. */
export function buildGroupChanges(
  items: readonly GroupableItem[],
  previousName: string | undefined,
  { name, itemIds }: GroupForm,
): Change[] {
  const groupName = resolveGroupName(
    name,
    items.filter(({ group }) => group !== previousName),
  );
  return items.flatMap((item) => {
    const groupIfUnticked = item.group === previousName ? undefined : item.group;
    const group = itemIds.includes(item.id) ? groupName : groupIfUnticked;
    return group === item.group ? [] : updateRecord(collections.evidence, item, { group });
  });
}
