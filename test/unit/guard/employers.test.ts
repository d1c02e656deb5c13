import { describe, expect, test } from 'vitest';
import { checkText, createJobScope } from './career';

test.each([
  ['Former Microsoft data analyst.', 'Microsoft'],
  ['Joined Litware', 'Litware'],
  ['LITWARE - Analyst', 'LITWARE'],
  ['ex-litware analyst', 'litware'],
  ['Litware analyst who builds reports.', 'Litware'],
  ['Built reports for Blue Harbour.', 'Blue Harbour'],
  ['Built Litware’s reports.', 'Litware’s'],
  ['Built reports at Northwind and Litware.', 'Litware'],
  ['Built reports at Озон.', 'Озон'],
  ['Built the Fabrikam sales report.', 'Fabrikam'],
  ['Erstellte die Berichte bei Litware.', 'Litware'],
  ['Analyste chez Litware.', 'Litware'],
  ['Trabajé en Litware.', 'Litware'],
])('finds the new employer in “%s”', (text, name) => {
  expect(checkText(text)).toContain(`employer: ${name}`);
});

test('finds the employer of one job under another', () => {
  expect(
    checkText('Rebuilt the sales report at Contoso Freight', createJobScope('northwind')),
  ).toEqual(['employer: Contoso Freight']);
});

test.each([
  'Data Analyst at NORTHWIND Traders Ltd.',
  'Former Contoso analyst.',
  'Studied mathematics at the University of Sheffield.',
  'Skilled at Python and Microsoft Excel.',
  'Ran A/B tests on checkout offers, lifting AOV by 6%.',
  'Trained 25 depot supervisors with PivotTables.',
  'Data analyst keen to join Fabrikam.',
])('finds no employer in “%s”', (text) => {
  expect(checkText(text).join()).not.toContain('employer');
});

describe('in a letter', () => {
  const scope = { kind: 'application', ownTexts: ['I am applying to Fabrikam.'] };

  test('allows the role and the advertiser as what is applied for', () => {
    expect(checkText('I am applying for the Senior Data Analyst role at Fabrikam.', scope)).toEqual(
      [],
    );
  });

  test.each([
    'I built a demand forecast at Fabrikam.',
    'I would bring what I learned when I worked at Fabrikam.',
  ])('finds the advertiser as a past employer in “%s”', (text) => {
    expect(checkText(text, scope)).toContain('employer: Fabrikam');
  });

  test('warns of the advertised title as the writer’s own', () => {
    expect(checkText('As a Senior Data Analyst, I would build your reports.', scope)).toEqual([
      'seniority: Senior',
    ]);
  });
});

test.each([
  ['Analyst who worked for proseware on sales reports.', 'proseware'],
  ['Für meinen Arbeitgeber Adatum 4 Berichte erstellt.', 'Arbeitgeber Adatum'],
])('finds the unknown name after a phrase of employment in “%s”', (text, name) => {
  expect(checkText(text)).toContain(`employer: ${name}`);
});

test.each(['Worked for edtech startups.', 'Built reports for SMBs.'])(
  'finds no employer in the kind of organisation in “%s”',
  (text) => expect(checkText(text).join()).not.toContain('employer'),
);

test('reports a course’s provider before “alumna”', () => {
  expect(checkText('Power BI data analyst and Microsoft alumna.').join()).toContain('Microsoft');
});

test('finds an employer whose name shares a prefix with a word of the source', () => {
  const scope = { kind: 'general', ownTexts: ['Security analyst.'] };
  expect(checkText('Security analyst, following a career with Securitas.', scope)).toContain(
    'employer: Securitas',
  );
});
