import type { FormAnswer, FormAnswers } from '../../types/formAnswer.types';
import type { Change } from '../../types/records.types';
import { removeItem, upsertItem } from '../../utils/arrays';
import { updateRecord, upsertRecord } from '../records/changes';
import { collections } from '../records/collections';

export function findFormAnswer(
  record: FormAnswers | undefined,
  id: string,
): FormAnswer | undefined {
  return record?.answers.find((answer) => answer.id === id);
}

export function buildAnswerChanges(
  applicationId: string,
  record: FormAnswers | undefined,
  answer: FormAnswer,
): Change[] {
  const answers = upsertItem(record?.answers, answer);
  return [upsertRecord(collections.formAnswers, record, applicationId, { answers })];
}

export function buildAnswerDeletion(record: FormAnswers, answerId: string): Change[] {
  const answers = removeItem(record.answers, answerId);
  return [updateRecord(collections.formAnswers, record, { answers })];
}
