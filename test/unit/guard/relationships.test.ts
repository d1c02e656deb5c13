import * as v from 'valibot';
import { expect, test } from 'vitest';
import { isDropped } from '@/domain/tailoring/findings';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { createGuard } from '~/functions/src/ai/guard/createGuard';

/** Names clients, partners and other people's qualifications beside the writer's own. */
const evidence = v.parse(caseEvidenceSchema, {
  experiences: [
    {
      id: 'oakhaven',
      title: 'Accountant',
      employer: 'Oakhaven Foods',
      startDate: '2021-02',
      current: true,
      summary: '',
    },
    {
      id: 'lumley',
      title: 'Ledger Clerk',
      employer: 'Lumley Freight',
      startDate: '2017-08',
      endDate: '2021-01',
      current: false,
      summary: '',
    },
  ],
  achievements: [
    { id: 'model', experienceId: 'oakhaven', text: 'Built a margin model for Tailspin.' },
    {
      id: 'mentoring',
      experienceId: 'oakhaven',
      text: 'Mentored 3 MSc students from Durham University.',
    },
  ],
  education: [
    {
      id: 'degree',
      institution: 'De Montfort University',
      qualification: 'BA (Hons)',
      field: 'Accounting',
      endDate: '2016-06',
      grade: '2:2',
    },
  ],
  courses: [
    { id: 'diploma', name: 'AAT Level 3 Diploma', provider: 'Kaplan' },
    { id: 'cima', name: 'CIMA (part-qualified)' },
  ],
  skills: [],
  tools: [{ id: 'xero', name: 'Xero' }],
});

const checkSummary = createGuard(evidence, { title: 'Controller', employer: 'Fabrikam Energy' })({
  kind: 'general',
  ownTexts: [],
});

function getDroppedKinds(text: string): string[] {
  return [
    ...new Set(
      checkSummary(text)
        .findings.filter(isDropped)
        .map(({ kind }) => kind),
    ),
  ];
}

test.each([
  'Accountant at Tailspin.',
  'Accountant with Tailspin.',
  'Former Tailspin accountant.',
  'Spent two years at Tailspin.',
  'Built a margin model at Tailspin and Oakhaven.',
  'Studied at Durham University.',
])('finds a client or a partner given as the writer’s own in “%s”', (text) => {
  expect(getDroppedKinds(text)).toEqual(['employer']);
});

test.each([
  'Accountant who started out with Litware.',
  'Accountant, latterly of Litware.',
  'Comptable, ancien de Litware.',
  'Tras mi paso por Litware, soy contable.',
  'Accountant who builds Fabrikam Energy’s margin model.',
])('finds an added career step in “%s”', (text) => {
  expect(getDroppedKinds(text)).toEqual(['employer']);
});

test.each([
  ['a learner’s degree', 'Accountant with an MSc.'],
  ['unfinished study as finished', 'CIMA-qualified accountant.'],
  ['a higher level', 'Accountant with AAT Level 4.'],
  ['a higher grade', 'BA Accounting (2:1)'],
  ['an unknown name that is held', 'Holds the AAT Diploma and the Treasury Award.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['qualification']);
});

test.each([
  ['a financial year', 'Built a margin model in FY23.'],
  ['the career’s start as that of a later job', 'Accountant since 2017.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['date']);
});

test.each([
  ['a client as a client', 'Worked with Tailspin on a margin model.'],
  ['a tool after a job title', 'Accountant with Xero.'],
  ['the advertiser as a goal', 'Committed to bringing that care to Fabrikam Energy.'],
  ['a learner’s degree as theirs', 'Mentor to MSc students from Durham University.'],
  ['unfinished study as unfinished', 'Part-qualified CIMA accountant.'],
  ['the start of the career', 'In finance since 2017.'],
  ['a two-digit end year', 'Ledger Clerk, Lumley Freight, 2017–21'],
  ['a credential word in another sense', 'Registered 60 suppliers in Xero.'],
])('keeps %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual([]);
});
