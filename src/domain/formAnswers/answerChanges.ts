import type { FormAnswer, FormAnswers } from '../../types/formAnswer.types';
import type { Change } from '../../types/records.types';
import { updateRecord, upsertRecord } from '../records/changes';
import { collections } from '../records/collections';

export function findFormAnswer(
  record: FormAnswers | undefined,
  id: string,
): FormAnswer | undefined {
  return record?.answers.find((answer) => answer.id === id);
}

/** Replaces the answer that has the id of `answer`, or else appends it. */
export function upsertAnswer(answers: readonly FormAnswer[], answer: FormAnswer): FormAnswer[] {
  return answers.some(({ id }) => id === answer.id)
    ? answers.map((other) => (other.id === answer.id ? answer : other))
    : [...answers, answer];
}

export function buildAnswerChanges(
  applicationId: string,
  record: FormAnswers | undefined,
  answer: FormAnswer,
): Change[] {
  const answers = upsertAnswer(record?.answers ?? [], answer);
  return [upsertRecord(collections.formAnswers, record, applicationId, { answers })];
}

export function buildAnswerDeletion(record: FormAnswers, answerId: string): Change[] {
  const answers = record.answers.filter(({ id }) => id !== answerId);
  return [updateRecord(collections.formAnswers, record, { answers })];
}
