import { expect, test } from 'vitest';
import { filterNewNames, splitNames } from '@/domain/evidence/nameLists';

test.each([
  'SQL, Power BI, Excel',
  'SQL; Power  BI;Excel;',
  'SQL\r\nPower BI\r\n\r\nExcel\r\n',
  '• SQL • Power BI • Excel',
  '- SQL\n- Power BI\n- Excel',
  '1. SQL\n2. Power BI\n3) Excel',
  'SQL | Power\u00a0BI\tExcel',
  'SQL, Power BI, and Excel.',
  'SQL, Power BI, sql, PowerBI, Excel',
])('%j is three names', (list) => {
  expect(splitNames(list)).toEqual(['SQL', 'Power BI', 'Excel']);
});

test('punctuation that belongs to a name stays in it', () => {
  const names = [
    'C',
    'C++',
    'C#',
    '.NET',
    'CI/CD',
    'Health and safety',
    'Office (Word, Excel)',
    '3D modelling',
  ];
  expect(splitNames(names.join(', '))).toEqual(names);
});

test('names already held are left out, whatever their case or accents', () => {
  expect(filterNewNames(['sql', 'Comptabilite', 'R'], ['SQL', 'Comptabilité'])).toEqual(['R']);
});

test('a label before a pasted list is dropped', () => {
  expect(splitNames('Languages: English, Polish')).toEqual(['English', 'Polish']);
});

test('a colon in every name is not a label', () => {
  expect(splitNames('French: fluent, German: basic')).toEqual(['French: fluent', 'German: basic']);
});
