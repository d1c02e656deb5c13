import { describe, expect, test } from 'vitest';
import { hasFusedLines, restoreBreaks } from '@/domain/postings/lostBreaks';

const LINES = [
  'Responsibilities',
  'Manage the stock of three regional depots',
  'Coordinate deliveries with our carriers',
  'Qualifications',
  'Experience in warehouse management',
  'Strong written and verbal communication skills',
  'Ability to work under pressure',
  'Benefits',
  'Competitive salary and annual bonus',
];

describe('restoreBreaks', () => {
  test.each([
    ['spaces', ' '],
    ['nothing', ''],
  ])('splits lines that were joined with %s', (_, separator) => {
    const parts = restoreBreaks(LINES.join(separator), true);
    expect(parts.map((part) => part.trim())).toEqual(LINES);
  });

  test('keeps a paragraph with capitalised names whole', () => {
    const paragraph =
      'Harbour Foods was founded in Whitby in 1962 and now supplies shops across North Yorkshire, the Tees Valley and parts of County Durham from its three depots, where it employs more than 400 people who pick, pack and deliver chilled food on every day of the year.';
    expect(restoreBreaks(paragraph, false)).toEqual([paragraph]);
  });
});

test('product names do not make a text count as fused', () => {
  expect(hasFusedLines(['Skills', 'Experience of QuickBooks and SharePoint'])).toBe(false);
});
