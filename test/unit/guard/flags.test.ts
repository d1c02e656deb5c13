import { describe, expect, test } from 'vitest';
import { checkRewrite } from './career';

describe('numbers', () => {
  test('flags each new number', () => {
    expect(checkRewrite('Supervised 14 ward nurses and a £90k budget')).toEqual([
      'flag',
      'number: 14',
      'number: £90k',
    ]);
  });

  test.each([
    ['Supervised twenty-four nurses.', 'twenty-four'],
    ['Cut reporting time by 52%.', '52%'],
    ['Halved reporting time.', 'Halved'],
    ['Built hundreds of reports.', 'hundreds'],
    ['Supervised 28 students.', '28'],
    ['Raised sales by 25%.', '25%'],
    ['Analyst with 4 years behind me.', '4'],
  ])('flags the amount in “%s”', (suggested, amount) => {
    expect(checkRewrite(suggested)).toEqual(['flag', `number: ${amount}`]);
  });

  test.each([
    ['interval', 'Saved £900 a year.', 'Saved £900 a month.', '£900'],
    ['scale', 'Recovered Rs. 18 lakh.', 'Recovered Rs. 18 crore.', '18 crore'],
  ])('flags a known number with a different %s', (_, original, suggested, amount) => {
    expect(checkRewrite(suggested, original)).toEqual(['flag', `number: ${amount}`]);
  });

  test.each([
    ['Worked with no injuries.', 'Worked with zero injuries.'],
    ['Won a R2.4 million contract.', 'Won a R2.4m contract.'],
    ['Recovered Rs. 18 lakh.', 'Recovered ₹18,00,000.'],
  ])('keeps “%s” restated as “%s”', (original, suggested) => {
    expect(checkRewrite(suggested, original)).toEqual(['keep']);
  });

  test.each([
    'Supervised four nurses.',
    'Saved £18k on agency shifts.',
    'Corrected 1,998 duplicates.',
    'Cut reporting time by twenty-five per cent.',
    'Cut reporting time by a quarter.',
    'Seven years of Excel.',
    'One of the analysts.',
  ])('keeps “%s”', (suggested) => {
    expect(checkRewrite(suggested)).toEqual(['keep']);
  });
});

describe('skills', () => {
  test.each([
    ['Built reports in Excel and Tableau', 'Tableau'],
    ['Built reports with Tableau.', 'Tableau'],
    ['Analyst who enjoys stakeholder mapping.', 'stakeholder mapping'],
    ['Built reports in Qlik.', 'Qlik'],
    ['Excel, Oracle, Qlik', 'Qlik'],
    ['Analyst who speaks Tagalog.', 'Tagalog'],
  ])('flags the skill in “%s”', (suggested, skill) => {
    expect(checkRewrite(suggested)).toEqual(['flag', `skill: ${skill}`]);
  });
});

describe('seniority', () => {
  test('flags a more senior title and a leadership verb', () => {
    expect(
      checkRewrite('Senior Analyst. Led the payroll move', 'Analyst. Helped with the payroll move'),
    ).toEqual(['flag', 'seniority: Senior Analyst', 'seniority: Led']);
  });

  test.each([
    'Led 4 nurses.',
    'Managed duplicate records.',
    'Built reports for the finance director.',
    'Built reports that led to savings.',
    'Analyst seeking a Senior Analyst role.',
  ])('keeps “%s”', (suggested) => {
    expect(checkRewrite(suggested)).toEqual(['keep']);
  });
});

test.each(['C#', 'C++'])('flags %s when the original names only C', (language) => {
  const [verdict, finding] = checkRewrite(`Wrote tools in ${language}.`, 'Wrote tools in C.');
  expect(verdict).toBe('flag');
  expect(finding).toContain(language);
});
