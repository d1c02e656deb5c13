import { buildAnswerChanges, buildAnswerDeletion } from '../../domain/formAnswers/answerChanges';
import { getQuestionValues, questionFormSchema } from '../../domain/formAnswers/questionForm';
import type { FormAnswer, FormAnswers } from '../../types/formAnswer.types';
import type { ItemEditor } from '../applications/itemEditor.types';
import { useEditor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';

export interface QuestionRecords {
  applicationId: string;
  record: FormAnswers | undefined;
  /** Undefined for a new question. */
  answer?: FormAnswer;
}

export function useQuestionEditor(
  { applicationId, record, answer }: QuestionRecords,
  onSaved: (answerId: string) => void,
): ItemEditor<typeof questionFormSchema> {
  const draftKey = `question:${applicationId}:${answer?.id ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = answer?.id ?? newRecord.id;
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: questionFormSchema,
    stored: getQuestionValues(answer),
    toChanges: (fields) =>
      buildAnswerChanges(applicationId, record, { id, lines: [], ...answer, ...fields }),
    onSaved: () => onSaved(id),
  });
  const isStored = answer && record?.answers.some((other) => other.id === id);
  return record && isStored
    ? { editor, buildDeletion: () => buildAnswerDeletion(record, id) }
    : { editor };
}
