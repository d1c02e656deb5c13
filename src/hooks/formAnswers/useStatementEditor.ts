import { useCallback, useMemo } from 'react';
import { createStatementSnapshot } from '../../domain/documents/snapshots';
import {
  addConfirmedEvidence,
  describeEvidence,
  draftStatement,
  insertUnderHeading,
  localizeStatement,
} from '../../domain/formAnswers/statement';
import { createLine } from '../../domain/lines/lineIds';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { FormAnswers } from '../../types/formAnswer.types';
import type { LineSource } from '../../types/line.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import { useToday } from '../applications/useToday';
import type { WritingContext } from '../letter/useWritingContext';
import { useAnswerEditor, type AnswerEditorState } from './useAnswerEditor';

export interface StatementEditorState extends AnswerEditorState {
  snapshot: DocumentSnapshot;
  setSettings: (settings: DocumentSettings) => void;
  /** Inserts `source` under the heading `requirement`, or else where the caret last was. */
  insertSource: (source: LineSource, requirement?: string) => void;
  fillEmptyHeadings: () => void;
}

/** Until its first edit, a statement is not stored, and follows the fit answers. */
export function useStatementEditor(
  context: WritingContext,
  record: FormAnswers | undefined,
): StatementEditorState {
  const { application, rows, inheritedSettings } = context;
  const { profile, evidence } = context.career;
  const initialAnswer = useMemo(
    () => draftStatement({ rows, evidence, language: inheritedSettings.language }),
    [rows, evidence, inheritedSettings.language],
  );
  const editor = useAnswerEditor({ context, record, initialAnswer }, 'Statement');
  const { answer, editAnswer, insertSource: insertAtCaret } = editor;
  const date = useToday();
  const snapshot = useMemo(
    () => createStatementSnapshot(answer, { application, profile, inheritedSettings, date }),
    [answer, application, profile, inheritedSettings, date],
  );
  const { language } = snapshot.settings;

  const setSettings = useCallback(
    (settings: DocumentSettings) =>
      editAnswer((current) => ({
        ...current,
        settings,
        lines:
          settings.language === language
            ? current.lines
            : localizeStatement(current.lines, { rows, evidence, language }, settings.language),
      })),
    [editAnswer, rows, evidence, language],
  );

  const insertSource = useCallback(
    (source: LineSource, requirement?: string) => {
      if (requirement === undefined) return insertAtCaret(source);
      const items = evidence.filter(({ id }) => id === source.evidenceId);
      const addedLines = describeEvidence(items, { evidence, language }).map(createLine);
      editAnswer((current) => ({
        ...current,
        lines: insertUnderHeading(current.lines, requirement, addedLines),
      }));
    },
    [editAnswer, insertAtCaret, evidence, language],
  );

  const fillEmptyHeadings = (): void =>
    editAnswer((current) => ({
      ...current,
      lines: addConfirmedEvidence(current.lines, { rows, evidence, language }),
    }));

  return { ...editor, snapshot, setSettings, insertSource, fillEmptyHeadings };
}
