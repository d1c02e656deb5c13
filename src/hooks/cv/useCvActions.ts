import { router } from 'expo-router';
import { buildUnlinkChanges, duplicateCvChanges } from '../../domain/cv/cvChanges';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { readCollection, readDeletionChanges, readRecord } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';

export interface CvActions {
  duplicate: (cv: CvSummary) => void;
  remove: (cv: CvSummary) => Promise<void>;
  blocked: boolean;
}

async function readCvDeletion(
  cvId: string,
  applications: readonly Application[],
): Promise<Change[]> {
  const [cv, runs] = await Promise.all([
    readRecord(collections.cvs, cvId),
    readCollection(collections.tailorRuns),
  ]);
  if (!cv) return [];
  // A pending run belongs to the server, which removes it on finding that its CV has gone.
  const endedRuns = runs.filter((run) => run.cvId === cvId && run.state !== 'pending');
  const deletions = await Promise.all([
    readDeletionChanges(collections.cvs, cv),
    ...endedRuns.map((run) => readDeletionChanges(collections.tailorRuns, run)),
  ]);
  return [...deletions.flat(), ...buildUnlinkChanges(cvId, applications)];
}

export function useCvActions(
  cvs: readonly CvSummary[],
  applications: readonly Application[],
): CvActions {
  const { save, blocked } = useSave();

  const duplicate = (summary: CvSummary): void => {
    const id = newId();
    const readChanges = async (): Promise<Change[]> => {
      const cv = await readRecord(collections.cvs, summary.id);
      if (!cv) throw new RangeError('This CV has been deleted.');
      return duplicateCvChanges(id, cv, cvs);
    };
    void save(readChanges, {
      onSaved: () =>
        notify('Duplicated as a base CV.', {
          label: 'Open',
          onPress: () => router.push(`/cvs/${id}`),
        }),
    });
  };

  const remove = async ({ id, name, applicationId }: CvSummary): Promise<void> => {
    const kept = applicationId
      ? 'Your evidence, the application and the copies you sent stay.'
      : 'Your evidence stays.';
    const question = { title: 'Delete this CV?', message: `“${name}” will be deleted. ${kept}` };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    await save(() => readCvDeletion(id, applications), { undoMessage: 'CV deleted.' });
  };

  return { duplicate, remove, blocked };
}
