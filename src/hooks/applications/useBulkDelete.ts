import { formatApplicationCount, listEmployers } from '../../domain/applications/bulkActions';
import type { Application } from '../../types/application.types';
import { confirm } from '../feedback';
import { prepareChangeGroups } from './prepareChangeGroups';
import { useBulkSave } from './useBulkSave';
import { readApplicationDeletion } from './useDeleteApplication';

interface BulkDeletion {
  confirmAndDelete: () => void;
  isDeleting: boolean;
}

export function useBulkDelete(
  applications: readonly Application[],
  onDeleted: () => void,
): BulkDeletion {
  const { saveBulk, saving } = useBulkSave();

  const confirmAndDelete = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Delete ${formatApplicationCount(applications.length)}?`,
      message: `${listEmployers(applications)}\n\nTimelines, notes, cover letters and sent copies are deleted too. Linked CVs are kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    saveBulk(
      async () => ({
        changeGroups: await prepareChangeGroups(applications, readApplicationDeletion),
        describeResult: (count) => `Deleted ${formatApplicationCount(count)}.`,
      }),
      onDeleted,
    );
  };

  return { confirmAndDelete: () => void confirmAndDelete(), isDeleting: saving };
}
