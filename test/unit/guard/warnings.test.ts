import { expect, test } from 'vitest';
import { checkText, createJobScope, guard } from './career';

const scope = createJobScope('contoso', 'Helped with the payroll move', 'Wrote tools in C');

test.each([
  ['Trained 250 depot supervisors', 'number: 250'],
  ['Trained 14 supervisors', 'number: 14'],
  ['Trained over 25 depot supervisors', 'number: over 25'],
  ['Reduced agency driver spend by £85,000 a month', 'number: month'],
  ['Reduced agency driver spend by [X]%', 'placeholder: [X]%'],
  ['Built a demand forecast in Tableau', 'skill: Tableau'],
  ['Built a demand forecast in dbt', 'skill: dbt'],
  ['Wrote tools in C#', 'skill: C#'],
  ['Drove the payroll move', 'seniority: Drove'],
  ['Delivered the payroll move', 'seniority: Delivered'],
  ['Trained 25 depot supervisors, improving morale', 'outcome: improving morale'],
  ['Trained 25 depot supervisors and their deputies', 'claim: deputies'],
  ['Welding', 'claim: Welding'],
  ['Negotiated haulage contracts', 'claim: Negotiated haulage contracts'],
  [
    'Designed Power BI dashboards on stock and margin for buyers',
    'otherJob: Designed Power BI dashboards on stock and margin for buyers',
  ],
])('warns of “%s”', (text, finding) => {
  expect(checkText(text, scope)).toEqual([finding]);
});

test.each([
  'Trained twenty-five depot supervisors',
  'Cut annual agency driver spend by £85k with a demand forecast',
  'Contributed to the payroll move',
  'Trained 25 depot supervisors to settle their own queries with pivot tables',
  'Ran a demand forecast that reduced agency driver spend',
  'Built a demand forecast and trained 25 depot supervisors',
])('does not warn of “%s”', (text) => {
  expect(checkText(text, scope)).toEqual([]);
});

test('marks a synonym without a warning', () => {
  expect(guard(scope)('Coached 25 depot supervisors').findings).toEqual([
    { kind: 'word', text: 'Coached', start: 0, end: 7 },
  ]);
});

test('cites each item that a merged line rests on', () => {
  const { citations } = guard(scope)('Built a demand forecast and trained 25 depot supervisors');
  expect(citations.map(({ item }) => item.id).sort()).toEqual(['contoso-2', 'contoso-3']);
});

test('cites no item for a sentence that rests on the user’s own wording', () => {
  const checkSummary = guard({ kind: 'general', ownTexts: ['I turn untidy data into reports.'] });
  expect(checkSummary('I turn messy data into reports.').citations).toEqual([]);
});

test('accepts a figure whose subject is abbreviated', () => {
  expect(checkText('Ran A/B tests on checkout offers, lifting AOV by 6%')).toEqual([]);
});
