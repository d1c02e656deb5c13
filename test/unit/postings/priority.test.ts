import { describe, expect, test } from 'vitest';
import { findPrioritizedRequirements } from '@/domain/postings/findRequirements';

function findDesirable(...lines: string[]): string[] {
  return findPrioritizedRequirements(lines.join('\n')).desirableRequirements;
}

describe('headings', () => {
  test.each([
    ['Essential', 'Desirable'],
    ['Minimum qualifications', 'Preferred qualifications'],
    ['Requirements', 'Nice to have'],
    ['About you', 'Bonus points if you have:'],
    ['Ihr Profil', 'Wünschenswert:'],
    ['Profil recherché', 'Ce qui fera la différence :'],
    ['Requisitos', 'Se valorará:'],
  ])('after “%s”, the items under “%s” are desirable', (essential, desirable) => {
    expect(findDesirable(essential, '- Excel', desirable, '- SQL')).toEqual(['SQL']);
  });

  test('a heading that states no priority ends a desirable list', () => {
    expect(findDesirable('Desirable', '- SQL', 'Experience', '- Payroll')).toEqual(['SQL']);
  });

  test('a desirable heading governs its subheadings', () => {
    expect(
      findDesirable('Preferred qualifications', 'Education', '- MBA', 'Skills', '- SQL'),
    ).toEqual(['MBA', 'SQL']);
  });

  test('a heading that names both priorities makes nothing desirable', () => {
    expect(findDesirable('Essential and desirable criteria', '- SQL')).toEqual([]);
  });

  test('a line that demands something overrides its desirable heading', () => {
    expect(findDesirable('Desired skills', '- Must hold a forklift licence')).toEqual([]);
  });
});

describe('wording', () => {
  test.each([
    'Retail experience preferred',
    'Experience of Sage, Xero or QuickBooks is a plus',
    'First aid certificate (desirable)',
    'Welsh - highly desirable',
    'Ideally you have worked in a hotel',
    'Bar experience is useful, but not essential',
    'SAP-Kenntnisse sind von Vorteil',
    'La maîtrise de l’italien serait un vrai plus',
    'Permis B (Optionnel)',
    'Le CACES est utile, mais pas exigé',
    'Se valorará carné de carretillero',
  ])('“%s” is desirable', (line) => {
    expect(findDesirable('Requirements', `- ${line}`)).toEqual([line]);
  });

  test.each([
    'Five years in sales, preferably in retail',
    'Bachelor’s degree required; master’s preferred',
    'Nursing degree, BSN preferred',
    'Strong Python skills (Scala is a plus)',
    'Two years in payroll. Sage would be an advantage.',
    'Berufserfahrung, idealerweise im Einzelhandel',
    'A friendly and helpful manner',
  ])('“%s” is essential', (line) => {
    expect(findPrioritizedRequirements(`Requirements\n- ${line}`)).toEqual({
      requirements: [line],
      desirableRequirements: [],
    });
  });
});

test.each([
  'We also value',
  'Valued but not required',
  'It would be great if you could also bring',
  'Das würden wir gerne sehen',
  'Requisitos deseados',
])('the list under “%s” is desirable', (heading) => {
  expect(findDesirable('Requirements', 'First aid', heading, 'Lifeguard award')).toEqual([
    'Lifeguard award',
  ]);
});
