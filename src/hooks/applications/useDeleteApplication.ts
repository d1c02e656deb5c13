import { router } from 'expo-router';
import { useState } from 'react';
import { formatRole } from '../../domain/applications/formatRole';
import { buildApplicationDeletion } from '../../domain/records/deletions';
import type { Application } from '../../types/application.types';
import { confirm } from '../feedback';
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

  const confirmAndDelete = async (application: Application): Promise<void> => {
    const confirmed = await confirm({
      title: 'Delete this application?',
      message: `${formatRole(application)} is deleted, with its timeline, notes, cover letter, form answers and sent copies. A linked CV is kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    setIsDeleting(true);
    const isDeleted = await save([buildApplicationDeletion(application)], {
      onSaved: () => router.dismissTo('/applications'),
      undoMessage: 'Application deleted.',
    });
    if (!isDeleted) setIsDeleting(false);
  };

  return { confirmAndDelete, isDeleting, blocked };
}
