import type { BackupItem, Novelty } from './backupItems';

/** The user's own choices by item key: the novelty that an item had when it was selected, or `deselected`. */
export type BackupSelection = ReadonlyMap<string, Novelty | 'deselected'>;

export function setItemsSelected(
  selection: BackupSelection,
  items: readonly BackupItem[],
  isSelected: boolean,
): BackupSelection {
  const choices = items.map(
    ({ key, novelty }) => [key, isSelected ? novelty : 'deselected'] as const,
  );
  return new Map([...selection, ...choices]);
}

/** Selecting a new item is no consent to duplicate or replace a record that is stored later. */
export function getSelectedKeys(
  items: readonly BackupItem[],
  selection: BackupSelection,
): Set<string> {
  const selectedItems = items.filter(({ key, novelty }) => {
    const choice = selection.get(key);
    if (novelty === 'present' || choice === 'deselected') return false;
    return novelty === 'new' || novelty === 'incomplete' || novelty === choice;
  });
  return new Set(selectedItems.map(({ key }) => key));
}
