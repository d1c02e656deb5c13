import { expect, test } from 'vitest';
import { formatRequirementsText } from '@/domain/applications/requirementsText';

test('short requirements take one line each', () => {
  expect(formatRequirementsText(['SQL', 'Python'])).toBe('SQL\nPython');
});

test('a requirement that may wrap adds blank lines between all of them', () => {
  const longRequirement = 'Confident presenting findings to senior stakeholders';
  expect(formatRequirementsText(['SQL', longRequirement])).toBe(`SQL\n\n${longRequirement}`);
});
