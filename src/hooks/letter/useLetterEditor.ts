import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { localizeLetter } from '../../domain/documents/applySettings';
import { createLetterSnapshot } from '../../domain/documents/snapshots';
import { blankLetter, insertSentence, LETTER_LABELS } from '../../domain/letter/letterText';
import { createRecord } from '../../domain/records/changes';
import { collections, MAIN } from '../../domain/records/collections';
import { getLocalSettings } from '../../services/locale/localSettings';
import type { Application } from '../../types/application.types';
import type { Cv, CvSection } from '../../types/cv.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import { letterEntries, type Letter, type LetterFields } from '../../types/letter.types';
import type { LineSource } from '../../types/line.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { useToday } from '../applications/useToday';
import { useAutosave, type Autosave } from '../autosave/useAutosave';
import type { Career } from '../cv/useCareer';
import { listKnownTexts, type ExportCheck } from '../lines/exportCheck';
import { useLineEditor, type LineEditor } from '../lines/useLineEditor';
import { useSingleSection } from '../lines/useSingleSection';

export interface LetterRecords {
  application: Application;
  letter?: Letter;
  /** The application's linked CV, whose settings the letter inherits. */
  cv?: Cv;
}

export interface LetterEditorState {
  autosave: Autosave<Letter>;
  snapshot: DocumentSnapshot;
  getFieldError: (field: keyof LetterFields) => string | undefined;
  setField: (field: 'recipient' | 'subject', text: string) => void;
  /** Gives the letter settings of its own, in place of its CV's. */
  setSettings: (settings: DocumentSettings) => void;
  /** The letter's lines, as the line editor takes them. */
  sections: [CvSection];
  lineEditor: LineEditor;
  check: ExportCheck;
  /** Inserts the text of `source` where the caret last was. */
  insertSource: (source: LineSource) => void;
}

export function useLetterEditor(
  { application, letter, cv }: LetterRecords,
  career: Career,
): LetterEditorState {
  const { profile } = career;
  const inheritedLanguage = (cv?.settings ?? getLocalSettings()).language;
  const storedLetter = useMemo<Letter>(
    () => letter ?? createRecord(MAIN, blankLetter(application, profile, inheritedLanguage)),
    [letter, application, profile, inheritedLanguage],
  );
  const autosave = useAutosave(collections.letter(application.id), storedLetter);
  const { value, edit } = autosave;
  const date = useToday();

  const snapshot = useMemo(
    () =>
      createLetterSnapshot({
        letter: value,
        application,
        cv,
        profile,
        defaultSettings: getLocalSettings(),
        date,
      }),
    [value, application, cv, profile, date],
  );

  const { sections, editSections } = useSingleSection(LETTER_LABELS.lines, autosave);
  const { language } = snapshot.settings;
  const lineEditor = useLineEditor({
    editSections,
    readOnly: autosave.readOnly,
    ...career,
    language,
  });

  const { focus } = lineEditor;
  const insertSource = useCallback(
    (source: LineSource) =>
      edit((current) => {
        const { lines, caret } = insertSentence(current.lines, source, focus.getCaret());
        focus.rememberCaret(caret);
        return { ...current, lines };
      }),
    [edit, focus],
  );

  const { title } = application;
  const setSettings = useCallback(
    (settings: DocumentSettings) =>
      edit((current) => ({
        ...(settings.language === language
          ? current
          : localizeLetter(current, title, settings.language)),
        settings,
      })),
    [edit, language, title],
  );

  return {
    autosave,
    snapshot,
    setSettings,
    getFieldError: (field) => v.safeParse(letterEntries[field], value[field]).issues?.[0].message,
    setField: (field, text) => edit((current) => ({ ...current, [field]: text }), field),
    sections,
    lineEditor,
    check: {
      document: {
        sections,
        dismissedWarnings: value.dismissedWarnings,
        knownTexts: listKnownTexts(profile, application),
      },
      editing: lineEditor,
      setDismissedWarnings: (dismissedWarnings) =>
        edit((current) => ({ ...current, dismissedWarnings })),
    },
    insertSource,
  };
}
