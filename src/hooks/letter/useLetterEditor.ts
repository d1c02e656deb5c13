import { useCallback, useMemo } from 'react';
import { getValidationError } from '../../domain/cv/limits';
import { createLetterSnapshot } from '../../domain/documents/snapshots';
import { editWithFields } from '../../domain/exportCheck/fieldSections';
import { draftLetter, type DraftContext } from '../../domain/letter/draftLetter';
import { buildLetter, getTypedFrameFields } from '../../domain/letter/letterFrame';
import { localizeLetter } from '../../domain/letter/localizeLetter';
import { reuseLetter } from '../../domain/letter/reuseLetter';
import { isOpenPrompt } from '../../domain/lines/prompts';
import { wrapInSection } from '../../domain/lines/singleSection';
import { createRecord } from '../../domain/records/changes';
import { collections, MAIN } from '../../domain/records/collections';
import type { DocumentSettings, Language } from '../../types/documentSettings.types';
import { letterEntries, type Letter, type LetterFields } from '../../types/letter.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { useToday } from '../applications/useToday';
import { useAutosave, type Autosave } from '../autosave/useAutosave';
import type { EditSections } from '../lines/useLineEditor';
import type { EarlierLetter } from './useEarlierLetters';
import { useProseEditor, type ProseEditor } from './useProseEditor';
import type { WritingContext } from './useWritingContext';

export interface LetterEditorState extends ProseEditor {
  autosave: Autosave<Letter>;
  snapshot: DocumentSnapshot;
  /** The language of the letter's CV. */
  inheritedLanguage: Language;
  getFieldError: (field: keyof LetterFields) => string | undefined;
  setField: (field: 'recipient' | 'subject', text: string) => void;
  /** With `undefined`, the letter inherits its settings again. */
  setSettings: (settings: DocumentSettings | undefined) => void;
  /** Replaces the text, and puts the caret where the user's own words belong. */
  applyFirstDraft: () => void;
  applyEarlierLetter: (earlier: EarlierLetter) => void;
}

const LABEL = 'Letter';

export function useLetterEditor(
  context: WritingContext,
  letter: Letter | undefined,
): LetterEditorState {
  const { application, rows, inheritedSettings } = context;
  const { profile, evidence } = context.career;
  const inheritedLanguage = inheritedSettings.language;
  const storedLetter = useMemo<Letter>(
    () =>
      letter ??
      createRecord(MAIN, buildLetter({ application, profile, language: inheritedLanguage })),
    [letter, application, profile, inheritedLanguage],
  );
  const autosave = useAutosave(collections.letter(application.id), storedLetter);
  const { value, edit } = autosave;
  const date = useToday();

  const snapshot = useMemo(
    () => createLetterSnapshot(value, { application, profile, inheritedSettings, date }),
    [value, application, profile, inheritedSettings, date],
  );
  const { language } = snapshot.settings;
  const prose = useProseEditor({ ...autosave, label: LABEL, language }, context);
  const draftContext = useMemo<DraftContext>(
    () => ({ application, profile, evidence, rows, language }),
    [application, profile, evidence, rows, language],
  );

  const setSettings = useCallback(
    (settings: DocumentSettings | undefined) => {
      const newLanguage = settings?.language ?? inheritedLanguage;
      edit((current) => ({
        ...(newLanguage === draftContext.language
          ? current
          : localizeLetter(current, draftContext, newLanguage)),
        settings,
      }));
    },
    [edit, draftContext, inheritedLanguage],
  );

  const applyFirstDraft = (): void => {
    const draft = draftLetter(draftContext);
    const promptLine = draft.lines.find(isOpenPrompt);
    if (promptLine) prose.lineEditor.focus.requestCaret({ lineId: promptLine.id, offset: 0 });
    edit((current) => ({
      ...current,
      ...draft,
      ...getTypedFrameFields(current, draftContext),
      earlierNames: undefined,
    }));
  };

  const applyEarlierLetter = (earlier: EarlierLetter): void => {
    const { language: earlierLanguage, ...fields } = reuseLetter(
      earlier.letter,
      { from: earlier.application, to: application, evidence },
      earlier.letter.settings?.language ?? language,
    );
    edit((current) => ({
      ...current,
      ...fields,
      ...getTypedFrameFields(current, draftContext),
      settings:
        earlierLanguage === language
          ? current.settings
          : { ...snapshot.settings, language: earlierLanguage },
    }));
  };

  const editCheckedSections: EditSections = (change) =>
    edit((current) => {
      const { sections, ...fields } = editWithFields(
        { ...current, sections: [wrapInSection(LABEL, current.lines)] },
        change,
      );
      return { ...fields, lines: sections.flatMap(({ lines }) => lines) };
    });

  return {
    ...prose,
    check: {
      ...prose.check,
      document: { ...prose.check.document, recipient: value.recipient, subject: value.subject },
      editing: { ...prose.check.editing, editSections: editCheckedSections },
    },
    autosave,
    snapshot,
    inheritedLanguage,
    setSettings,
    applyFirstDraft,
    applyEarlierLetter,
    getFieldError: (field) => getValidationError(letterEntries[field], value[field]),
    setField: (field, text) => edit((current) => ({ ...current, [field]: text }), field),
  };
}
