import { expect, test } from 'vitest';
import { commonGaps } from '../../../src/domain/fit/commonGaps';
import { achievement, skill, tool } from '../evidence/builders';

const asking = (...requirements) => ({ status: 'applied', requirements });
const gaps = (applications, ...evidence) =>
  commonGaps(applications, evidence).map(({ term, askedBy }) => `${term}: ${askedBy.length}`);

const applications = [
  asking('SQL and Tableau', 'Tableau Server', 'Attention to detail'),
  asking('Confident with Power BI or Tableau', 'Great attention to detail'),
  asking('Tableau, Power BI, SQL', 'Forklift licence'),
];

test('gaps are whole phrases, counted once for each application, commonest first', () => {
  expect(gaps(applications, skill('SQL'))).toEqual([
    'Tableau: 3',
    'Attention to detail: 2',
    'Power BI: 2',
  ]);
});

test('a gap goes once the evidence mentions it, in any form', () => {
  expect(gaps(applications, skill('SQL'), tool('Tableau'), tool('Power BI'))).toEqual([
    'Attention to detail: 2',
  ]);
  expect(gaps([asking('Mentoring'), asking('Mentoring')], achievement('Mentored two'))).toEqual([]);
});

test('closed applications, and words that every advert uses, make no gap', () => {
  const closed = { ...asking('Welding'), status: 'closed' };
  const vague = asking('Thrives in a fast-paced environment');
  expect(gaps([closed, { ...closed }, vague, { ...vague }])).toEqual([]);
});

test('a first application has gaps of its own, each with the requirement behind it', () => {
  const only = asking('Must have a forklift licence');
  expect(commonGaps([only], [])).toEqual([
    {
      term: 'forklift licence',
      askedBy: [{ application: only, requirement: 'Must have a forklift licence' }],
    },
  ]);
});
