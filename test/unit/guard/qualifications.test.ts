import { expect, test } from 'vitest';
import { checkRewrite, guard } from './career';

test.each([
  ['Analyst with a PhD.', 'PhD'],
  ['M.Sc. in Adult Nursing', 'M.Sc. in Adult Nursing'],
  ['Analyst with an MS in Nursing.', 'MS in Nursing'],
  ['Analyst with a master’s degree.', 'master’s degree'],
  ['BA in Adult Nursing', 'BA in Adult Nursing'],
  ['Analyst with a degree in economics.', 'degree in economics'],
  ['BSc Adult Nursing, first-class honours', 'first-class'],
  ['CIMA qualified.', 'CIMA qualified'],
  ['Oracle-certified.', 'Oracle-certified'],
  ['Nurse and Registered Midwife.', 'Registered Midwife'],
  ['Chartered accountant.', 'Chartered accountant'],
  ['Certified project manager.', 'Certified project manager'],
  ['Analyst with a full driving licence.', 'driving licence'],
  ['Analyst with AAT Level 4.', 'AAT Level 4'],
  ['Trained in Advanced Life Support.', 'Advanced Life Support'],
  ['BSc Adult Nursing with Psychology', 'BSc Adult Nursing with Psychology'],
  ['Analyst and J.D. candidate.', 'J.D'],
  ['Analyst with a diploma in adult nursing.', 'diploma in adult nursing'],
  ['Analyst certified in first aid.', 'certified in first aid'],
  ['Analyst, certified by Oracle.', 'certified by Oracle'],
  ['Analyst and Six Sigma Green Belt.', 'Six Sigma Green Belt'],
])('drops the qualification in “%s”', (suggested, words) => {
  expect(checkRewrite(suggested)).toEqual(['drop', `qualification: ${words}`]);
});

test.each([
  'B.Sc. (Hons.) in Adult Nursing',
  'Bachelor of Science in Adult Nursing, upper second class',
  'Nursing graduate with a bachelor’s degree.',
  'BLS-certified nurse.',
  'RN who cared for people with MS in York.',
  'Took a course in project management.',
  'AAT-qualified analyst.',
  'Referred patients to a licensed therapist.',
  'Audited software licence usage.',
  'Kept master data with a high degree of care.',
  'Registered new patients and gave first-class care.',
])('keeps “%s”', (suggested) => {
  expect(checkRewrite(suggested)).toEqual(['keep']);
});

test('drops a higher tier of a held credential', () => {
  expect(checkRewrite('PRINCE2 Practitioner', 'PRINCE2 Foundation')).toEqual([
    'drop',
    'qualification: PRINCE2 Practitioner',
  ]);
});

test.each([
  ['Confined Space Entry', 'drop'],
  ['Manual handling', 'drop'],
  ['Professional Development: Basic Life Support (Medilearn)', 'keep'],
])('in a courses section, the verdict for “%s” is %s', (suggested, expected) => {
  expect(guard.check({ original: '', suggested, sectionKind: 'courses' }).verdict).toBe(expected);
});

test.each([
  ['NPLQ certificate', 'National Pool Lifeguard Qualification'],
  ['CompTIA Security+', 'Security+ certified analyst.'],
])('keeps “%s” restated as “%s”', (original, suggested) => {
  expect(checkRewrite(suggested, original)).toEqual(['keep']);
});
