import { useCallback, useState } from 'react';
import { blankSection } from '../../domain/cv/buildSections';
import { mergeCv } from '../../domain/cv/mergeCv';
import { placeSection } from '../../domain/cv/pullIn';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import type { Cv, CvSection, SectionKind } from '../../types/cv.types';
import { useAutosave, type Autosave } from '../autosave/useAutosave';

/** Name the `field` while typing, so that a run of keystrokes is one step to undo. */
type EditSections = (change: (sections: CvSection[]) => CvSection[], field?: string) => void;

export type EditSettings = (
  settings: Partial<Pick<Cv, 'name' | 'settings'>>,
  field?: string,
) => void;

/** What every part of the editor gets. Neither changes with a keystroke. */
export interface SectionEditing {
  editSections: EditSections;
  readOnly: boolean;
}

export interface CvEditing extends Autosave<Cv>, SectionEditing {
  editSettings: EditSettings;
  addSection: (kind: SectionKind, heading?: string) => void;
  /** The section that was just added, for as long as it is blank. */
  newKey: string | undefined;
}

export function useCvEditor(stored: Cv): CvEditing {
  const autosave = useAutosave(collections.cvs, stored, mergeCv);
  const { edit } = autosave;
  const editSections = useCallback<EditSections>(
    (change, field) => edit((cv) => ({ ...cv, sections: change(cv.sections) }), field),
    [edit],
  );
  const editSettings = useCallback<EditSettings>(
    (settings, field) => edit((cv) => ({ ...cv, ...settings }), field),
    [edit],
  );

  const [addedKey, setAddedKey] = useState<string>();
  const addSection = useCallback(
    (kind: SectionKind, heading?: string): void => {
      const section = blankSection(newId(), kind, heading);
      setAddedKey(section.key);
      editSections((sections) => placeSection(sections, section));
    },
    [editSections],
  );
  const isBlank = autosave.value.sections.some(
    ({ key, body, entry }) => key === addedKey && !body && !entry?.title,
  );

  return {
    ...autosave,
    editSections,
    editSettings,
    addSection,
    newKey: isBlank ? addedKey : undefined,
  };
}
