import { router } from 'expo-router';
import { useState } from 'react';
import { removalChanges } from '../../domain/applications/removal';
import { collections } from '../../domain/records/collections';
import { dropRecordDrafts } from '../../sync/drafts';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';

interface ApplicationDeletion {
  confirmAndDelete: (application: Application) => Promise<void>;
  /** True from the confirmation onward, unless the write fails. */
  isDeleting: boolean;
  blocked: boolean;
}

export function useDeleteApplication(): ApplicationDeletion {
  const { save, blocked } = useSave();
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmAndDelete = async ({ id, title, employer }: Application): Promise<void> => {
    const confirmed = await confirm({
      title: 'Delete this application?',
      message: `${title} at ${employer} is deleted for good, with its timeline, notes, cover letter and sent copies. A linked CV is kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    setIsDeleting(true);
    const deleted = await save(
      async () => removalChanges(id, await readCollection(collections.cvs), readCollection),
      () => router.dismissTo('/applications'),
    );
    if (!deleted) {
      setIsDeleting(false);
      return;
    }
    dropRecordDrafts(id);
    notify('Application deleted.');
  };

  return { confirmAndDelete, isDeleting, blocked };
}
