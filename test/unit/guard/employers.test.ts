import { expect, test } from 'vitest';
import { checkRewrite } from './career';

test.each([
  ['Joined Fabrikam', 'Fabrikam'],
  ['FABRIKAM - Analyst', 'FABRIKAM'],
  ['Fabrikam analyst who builds reports.', 'Fabrikam'],
  ['ex-fabrikam analyst', 'fabrikam'],
  ['Analyst who worked for litware.', 'litware'],
  ['Litware hired me to build reports.', 'Litware'],
  ['Litware analyst who builds reports.', 'Litware'],
  ['Built reports for Blue Harbour.', 'Blue Harbour'],
  ['Built Litware’s reports.', 'Litware’s'],
  ['Built reports for clients such as Litware.', 'Litware'],
  ['Built reports at Northwind and Litware.', 'Litware'],
  ['Analyst | Litware | Leeds', 'Litware'],
  ['Built reports at Озон.', 'Озон'],
])('drops the new employer in “%s”', (suggested, name) => {
  expect(checkRewrite(suggested)).toEqual(['drop', `employer: ${name}`]);
});

test.each([
  ['the employer applied to', 'While at Contoso, built reports.', 'Contoso'],
  ['a tool', 'Built reports at Oracle.', 'Oracle'],
  ['a place of study', 'Worked for Leeds Beckett University.', 'Leeds Beckett University'],
  ['known words in a new name', 'Nursed at Leeds Hospital.', 'Leeds Hospital'],
  ['a neighbouring university', 'Studied at the University of Leeds.', 'University of Leeds'],
])('drops %s presented as an employer or school', (_, suggested, name) => {
  expect(checkRewrite(suggested)).toEqual(['drop', `employer: ${name}`]);
});

test.each([
  'Analyst at Northwind and Sons Limited.',
  'Analyst at NORTHWIND, Inc.',
  "Former Saint Aidan's Hospital Staff Nurse.",
  'Built Northwind’s reports for Finance and Human Resources.',
  'Meticulous analyst. Untangles records. Explains them at Board level.',
  'Skilled at Microsoft Excel, and works with Oracle and Postgres.',
  'Joined Oracle and Excel data.',
  'Worked at night and at pace.',
  'Analyst With A Flair For Clear Reports',
  'Analyst keen to join Contoso.',
  'Erstellte wöchentliche Berichte für den Vorstand und pflegte die Daten.',
])('keeps “%s”', (suggested) => {
  expect(checkRewrite(suggested)).toEqual(['keep']);
});

test('trusts an employer that the section already names', () => {
  expect(checkRewrite('Built reports at Litware.', 'Volunteered at Litware.')).toEqual(['keep']);
});
