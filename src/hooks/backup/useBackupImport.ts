import { useMemo, useState } from 'react';
import type { AccountRecords, Backup } from '../../domain/backup/backup';
import { buildBackupItems, getItemKey, type BackupItem } from '../../domain/backup/backupItems';
import {
  getSelectedKeys,
  setItemsSelected,
  type BackupSelection,
} from '../../domain/backup/backupSelection';
import { createLostRecordsReader } from '../../domain/backup/lostRecords';
import {
  buildRestoreChanges,
  listCvIdsToRelink,
  selectRestoredRecords,
} from '../../domain/backup/restoreChanges';
import { packBatches } from '../../domain/records/batches';
import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import { readCollection, readRecord } from '../../sync/records';
import type { Change, Loadable } from '../../types/records.types';
import { countOf } from '../../utils/text';
import { useApplications } from '../applications/useApplication';
import { useCvSummaries } from '../cv/useCvSummaries';
import { useEvidence, useProfile } from '../evidence/useEvidence';
import { notify } from '../feedback';
import { useSnapshotWhile } from '../importing/useSnapshotWhile';
import { useBatchSave, type BatchSaver } from '../useBatchSave';
import { useLostRecords } from './useLostRecords';

export interface BackupImportState {
  items: BackupItem[];
  /** The reading of what the stored applications have lost. Until it is ready they are `present`. */
  comparison: Loadable<unknown>;
  selectedKeys: ReadonlySet<string>;
  setSelected: (items: readonly BackupItem[], isSelected: boolean) => void;
  saver: BatchSaver;
  isSaving: boolean;
  importItems: () => void;
}

export function useAccountRecords(): Loadable<AccountRecords> {
  return allLoaded({
    profile: useProfile(),
    evidence: useEvidence(),
    applications: useApplications(),
    cvs: useCvSummaries(),
  });
}

export function useBackupImport(
  backup: Backup,
  currentRecords: AccountRecords,
  onImported: () => void,
): BackupImportState {
  const saver = useBatchSave('import', [
    collections.profile,
    collections.evidence,
    collections.applications,
    collections.cvSummaries,
  ]);
  const isSaving = saver.progress !== undefined;
  const stored = useSnapshotWhile(isSaving, currentRecords);
  const [selection, setSelection] = useState<BackupSelection>(new Map());
  const comparison = useLostRecords(backup, stored.applications);
  const lostById = comparison.value;
  const items = useMemo(
    () => buildBackupItems(backup, stored, lostById),
    [backup, stored, lostById],
  );
  const selectedKeys = getSelectedKeys(items, selection);
  const setSelected: BackupImportState['setSelected'] = (targetItems, isSelected) =>
    setSelection((current) => setItemsSelected(current, targetItems, isSelected));

  const readBatches = async (): Promise<Change[][]> => {
    const restored = selectRestoredRecords(backup, stored, selectedKeys);
    const cvs = await Promise.all(
      listCvIdsToRelink(restored, stored).map((id) => readRecord(collections.cvs, id)),
    );
    // Read again, because an earlier attempt or another device may have restored some since.
    const readLostById = createLostRecordsReader(backup, readCollection);
    const selectedLostById = await readLostById(
      stored.applications.filter((application) =>
        selectedKeys.has(getItemKey('applications', application)),
      ),
    );
    const lostGroups = [...selectedLostById.values()].map(({ changes }) => changes);
    const cvsToRelink = cvs.filter((cv) => cv !== undefined);
    // Packed apart, because a batch cannot write one application twice.
    return [buildRestoreChanges(restored, stored, cvsToRelink), lostGroups].flatMap(packBatches);
  };

  const importItems = (): void =>
    saver.save(readBatches, () => {
      notify(`${countOf(selectedKeys.size, 'item')} imported.`);
      onImported();
    });

  return { items, comparison, selectedKeys, setSelected, saver, isSaving, importItems };
}
