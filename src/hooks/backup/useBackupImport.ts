import { useMemo } from 'react';
import type { Backup, AccountRecords } from '../../domain/backup/backup';
import { buildBackupItems, type BackupItem } from '../../domain/backup/backupItems';
import { restoreChanges } from '../../domain/backup/restoreChanges';
import { inBatches } from '../../domain/importing/batches';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, collections } from '../../domain/records/collections';
import type { Loadable } from '../../types/records.types';
import { countOf } from '../../utils/text';
import { notify } from '../feedback';
import { useImportSave, type ImportSaver } from '../importing/useImportSave';
import { useSnapshotWhile } from '../importing/useSnapshotWhile';
import { useTicks } from '../importing/useTicks';
import { useRecord, useRecords } from '../useRecords';

export interface BackupImportState {
  items: BackupItem[];
  selectedKeys: ReadonlySet<string>;
  setSelected: (keys: readonly string[], isSelected: boolean) => void;
  saver: ImportSaver;
  isSaving: boolean;
  importItems: () => void;
}

export function useAccountRecords(): Loadable<AccountRecords> {
  return allLoaded({
    profile: useRecord(collections.profile, MAIN),
    evidence: useRecords(collections.evidence),
    applications: useRecords(collections.applications),
    cvs: useRecords(collections.cvs),
  });
}

export function useBackupImport(
  backup: Backup,
  currentRecords: AccountRecords,
  onImported: () => void,
): BackupImportState {
  const saver = useImportSave();
  const isSaving = saver.progress !== undefined;
  const stored = useSnapshotWhile(isSaving, currentRecords);
  const { chosen: selection, tick: setSelected } = useTicks();
  const items = useMemo(() => buildBackupItems(backup, stored), [backup, stored]);
  const selectedKeys = new Set(
    items
      .filter(
        ({ key, novelty }) => novelty !== 'present' && (selection.get(key) ?? novelty === 'new'),
      )
      .map(({ key }) => key),
  );

  const importItems = (): void =>
    saver.save(inBatches(restoreChanges(backup, stored, selectedKeys)), () => {
      notify(`${countOf(selectedKeys.size, 'item')} imported.`);
      onImported();
    });

  return { items, selectedKeys, setSelected, saver, isSaving, importItems };
}
