import { router } from 'expo-router';
import { cvRemovalChanges, duplicateCvChanges } from '../../domain/cv/cvChanges';
import { collections } from '../../domain/records/collections';
import { runRemovalChanges } from '../../domain/tailoring/runRemoval';
import { newId } from '../../services/device/newId';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { forgetEdits } from '../autosave/autosavers';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';

export interface CvActions {
  duplicate: (cv: Cv) => void;
  remove: (cv: Cv) => Promise<void>;
  blocked: boolean;
}

async function runRemovals(cvId: string): Promise<Change[]> {
  const runs = (await readCollection(collections.tailorRuns)).filter((run) => run.cvId === cvId);
  const removals = runs.map(async (run) =>
    runRemovalChanges(run, await readCollection(collections.suggestions(run.id))),
  );
  return (await Promise.all(removals)).flat();
}

export function useCvActions(cvs: readonly Cv[], applications: readonly Application[]): CvActions {
  const { save, blocked } = useSave();

  const duplicate = (cv: Cv): void => {
    const id = newId();
    void save(duplicateCvChanges(id, cv, cvs), () =>
      notify('Duplicated as a base CV.', {
        label: 'Open',
        onPress: () => router.push(`/cvs/${id}`),
      }),
    );
  };

  const remove = async ({ id, name, applicationId }: Cv): Promise<void> => {
    const kept = applicationId
      ? 'Your evidence, the application and the copies you sent stay.'
      : 'Your evidence stays.';
    const question = {
      title: 'Delete this CV?',
      message: `“${name}” will be deleted for good. ${kept}`,
    };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    if (
      !(await save(async () => [...cvRemovalChanges(id, applications), ...(await runRemovals(id))]))
    )
      return;
    forgetEdits(collections.cvs, id);
    notify('CV deleted.');
  };

  return { duplicate, remove, blocked };
}
