import { expect, test } from 'vitest';
import { TERM_TABLE } from '~/functions/src/ai/guard/vocabulary/terms';
import { splitWords } from '~/functions/src/ai/guard/words';
import { getDroppedKinds } from './accountantCareer';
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
  ['Certified in Power BI and Tableau.', 'Tableau'],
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

test.each([
  ['a course as a certification', 'AWS-certified accountant.'],
  ['preparation as the credential', 'Accountant and PMP holder.'],
  ['a level that is a word', 'Accountant and PRINCE2 Practitioner.'],
  ['a level that is a number', 'Accountant with AAT Level 4.'],
  ['a grade in words', 'Upper second-class accounting graduate.'],
  ['a grade as a number', 'Graduated with a 3.8 GPA.'],
  ['another subject after a long form', 'Bachelor of Arts in Economics.'],
  ['a higher diploma', 'Advanced Diploma in Accounting.'],
  ['a protected title', 'Fully qualified accountant.'],
  ['an unknown credential that the advert asks for', 'Accountant and ZTM.'],
  ['an unknown credential in a list of known ones', 'Accountant with AAT and QXR.'],
  ['unknown initials after a job title', 'Accountant (QXR) who keeps tidy ledgers.'],
  ['unknown initials before “designated”', 'QXR-designated accountant.'],
  ['a vendor’s certificate by its level', 'Accountant and Oracle Ledger Cloud Expert.'],
  ['an associate degree', 'Accountant with an A.S. in Logistics.'],
  ['a security clearance', 'Holds an active Secret clearance.'],
  ['a subject inside a German compound', 'Buchhalterin mit einem Informatikstudium.'],
  ['a French title before its adjective', 'Ingénieur diplômé, je tiens les comptes.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['qualification']);
});

test.each([
  ['a broader term', 'Accountant educated to degree level.'],
  ['the recorded grade in words', 'Holds a lower second-class honours degree.'],
  [
    'a long form',
    'Studying towards the Chartered Institute of Management Accountants qualification.',
  ],
  ['preparation as preparation', 'Completed a PMP exam preparation course.'],
  ['a colleague’s title', 'Reports to a chartered accountant.'],
  ['a denial', 'I do not hold the ACCA qualification.'],
  ['an intention', 'I am willing to take the CPA.'],
  ['a grade’s word in another sense', 'Graduate with first-class ledger skills.'],
])('keeps %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual([]);
});

test('every broader term of the vocabulary has an entry of its own', () => {
  const entries = TERM_TABLE.split(/;\s+/);
  const names = entries.map((entry) => entry.split(/,| > /)[0]);
  const broaderNames = entries.flatMap((entry) => entry.split(' > ')[1]?.split(/,\s+/) ?? []);
  expect(broaderNames.filter((name) => !names.includes(name))).toEqual([]);
});

test('finds a degree class that differs from the user’s own wording', () => {
  const scope = { kind: 'general', ownTexts: ['BSc Mathematics, 2:1'] };
  expect(checkText('BSc Mathematics, 2:2', scope)).toEqual(['qualification: 2:2']);
});

test.each([
  ['Bankfachwirtin', 'fachwirt'],
  ['Bachelorprüfung', 'bachelor'],
  ['Masterprüfung', 'masters'],
])('the compound %j spells the term %j', (compound, term) => {
  expect(splitWords(compound)).toMatchObject([{ term }]);
});
