import { formatApplicationCount, listEmployers } from '../../domain/applications/bulkActions';
import { collections } from '../../domain/records/collections';
import { buildApplicationDeletion } from '../../domain/records/deletions';
import type { Application } from '../../types/application.types';
import { confirm } from '../feedback';
import { useRecords } from '../useRecords';
import { useBulkSave } from './useBulkSave';

interface BulkDeletion {
  confirmAndDelete: () => void;
  isDeleting: boolean;
}

export function useBulkDelete(
  applications: readonly Application[],
  onDeleted: () => void,
): BulkDeletion {
  const { saveBulk, saving } = useBulkSave();
  // Without listeners, every batch of the deletion would read both lists whole.
  useRecords(collections.cvSummaries);
  useRecords(collections.tailorRuns);

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Delete ${formatApplicationCount(applications.length)}?`,
      message: `${listEmployers(applications)}\n\nTimelines, notes, cover letters and sent copies are deleted too. Linked CVs are kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    saveBulk(
      () => ({
        changeGroups: applications.map((application) => [buildApplicationDeletion(application)]),
        describeResult: (count) => `Deleted ${formatApplicationCount(count)}.`,
      }),
      onDeleted,
    );
  };

  return { confirmAndDelete: () => void confirmAndDelete(), isDeleting: saving };
}
