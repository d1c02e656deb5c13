import { useCallback, useMemo } from 'react';
import { getValidationError } from '../../domain/cv/limits';
import { findFormAnswer } from '../../domain/formAnswers/answerChanges';
import { addEarlierAnswer, type EarlierAnswer } from '../../domain/formAnswers/earlierAnswers';
import { createRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import { formAnswerSchema, type FormAnswer, type FormAnswers } from '../../types/formAnswer.types';
import { upsertItem } from '../../utils/arrays';
import { useAutosave, type AutosaveControls } from '../autosave/useAutosave';
import { notify } from '../feedback';
import { useProseEditor, type ProseEditor } from '../letter/useProseEditor';
import type { WritingContext } from '../letter/useWritingContext';

export interface AnswerRecords {
  context: WritingContext;
  record: FormAnswers | undefined;
  /** It need not be in `record` yet: the first edit then adds it. */
  initialAnswer: FormAnswer;
}

export interface AnswerEditorState extends ProseEditor {
  answer: FormAnswer;
  autosave: AutosaveControls;
  /** Set while the text is too long to be saved. */
  error: string | undefined;
  editAnswer: (change: (answer: FormAnswer) => FormAnswer, undoGroup?: string) => void;
  /** Adds a copy of `earlier` under the heading `requirement`, or else at the end. */
  insertEarlierAnswer: (earlier: EarlierAnswer, requirement?: string) => void;
}

export function useAnswerEditor(
  { context, record, initialAnswer }: AnswerRecords,
  label: string,
): AnswerEditorState {
  const { application, inheritedSettings } = context;
  const { evidence } = context.career;
  const storedRecord = useMemo<FormAnswers>(
    () => record ?? createRecord(application.id, { answers: [] }),
    [record, application.id],
  );
  const autosave = useAutosave(collections.formAnswers, storedRecord);
  const { edit, readOnly } = autosave;
  const answer = findFormAnswer(autosave.value, initialAnswer.id) ?? initialAnswer;

  const editAnswer = useCallback<AnswerEditorState['editAnswer']>(
    (change, undoGroup) =>
      edit((current) => {
        const changedAnswer = change(findFormAnswer(current, initialAnswer.id) ?? initialAnswer);
        return { ...current, answers: upsertItem(current.answers, changedAnswer) };
      }, undoGroup),
    [edit, initialAnswer],
  );
  const insertEarlierAnswer = useCallback<AnswerEditorState['insertEarlierAnswer']>(
    (earlier, requirement) => {
      editAnswer((current) =>
        addEarlierAnswer(current, earlier, { application, evidence, requirement }),
      );
      notify('Added, with the role and employer replaced.');
    },
    [editAnswer, application, evidence],
  );

  const { language } = answer.settings ?? inheritedSettings;
  return {
    ...useProseEditor({ label, value: answer, edit: editAnswer, readOnly, language }, context),
    answer,
    autosave,
    error: getValidationError(formAnswerSchema.entries.lines, answer.lines),
    editAnswer,
    insertEarlierAnswer,
  };
}
