import { useCallback, useMemo, useRef } from 'react';
import * as v from 'valibot';
import { mergeTextFields, type Merge } from '../../domain/autosave/merge';
import { createLetterSnapshot } from '../../domain/documents/snapshots';
import { blankLetter, insertSentence, LETTER_LABELS } from '../../domain/letter/letterText';
import { createRecord } from '../../domain/records/changes';
import { MAIN, collections } from '../../domain/records/collections';
import { getLocalSettings } from '../../services/locale/localSettings';
import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import { letterEntries, type Letter, type LetterFields } from '../../types/letter.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import type { Profile } from '../../types/profile.types';
import { useToday } from '../applications/useToday';
import { useAutosave, type Autosave } from '../autosave/useAutosave';

export interface LetterRecords {
  application: Application;
  letter?: Letter;
  /** The application's linked CV, whose settings the letter inherits. */
  cv?: Cv;
  profile?: Profile;
}

export interface LetterEditorState {
  autosave: Autosave<Letter>;
  snapshot: DocumentSnapshot;
  getFieldError: (field: keyof LetterFields) => string | undefined;
  setField: (field: keyof LetterFields, text: string) => void;
  setCursor: (index: number) => void;
  /** Inserts `text` into the body at the last index passed to `setCursor`. */
  insertText: (text: string) => void;
}

const mergeLetter: Merge<Letter> = (versions, resolveConflict) =>
  mergeTextFields(versions, LETTER_LABELS, resolveConflict);

export function useLetterEditor({
  application,
  letter,
  cv,
  profile,
}: LetterRecords): LetterEditorState {
  // Revision 0 is never stored: the first edit writes revision 1.
  const storedLetter = useMemo(
    () => letter ?? { ...createRecord(MAIN, blankLetter(application, profile)), revision: 0 },
    [letter, application, profile],
  );
  const autosave = useAutosave(collections.letter(application.id), storedLetter, mergeLetter);
  const { value, edit } = autosave;
  const date = useToday();
  const cursor = useRef<number>(undefined);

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

  const insertText = useCallback(
    (text: string) =>
      edit((current) => {
        const insertion = insertSentence(current.body, text, cursor.current);
        cursor.current = insertion.cursor;
        return { ...current, body: insertion.body };
      }),
    [edit],
  );

  return {
    autosave,
    snapshot,
    getFieldError: (field) => v.safeParse(letterEntries[field], value[field]).issues?.[0].message,
    setField: (field, text) => edit((current) => ({ ...current, [field]: text }), field),
    setCursor: (index) => {
      cursor.current = index;
    },
    insertText,
  };
}
