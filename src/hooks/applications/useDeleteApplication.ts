import { router } from 'expo-router';
import { useState } from 'react';
import { updateRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { buildRunDeletion, selectApplicationRuns } from '../../domain/tailoring/runRemoval';
import { readCollection, readDeletionChanges, readRecord } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { confirm } from '../feedback';
import { useSave } from '../useSave';

interface ApplicationDeletion {
  confirmAndDelete: (application: Application) => Promise<void>;
  /** True from the confirmation onward, unless the write fails. */
  isDeleting: boolean;
  blocked: boolean;
}

/** The changes that delete `application` with all that belongs to it. Its CVs stay, unlinked. */
export async function readApplicationDeletion(application: Application): Promise<Change[]> {
  const [deletions, summaries, runs] = await Promise.all([
    readDeletionChanges(collections.applications, application),
    readCollection(collections.cvSummaries),
    readCollection(collections.tailorRuns),
  ]);
  const linkedCvs = await Promise.all(
    summaries
      .filter(({ applicationId }) => applicationId === application.id)
      .map(({ id }) => readRecord(collections.cvs, id)),
  );
  const runDeletions = await Promise.all(
    selectApplicationRuns(runs, application.id).map(async (run) =>
      buildRunDeletion(run, await readCollection(collections.suggestions(run.id))),
    ),
  );
  return [
    ...deletions,
    ...runDeletions.flat(),
    ...linkedCvs.flatMap((cv) =>
      cv ? updateRecord(collections.cvs, cv, { applicationId: undefined }) : [],
    ),
  ];
}

export function useDeleteApplication(): ApplicationDeletion {
  const { save, blocked } = useSave();
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmAndDelete = async (application: Application): Promise<void> => {
    const confirmed = await confirm({
      title: 'Delete this application?',
      message: `${application.title} at ${application.employer} is deleted, with its timeline, notes, cover letter, form answers and sent copies. A linked CV is kept.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    setIsDeleting(true);
    const isDeleted = await save(() => readApplicationDeletion(application), {
      onSaved: () => router.dismissTo('/applications'),
      undoMessage: 'Application deleted.',
    });
    if (!isDeleted) setIsDeleting(false);
  };

  return { confirmAndDelete, isDeleting, blocked };
}
