import { expect, test } from 'vitest';
import { indexWordings } from '@/domain/cv/wording';
import { layOut } from '@/domain/documents/layOut';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { createStatementSnapshot } from '@/domain/documents/snapshots';
import { checkDocument } from '@/domain/exportCheck/checkDocument';
import { getOmissionRemedy } from '@/domain/exportCheck/warningRemedies';
import { listEarlierAnswers } from '@/domain/formAnswers/earlierAnswers';
import {
  addConfirmedEvidence,
  draftStatement,
  insertUnderHeading,
} from '@/domain/formAnswers/statement';
import { getBody } from '@/domain/lines/lineText';
import { wrapInSection } from '@/domain/lines/singleSection';
import { createRecord } from '@/domain/records/changes';
import { assumeLatestCopies } from '@/domain/sent/markSent';
import { evidence, updateEvidence, getItem, profile } from '../../fixtures/smallCareer';
import { confirmItems, createVerdictAnswer } from '../fit/builders';
import { createDraftContext } from '../letter/builders';

const CONTEXT = createDraftContext(evidence, {
  requirements: ['7 years of SQL', 'A degree', 'Stock forecasts', 'Driving', 'Welding'],
  answers: [
    confirmItems('7 years of SQL', getItem('close'), getItem('sql')),
    confirmItems('A degree', getItem('degree'), getItem('course')),
    createVerdictAnswer('Driving', 'notApplicable'),
    createVerdictAnswer('Welding', 'gap'),
  ],
});
const statement = draftStatement(CONTEXT);

const checkStatement = (lines, items = evidence) =>
  checkDocument(
    {
      sections: [wrapInSection('Statement', lines)],
      knownTexts: [],
      requirements: CONTEXT.application.requirements,
    },
    { wordings: indexWordings(profile, items), language: 'en-GB' },
  );

test('each requirement that applies is a heading, with only its confirmed evidence under it', () => {
  expect(getBody(statement.lines).split('\n\n')).toEqual([
    '7 years of SQL\nIn my current role as Analyst at Northwind, I cut the month-end close by 30% with SQL.\nMy skills include SQL.',
    'A degree\n• BSc, Maths, Leeds\n• Data Ethics, ODI (May 2022)',
    'Stock forecasts',
    'Welding',
  ]);
});

test('the check raises the empty headings, and not a figure that a heading quotes', () => {
  expect(checkStatement(statement.lines).warnings).toMatchObject([
    { kind: 'prompt', sentence: 'Stock forecasts' },
    { kind: 'prompt', sentence: 'Welding' },
  ]);
});

test('evidence that is confirmed later is added under empty headings only', () => {
  const context = createDraftContext(evidence, {
    requirements: CONTEXT.application.requirements,
    answers: ['A degree', 'Stock forecasts'].map((heading) =>
      confirmItems(heading, getItem('sql')),
    ),
  });
  expect(getBody(addConfirmedEvidence(statement.lines, context))).toBe(
    getBody(statement.lines).replace('Stock forecasts', 'Stock forecasts\nMy skills include SQL.'),
  );
});

test('leaving out an empty prompt removes its heading', () => {
  const remedy = getOmissionRemedy(checkStatement(statement.lines).warnings[0]);
  const [{ lines }] = remedy.apply([wrapInSection('Statement', statement.lines)]);
  expect(getBody(lines)).toMatch(/\(May 2022\)\n\nWelding$/);
});

test('a corrected degree is proposed', () => {
  expect(
    checkStatement(statement.lines, updateEvidence('degree', { qualification: 'BA' })).corrections,
  ).toMatchObject([{ proposedText: 'BA, Maths, Leeds' }]);
});

test('an inserted line replaces the prompt of its heading', () => {
  const lines = insertUnderHeading(statement.lines, 'Stock forecasts', [
    { id: 'new', text: 'Mine.' },
  ]);
  expect(checkStatement(lines).warnings).toMatchObject([{ sentence: 'Welding' }]);
});

test.each([
  ['A degree', '(May 2022)\nMine.\n\nStock forecasts'],
  ['Typing', 'Welding\n\nTyping\nMine.'],
])('a line for %j is inserted under that heading', (requirement, expected) => {
  const lines = insertUnderHeading(statement.lines, requirement, [{ id: 'new', text: 'Mine.' }]);
  expect(getBody(lines)).toContain(expected);
});

test('a heading stays on the page of its text', () => {
  const snapshot = createStatementSnapshot(statement, {
    ...CONTEXT,
    profile,
    inheritedSettings: DEFAULT_SETTINGS,
    date: '2027-03-01',
  });
  const heading = layOut(snapshot).blocks.find(({ spans }) => spans[0].text === 'A degree');
  expect(heading.keepWithNext).toBe(true);
});

test('each written part is an earlier answer for other applications', () => {
  const records = [createRecord('role', { answers: [statement] })];
  expect(listEarlierAnswers(records, [CONTEXT.application], 'other')).toMatchObject([
    { question: '7 years of SQL' },
    { question: 'A degree' },
  ]);
});

test('a statement is recorded as sent beside the cover letter', () => {
  const copies = ['letter', 'statement'].map((kind) => ({
    id: kind,
    exportedAt: '',
    snapshot: { kind },
  }));
  expect(assumeLatestCopies({}, copies)).toMatchObject({
    sentLetterId: 'letter',
    sentStatementId: 'statement',
  });
});
