import { assessFit } from '@/domain/fit/assessFit';
import { createRecord } from '@/domain/records/changes';

export const assessRequirements = (requirements, evidence, answerRecords = []) =>
  assessFit({ id: 'role', requirements }, evidence, answerRecords);

export const assessRequirement = (requirement, ...evidence) =>
  assessRequirements([requirement], evidence)[0];

const createAnswerBuilder =
  (decision) =>
  (key, ...items) => ({ key, items: items.map(({ id }) => ({ key: id, decision })) });
export const confirmItems = createAnswerBuilder('confirmed');
export const dismissItems = createAnswerBuilder('dismissed');
export const createVerdictAnswer = (key, verdict) => ({ key, verdict, items: [] });

export const createAnswers = (applicationId, ...answers) =>
  createRecord(applicationId, { answers });

export const listItems = (row) => row.evidence.map(({ item }) => item);
