import { router } from 'expo-router';
import { buildUnlinkChanges, buildDuplicateCvChanges } from '../../domain/cv/cvChanges';
import { collections } from '../../domain/records/collections';
import { buildCvDeletion } from '../../domain/records/deletions';
import { newId } from '../../services/device/newId';
import { readRecord } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { CvSummary } from '../../types/cv.types';
import type { Change } from '../../types/records.types';
import { confirm, notify } from '../feedback';
import { useSave } from '../useSave';

export interface CvActions {
  duplicateCv: (cv: CvSummary) => void;
  deleteCv: (cv: CvSummary) => Promise<void>;
  blocked: boolean;
}

export function useCvActions(
  cvs: readonly CvSummary[],
  applications: readonly Application[],
): CvActions {
  const { save, blocked } = useSave();

  const duplicateCv = (summary: CvSummary): void => {
    const id = newId();
    const readChanges = async (): Promise<Change[]> => {
      const cv = await readRecord(collections.cvs, summary.id);
      if (!cv) throw new RangeError('This CV has been deleted.');
      return buildDuplicateCvChanges(id, cv, cvs);
    };
    void save(readChanges, {
      onSaved: () =>
        notify('Duplicated as a base CV.', {
          label: 'Open',
          onPress: () => router.push(`/cvs/${id}`),
        }),
    });
  };

  const deleteCv = async (summary: CvSummary): Promise<void> => {
    const { id, name, applicationId } = summary;
    const kept = applicationId
      ? 'Your evidence, the application and the copies you sent stay.'
      : 'Your evidence stays.';
    const question = { title: 'Delete this CV?', message: `“${name}” will be deleted. ${kept}` };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    await save([buildCvDeletion(summary), ...buildUnlinkChanges(id, applications)], {
      undoMessage: 'CV deleted.',
    });
  };

  return { duplicateCv, deleteCv, blocked };
}
