import { useMemo, useRef, useState } from 'react';
import type { CorrectionContext } from '../../domain/corrections/findCorrections';
import { updateSectionLines } from '../../domain/cv/outline';
import { applyTyping, type LineAddress } from '../../domain/lines/applyTyping';
import type { LineEdit } from '../../domain/lines/typing';
import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { sameJson } from '../../utils/sameJson';
import { LineFocus } from './lineFocus';

/** Consecutive edits with the same `undoGroup` are one step to undo. `change` runs at once. */
export type EditSections = (
  change: (sections: CvSection[]) => CvSection[],
  undoGroup?: string,
) => void;

export interface SectionEditing {
  editSections: EditSections;
  readOnly: boolean;
}

/** What is needed to edit a document and to compare it with the evidence. */
export interface DocumentEditing extends SectionEditing, CorrectionContext {
  /** Replaces `editSections` for a correction, in a document that keeps a version first. */
  correctSections?: EditSections;
}

/** Its identity is stable while the user types, so memoized rows do not render again. */
export interface LineEditor extends DocumentEditing {
  focus: LineFocus;
  editLines: (sectionKey: string, change: (lines: Line[]) => LineEdit, undoGroup?: string) => void;
  setInputText: (address: LineAddress, text: string) => void;
}

export function useLineEditor({
  editSections,
  readOnly,
  wordings,
  language,
  isEvidenceUnconfirmed,
  unreadableIds,
  correctSections,
}: DocumentEditing): LineEditor {
  const [focus] = useState(() => new LineFocus());
  const cutLineRef = useRef<Line>(undefined);

  return useMemo(() => {
    const editLines: LineEditor['editLines'] = (sectionKey, change, undoGroup) => {
      const applyChange = (currentLines: Line[]): Line[] => {
        const { lines, caret } = change(currentLines);
        // Nothing is rendered after a change that only moves the caret.
        if (caret && sameJson(lines, currentLines)) focus.moveCaret(caret);
        else if (caret) focus.requestCaret(caret);
        return lines;
      };
      editSections((sections) => updateSectionLines(sections, sectionKey, applyChange), undoGroup);
    };

    const setInputText: LineEditor['setInputText'] = (address, text) =>
      editSections((sections) => {
        const result = applyTyping(sections, address, text, {
          wordings,
          cutLine: cutLineRef.current,
        });
        if (result.cutLine) cutLineRef.current = result.cutLine;
        if (result.caret) focus.requestCaret(result.caret);
        return result.sections;
      }, address.sectionKey);

    return {
      editSections,
      readOnly,
      wordings,
      language,
      isEvidenceUnconfirmed,
      unreadableIds,
      correctSections,
      focus,
      editLines,
      setInputText,
    };
  }, [
    editSections,
    readOnly,
    wordings,
    language,
    isEvidenceUnconfirmed,
    unreadableIds,
    correctSections,
    focus,
  ]);
}
