import { useCallback, useState } from 'react';
import { createBlankSection } from '../../domain/cv/buildSections';
import { getStandardHeading } from '../../domain/cv/localization';
import { insertSection } from '../../domain/cv/placement';
import { applyCvSettings } from '../../domain/documents/applySettings';
import { newId } from '../../services/device/newId';
import type { Cv, SectionKind } from '../../types/cv.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { EditSections, SectionEditing } from '../lines/useLineEditor';
import { useVersionedAutosave, type VersionedAutosave } from './useVersionedAutosave';

export type EditSettings = (
  settings: Partial<Pick<Cv, 'name' | 'headline'>>,
  field?: string,
) => void;

export interface CvEditing extends VersionedAutosave, SectionEditing {
  editSettings: EditSettings;
  setDocumentSettings: (settings: DocumentSettings) => void;
  addSection: (kind: SectionKind, heading?: string) => void;
  /** The section that was just added, for as long as it is blank. */
  newKey: string | undefined;
}

export function useCvEditor(stored: Cv): CvEditing {
  const autosave = useVersionedAutosave(stored);
  const { edit } = autosave;
  const editSections = useCallback<EditSections>(
    (change, field) => edit((cv) => ({ ...cv, sections: change(cv.sections) }), field),
    [edit],
  );
  const editSettings = useCallback<EditSettings>(
    (settings, field) => edit((cv) => ({ ...cv, ...settings }), field),
    [edit],
  );

  const setDocumentSettings = useCallback(
    (settings: DocumentSettings) => edit((cv) => applyCvSettings(cv, settings)),
    [edit],
  );

  const { language } = autosave.value.settings;
  const [addedKey, setAddedKey] = useState<string>();
  const addSection = useCallback(
    (kind: SectionKind, heading?: string): void => {
      const section = createBlankSection(
        newId(),
        kind,
        heading ?? getStandardHeading(kind, language),
      );
      setAddedKey(section.key);
      editSections((sections) => insertSection(sections, section));
    },
    [editSections, language],
  );
  const isBlank = autosave.value.sections.some(
    ({ key, lines, entry }) => key === addedKey && lines.length === 0 && !entry?.title,
  );

  return {
    ...autosave,
    editSections,
    editSettings,
    setDocumentSettings,
    addSection,
    newKey: isBlank ? addedKey : undefined,
  };
}
