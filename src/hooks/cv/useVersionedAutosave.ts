import { useCallback, useRef } from 'react';
import { collections } from '../../domain/records/collections';
import { saveVersion } from '../../sync/cvVersions';
import type { Cv, CvSection } from '../../types/cv.types';
import { today } from '../../utils/days';
import { sameJson } from '../../utils/sameJson';
import { useAutosave, type Autosave } from '../autosave/useAutosave';
import type { EditSections } from '../lines/useLineEditor';
import { useVersionSummaries } from './useVersions';

export interface VersionedAutosave extends Autosave<Cv> {
  correctSections: EditSections;
}

/** Autosaves a CV, and keeps a version before a day's first edit and before a run of corrections. */
export function useVersionedAutosave(stored: Cv): VersionedAutosave {
  const { edit: saveEdit, ...autosave } = useAutosave(collections.cvs, stored);
  useVersionSummaries(stored.id);
  const lastEditDayRef = useRef<string>(undefined);
  const correctedSectionsRef = useRef<CvSection[]>(undefined);

  const edit = useCallback<Autosave<Cv>['edit']>(
    (change, undoGroup) =>
      saveEdit((cv) => {
        const editedCv = change(cv);
        if (lastEditDayRef.current !== today() && !sameJson(editedCv, cv)) {
          lastEditDayRef.current = today();
          saveVersion(cv, 'edit');
        }
        return editedCv;
      }, undoGroup),
    [saveEdit],
  );

  const correctSections = useCallback<EditSections>(
    (change) =>
      edit((cv) => {
        if (!sameJson(cv.sections, correctedSectionsRef.current)) saveVersion(cv, 'corrections');
        correctedSectionsRef.current = change(cv.sections);
        return { ...cv, sections: correctedSectionsRef.current };
      }),
    [edit],
  );

  return { ...autosave, edit, correctSections };
}
