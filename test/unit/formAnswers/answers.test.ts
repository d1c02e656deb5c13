import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { measureAnswer } from '@/domain/formAnswers/answerLength';
import {
  addEarlierAnswer,
  findSuitedAnswers,
  containsEarlierAnswer,
  listEarlierAnswers,
} from '@/domain/formAnswers/earlierAnswers';
import { questionFormSchema } from '@/domain/formAnswers/questionForm';
import { findSuitedEvidence } from '@/domain/formAnswers/suitedEvidence';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { createRecord } from '@/domain/records/changes';
import { evidence, getItem } from '../../fixtures/smallCareer';
import { createApplication } from '../applications/builders';
import { assessRequirements, confirmItems, createAnswers } from '../fit/builders';

test.each([
  [undefined, { label: '3 words · 14 characters' }],
  [
    { count: 3, unit: 'words' },
    { label: '3 of 3 words', balance: '0 left' },
  ],
  [
    { count: 2, unit: 'words' },
    { label: '3 of 2 words', balance: '1 over the limit' },
  ],
  [
    { count: 4000, unit: 'characters' },
    { label: '14 of 4,000 characters', balance: '3,986 left' },
  ],
])('with the limit %j, two paragraphs measure %j', (limit, expected) => {
  expect(measureAnswer({ lines: parseBody('', 'One two \n\n\nthree'), limit })).toMatchObject(
    expected,
  );
});

describe('the question form', () => {
  const parseLimit = (limit) =>
    v.safeParse(questionFormSchema, { question: 'Why?', limit, unit: 'words' });

  test.each([
    ['', undefined],
    ['4,000', { count: 4000, unit: 'words' }],
  ])('reads the limit %j', (text, expected) => {
    expect(parseLimit(text).output.limit).toEqual(expected);
  });

  test.each(['0', '-5', '2.5', 'ten', '30001'])('refuses the limit %j', (text) => {
    expect(parseLimit(text).issues[0].message).toBe('Enter a whole number from 1 to 30,000.');
  });
});

describe('earlier answers', () => {
  const applications = [
    createApplication({ id: 'old', employer: 'Fabrikam Energy' }),
    createApplication({ id: 'new', employer: 'Lamna' }),
  ];
  const createAnswer = (question, body = 'Text.') => ({
    id: question,
    question,
    lines: parseBody('', body),
  });
  const listAnswers = (...answers) =>
    listEarlierAnswers([createRecord('old', { answers })], applications, 'new');
  const QUESTIONS = [
    'Why do you want to work at Fabrikam Energy?',
    'Tell us about a time when you led a team.',
    'Describe a disagreement with a colleague.',
    'Please describe your experience of safeguarding (250 words)',
  ];

  test.each([
    ['What attracts you to this role?', [QUESTIONS[0]]],
    ['Give an example of leading teams.', [QUESTIONS[1]]],
    ['How do you handle conflict?', [QUESTIONS[2]]],
    ['What does safeguarding mean to you?', [QUESTIONS[3]]],
    ['Please describe a time when you used Excel (250 words)', []],
  ])('that suit %j are %j', (question, expected) => {
    const answers = listAnswers(...QUESTIONS.map((text) => createAnswer(text)));
    expect(findSuitedAnswers(question, answers).map((answer) => answer.question)).toEqual(expected);
  });

  test('do not include an unanswered question', () => {
    expect(listAnswers(createAnswer('Why?', ''))).toEqual([]);
  });

  test('do not include the application’s own', () => {
    const records = [createRecord('new', { answers: [createAnswer('Why?')] })];
    expect(listEarlierAnswers(records, applications, 'new')).toEqual([]);
  });

  test('are known to be inserted, although their names were replaced', () => {
    const earlier = listAnswers(
      createAnswer('Why?', 'I admire Fabrikam Energy.'),
      createAnswer('How?'),
    );
    const { lines } = addEarlierAnswer(createAnswer('Why us?'), earlier[0], {
      application: applications[1],
      evidence,
    });
    expect(earlier.map((answer) => containsEarlierAnswer(lines, answer))).toEqual([true, false]);
  });

  test('are appended with the employer replaced, and what remains of it noted', () => {
    const [earlier] = listAnswers(
      createAnswer('Why?', 'I admire Fabrikam Energy. Fabrikam leads.'),
    );
    const answer = addEarlierAnswer(createAnswer('Why us?', 'Mine.'), earlier, {
      application: applications[1],
      evidence,
    });
    expect([getBody(answer.lines), answer.earlierNames]).toEqual([
      'Mine.\n\nI admire Lamna. Fabrikam leads.',
      ['Fabrikam'],
    ]);
  });
});

describe('the evidence that suits a question', () => {
  test('is found by the question’s subject', () => {
    const question = 'Tell us about a time when you had to coach someone (200 words).';
    expect(findSuitedEvidence(question, [], evidence)).toEqual([getItem('coach')]);
  });

  test('starts with what is confirmed for a like requirement', () => {
    const answers = [createAnswers('role', confirmItems('Strategic thinking', getItem('prize')))];
    const rows = assessRequirements(['Strategic thinking'], evidence, answers);
    expect(findSuitedEvidence('Show your strategic thinking.', rows, evidence)[0]).toBe(
      getItem('prize'),
    );
  });
});
