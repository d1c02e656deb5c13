import { expect, test } from 'vitest';
import { checkText } from './career';

test.each([
  ['Computer Science graduate.', 'Computer Science graduate'],
  ['Graduated with honours.', 'honours'],
  ['dbt (certified)', 'dbt (certified)'],
  ['Analyst with a PhD.', 'PhD'],
  ['M.Sc. in Mathematics', 'M.Sc. in Mathematics'],
  ['BA in Mathematics', 'BA in Mathematics'],
  ['Analyst with a degree in economics.', 'degree in economics'],
  ['CIMA qualified analyst.', 'CIMA'],
  ['Chartered statistician.', 'Chartered statistician'],
  ['Certified in Power BI and Tableau.', 'Certified in Power BI and Tableau'],
  ['Analystin mit Masterabschluss.', 'Masterabschluss'],
  ['Titulaire d’un Master en finance.', 'Master en finance'],
  ['Analista con un certificado en Scrum.', 'certificado en Scrum'],
])('finds the qualification in “%s”', (text, words) => {
  expect(checkText(text)).toContain(`qualification: ${words}`);
});

test.each([
  'B.Sc. in Mathematics and Statistics',
  'Bachelor of Science in Mathematics',
  'Maths graduate with a bachelor’s degree.',
  'Microsoft-certified Power BI analyst.',
  'Kept master data with a high degree of care.',
  'Audited software licence usage.',
])('finds no qualification in “%s”', (text) => {
  expect(checkText(text).join()).not.toContain('qualification');
});

const COURSES_SCOPE = { kind: 'courses', ownTexts: [] };

test.each([
  'Advanced SQL, Microsoft',
  'Data forecasting in Python',
  'Power BI Data Engineer Associate',
])('finds that the course “%s” is no single record', (text) =>
  expect(checkText(text, COURSES_SCOPE).join()).toContain('qualification'),
);

test('accepts a recorded course in another order', () => {
  expect(
    checkText('Microsoft: Power BI Data Analyst Associate (March 2023)', COURSES_SCOPE),
  ).toEqual([]);
});
