import {
  buildGroupChanges,
  groupFormSchema,
  type GroupableItem,
  type GroupForm,
  type NameGroup,
} from '../../domain/evidence/groups';
import type { EvidenceKind } from '../../types/evidence.types';
import { useEditor, type Editor } from '../useEditor';

export interface GroupEditing {
  kind: EvidenceKind;
  /** Every item of `kind` that can take a group. */
  items: readonly GroupableItem[];
  /** The group to edit. Without it the form adds one. */
  group?: NameGroup;
  onClose: () => void;
}

export function useGroupEditor({ kind, items, group, onClose }: GroupEditing): Editor<GroupForm> {
  const name = group?.name ?? '';
  return useEditor({
    draftKey: `evidenceGroup:${kind}:${name}`,
    schema: groupFormSchema,
    stored: { name, itemIds: group?.items.map(({ id }) => id) ?? [] },
    toChanges: (form) => buildGroupChanges(items, group?.name, form),
    onSaved: onClose,
  });
}
