import { describe, expect, test } from 'vitest';
import { buildAnswerChange } from '@/domain/fit/answers';
import { addAiSuggestions, assessFit } from '@/domain/fit/assessFit';
import { buildPriorityChange } from '@/domain/fit/priorityChange';
import { applyChanges } from '../../support/applyChanges';
import { FIT_LIMITS } from '@/types/fit.types';
import { application } from '../applications/builders';
import { achievement, course } from '../evidence/builders';
import { assessRequirements, createAnswers, giveVerdict, listItems } from './builders';

const REQUIREMENT = 'Mentoring';
const mentored = achievement('Mentored two students');
const firstAid = course('First aid');
const evidence = [mentored, firstAid];

const confirm = ({ id }) => ({ evidenceIds: [id], decision: 'confirmed' });
const dismiss = ({ id }) => ({ evidenceIds: [id], decision: 'dismissed' });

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
  expect(assessAfter(confirm(mentored))).toMatchObject({ answer: 'confirmed', coverage: 'none' });
});

test('a confirmed item is listed before the suggestions', () => {
  expect(listItems(assessAfter(confirm(firstAid)))).toEqual([firstAid, mentored]);
});

test('confirmed items replace the suggestions as support', () => {
  expect(assessAfter(confirm(firstAid)).support).toEqual([firstAid]);
});

test('a dismissed item is neither listed nor support', () => {
  expect(assessAfter(dismiss(mentored))).toMatchObject({
    answer: undefined,
    evidence: [],
    support: [],
    dismissed: [mentored],
  });
});

test.each(['gap', 'notApplicable'])('the verdict %s withdraws a confirmation', (verdict) => {
  expect(assessAfter(confirm(mentored), { verdict })).toMatchObject({
    answer: verdict,
    support: [],
  });
});

test('a withdrawn confirmation does not bring back an earlier verdict', () => {
  const withdrawal = { evidenceIds: [mentored.id], decision: undefined };
  expect(assessAfter({ verdict: 'gap' }, confirm(mentored), withdrawal).answer).toBeUndefined();
});

describe('an answer', () => {
  const records = applyEdits([confirm(mentored)]);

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
    giveVerdict(`Old ${index}`, 'gap'),
  );
  const [{ answers }] = applyEdits([confirm(mentored)], [createAnswers('role', ...oldAnswers)]);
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
    expect(listItems(addAiSuggestions(assessAfter(dismiss(firstAid)), [firstAid]))).toEqual([
      mentored,
    ]);
  });
});

test('a requirement marked as desirable follows the essentials', () => {
  const role = application({ requirements: ['Welding', 'Payroll'] });
  const [changed] = applyChanges([role], [buildPriorityChange(role, 'Welding', 'desirable')]);
  expect(assessFit(changed, [], [])).toMatchObject([
    { requirement: 'Payroll', priority: 'essential' },
    { requirement: 'Welding', priority: 'desirable' },
  ]);
});
