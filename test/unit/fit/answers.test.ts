import { describe, expect, test } from 'vitest';
import { buildAnswerChange } from '@/domain/fit/answers';
import { addAiSuggestions, assessFit } from '@/domain/fit/assessFit';
import { buildPriorityChange } from '@/domain/fit/priorityChange';
import { applyChanges } from '../../support/applyChanges';
import { FIT_LIMITS } from '@/types/fit.types';
import { createApplication } from '../applications/builders';
import { createAchievement, createCourse } from '../evidence/builders';
import { assessRequirements, createAnswers, createVerdictAnswer, listItems } from './builders';

const REQUIREMENT = 'Mentoring';
const mentored = createAchievement('Mentored two students');
const firstAid = createCourse('First aid');
const evidence = [mentored, firstAid];

const createConfirmation = ({ id }) => ({ evidenceIds: [id], decision: 'confirmed' });
const createDismissal = ({ id }) => ({ evidenceIds: [id], decision: 'dismissed' });

function applyEdits(edits, initialRecords = []) {
  const target = {
    application: { id: 'role', requirements: [REQUIREMENT] },
    requirement: REQUIREMENT,
  };
  return edits.reduce(
    (answerRecords, edit) =>
      applyChanges(answerRecords, [buildAnswerChange({ ...target, answerRecords }, edit)]),
    initialRecords,
  );
}

const assessAfter = (...edits) => assessRequirements([REQUIREMENT], evidence, applyEdits(edits))[0];

test('a strong suggestion is support until the user answers', () => {
  expect(assessAfter()).toMatchObject({ answer: undefined, support: [mentored] });
});

test('a confirmation leaves the label as it is', () => {
  expect(assessAfter(createConfirmation(mentored))).toMatchObject({
    answer: 'confirmed',
    coverage: 'none',
  });
});

test('a confirmed item is listed before the suggestions', () => {
  expect(listItems(assessAfter(createConfirmation(firstAid)))).toEqual([firstAid, mentored]);
});

test('confirmed items replace the suggestions as support', () => {
  expect(assessAfter(createConfirmation(firstAid)).support).toEqual([firstAid]);
});

test('a dismissed item is neither listed nor support', () => {
  expect(assessAfter(createDismissal(mentored))).toMatchObject({
    answer: undefined,
    evidence: [],
    support: [],
    dismissed: [mentored],
  });
});

test.each(['gap', 'notApplicable'])('the verdict %s withdraws a confirmation', (verdict) => {
  expect(assessAfter(createConfirmation(mentored), { verdict })).toMatchObject({
    answer: verdict,
    support: [],
  });
});

test('a withdrawn confirmation does not bring back an earlier verdict', () => {
  const withdrawal = { evidenceIds: [mentored.id], decision: undefined };
  expect(
    assessAfter({ verdict: 'gap' }, createConfirmation(mentored), withdrawal).answer,
  ).toBeUndefined();
});

describe('an answer', () => {
  const records = applyEdits([createConfirmation(mentored)]);

  test('survives edits to other requirements', () => {
    const rows = assessRequirements(['Welding', REQUIREMENT], evidence, records);
    expect(rows.map(({ answer }) => answer)).toEqual([undefined, 'confirmed']);
  });

  test('survives a change of case and punctuation', () => {
    expect(assessRequirements(['mentoring.'], evidence, records)[0].answer).toBe('confirmed');
  });

  test('survives a rewording of its evidence', () => {
    const reworded = { ...mentored, text: 'Guided three beginners' };
    expect(assessRequirements([REQUIREMENT], [reworded], records)[0].support).toEqual([reworded]);
  });

  test('lapses when its evidence is deleted', () => {
    expect(assessRequirements([REQUIREMENT], [firstAid], records)[0].answer).toBeUndefined();
  });
});

test('a full record drops the oldest answer of a removed requirement', () => {
  const oldAnswers = Array.from({ length: FIT_LIMITS.answers }, (_, index) =>
    createVerdictAnswer(`Old ${index}`, 'gap'),
  );
  const [{ answers }] = applyEdits(
    [createConfirmation(mentored)],
    [createAnswers('role', ...oldAnswers)],
  );
  expect(answers.map(({ key }) => key)).toEqual([
    ...oldAnswers.slice(1).map(({ key }) => key),
    REQUIREMENT,
  ]);
});

describe('an item that an AI hint names', () => {
  test('is listed first, but is not support', () => {
    expect(addAiSuggestions(assessAfter(), [firstAid])).toMatchObject({
      evidence: [{ item: firstAid, source: 'ai' }, { item: mentored }],
      support: [mentored],
    });
  });

  test('is not listed once dismissed', () => {
    expect(listItems(addAiSuggestions(assessAfter(createDismissal(firstAid)), [firstAid]))).toEqual(
      [mentored],
    );
  });
});

test('a requirement marked as desirable follows the essentials', () => {
  const role = createApplication({ requirements: ['Welding', 'Payroll'] });
  const [changed] = applyChanges([role], [buildPriorityChange(role, 'Welding', 'desirable')]);
  expect(assessFit(changed, [], [])).toMatchObject([
    { requirement: 'Payroll', priority: 'essential' },
    { requirement: 'Welding', priority: 'desirable' },
  ]);
});
