import { useMemo } from 'react';
import type { Backup, Holdings } from '../../domain/backup/backup';
import { backupItems, type BackupItem } from '../../domain/backup/backupItems';
import { restoreChanges } from '../../domain/backup/restoreChanges';
import { inBatches } from '../../domain/importing/batches';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, shelves } from '../../domain/records/shelves';
import type { Loadable } from '../../types/records.types';
import { countOf } from '../../utils/text';
import { notify } from '../feedback';
import { useImportSave, type ImportSaver } from '../importing/useImportSave';
import { useTicks } from '../importing/useTicks';
import { useRecord, useRecords } from '../useRecords';

interface BackupImport {
  items: BackupItem[];
  ticked: ReadonlySet<string>;
  tick: (keys: readonly string[], ticked: boolean) => void;
  saver: ImportSaver;
  save: () => void;
}

export function useHoldings(): Loadable<Holdings> {
  return allLoaded({
    profile: useRecord(shelves.profile, MAIN),
    evidence: useRecords(shelves.evidence),
    applications: useRecords(shelves.applications),
    cvs: useRecords(shelves.cvs),
  });
}

export function useBackupImport(backup: Backup, held: Holdings, onDone: () => void): BackupImport {
  const saver = useImportSave();
  const { chosen, tick } = useTicks();
  const items = useMemo(() => backupItems(backup, held), [backup, held]);
  const ticked = new Set(
    items
      .filter(({ key, novelty }) => novelty !== 'present' && (chosen.get(key) ?? novelty === 'new'))
      .map(({ key }) => key),
  );

  const save = (): void =>
    saver.save(inBatches(restoreChanges(backup, held, ticked)), () => {
      notify(`Imported ${countOf(ticked.size, 'item')}.`);
      onDone();
    });

  return { items, ticked, tick, saver, save };
}
