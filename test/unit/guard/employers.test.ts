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

test.each([
  ['a heading made of common words', 'Apex Solutions | Analyst', 'Apex Solutions'],
  ['lower-case common words', 'Analyst who worked at olive garden.', 'olive'],
  ['the name of a country', 'Analyst who worked for Iceland.', 'Iceland'],
  ['a collaboration', 'Built reports in partnership with Litware.', 'Litware'],
  ['a list after a known employer', 'Held roles in Northwind and Blue Harbour.', 'Blue Harbour'],
  ['a past job in a goal', 'Keen to grow, having worked at Contoso.', 'Contoso'],
  ['Spanish', 'Analista con experiencia en informes semanales en Litware.', 'Litware'],
  ['German', 'Erstellte und pflegte wöchentliche Berichte bei Litware.', 'Litware'],
])('drops a new employer in %s', (_, suggested, name) => {
  expect(checkRewrite(suggested)).toEqual(['drop', `employer: ${name}`]);
});

test.each([
  ['a region', 'Analyst based in Leeds, United Kingdom.'],
  ['a nationality', 'Built reports for Malaysian clients.'],
  ['a capitalised process', 'Presented reports at Quarterly Business Reviews.'],
  ['an abbreviation of the preceding words', 'Corrected duplicate records (DRs).'],
  ['the prospective employer', 'Analyst who would bring advanced skills to Contoso’s Data team.'],
  ['the vacancy', 'My reports are relevant to the analyst role at Contoso.'],
])('does not treat %s as a past employer', (_, suggested) => {
  expect(checkRewrite(suggested)).toEqual(['keep']);
});

test.each([
  ['Müller Logistik', 'Mueller Logistik'],
  ['Harbor Medical Center', 'Harbour Medical Centre'],
  ['the U.S. Army', 'the United States Army'],
  ['Litware Pvt. Ltd', 'Litware Private Limited'],
])('matches the employer %s with %s', (name, variant) => {
  expect(checkRewrite(`Analyst at ${variant}.`, `Worked at ${name}.`)).toEqual(['keep']);
});
