import { useCallback } from 'react';
import { insertSentence } from '../../domain/letter/insertSentence';
import type { CvSection } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Letter } from '../../types/letter.types';
import type { LineSource } from '../../types/line.types';
import { listKnownTexts, type ExportCheck } from '../lines/exportCheck';
import { useLineEditor, type LineEditor } from '../lines/useLineEditor';
import { useSingleSection } from '../lines/useSingleSection';
import type { WritingContext } from './useWritingContext';

type Prose = Pick<Letter, 'lines' | 'dismissedWarnings' | 'earlierNames'>;

interface ProseOptions<Item> {
  label: string;
  value: Item;
  /** Must be memoised. */
  edit: (change: (item: Item) => Item, undoGroup?: string) => void;
  readOnly: boolean;
  language: Language;
}

export interface ProseEditor {
  /** The text's lines, as the line editor takes them. */
  sections: [CvSection];
  lineEditor: LineEditor;
  check: ExportCheck;
  /** Inserts `source` as a sentence where the caret last was. */
  insertSource: (source: LineSource) => void;
  /** Stops pointing out the names that came with reused text. */
  keepEarlierNames: () => void;
}

/** Connects a letter or a form answer to the line editor and to the check before sending. */
export function useProseEditor<Item extends Prose>(
  { label, value, edit, readOnly, language }: ProseOptions<Item>,
  { application, career }: WritingContext,
): ProseEditor {
  const { sections, editSections } = useSingleSection(label, { value, edit });
  const lineEditor = useLineEditor({ editSections, readOnly, ...career, language });
  const { focus } = lineEditor;

  const insertSource = useCallback(
    (source: LineSource) =>
      edit((current) => {
        const { lines, caret } = insertSentence(current.lines, source, language, focus.getCaret());
        focus.rememberCaret(caret);
        return { ...current, lines };
      }),
    [edit, focus, language],
  );

  return {
    sections,
    lineEditor,
    insertSource,
    keepEarlierNames: () => edit((current) => ({ ...current, earlierNames: undefined })),
    check: {
      document: {
        sections,
        requirements: application.requirements,
        dismissedWarnings: value.dismissedWarnings,
        earlierNames: value.earlierNames,
        knownTexts: listKnownTexts(career.profile, application),
      },
      editing: lineEditor,
      setDismissedWarnings: (dismissedWarnings) =>
        edit((current) => ({ ...current, dismissedWarnings })),
    },
  };
}
