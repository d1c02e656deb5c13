import type { Page } from '@playwright/test';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { application } from '../unit/applications/builders';
import { achievement, skill } from '../unit/evidence/builders';
import { expectAccessible } from './support/access';
import { expect, test, type Member } from './support/fixtures';
import { button, field, panel, text } from './support/locators';

test.use({ viewport: { width: 390, height: 844 } });

const sqlSkill = skill('SQL');
/** Enough rows that the first and the last are never in the viewport together. */
const WELDING_REQUIREMENTS = Array.from({ length: 12 }, (_, index) => `Welding grade ${index}`);

async function openFit(member: Member, requirements: string[], evidence = [sqlSkill]) {
  await member.seed([
    insertRecord(collections.applications, application({ id: 'role', requirements })),
    ...evidence.map((item) => insertRecord(collections.evidence, item)),
  ]);
  await member.open('/applications/role/fit');
}

function getRows(page: Page, coverageLabel: string) {
  return page.getByRole('list', { name: coverageLabel }).getByRole('listitem');
}

test('Acceptance 5: the skill SQL covers "Advanced SQL", under the disclaimer', async ({
  page,
  member,
}) => {
  await openFit(member, ['Advanced SQL', 'Forklift licence']);
  await expect(getRows(page, 'Covered')).toContainText('Advanced SQL');
  await expect(text(page, 'It is not a hiring prediction.')).toBeInViewport();
  await expectAccessible(page);
});

test('opening the screen stores the assessment', async ({ member }) => {
  await openFit(member, ['Advanced SQL']);
  await expect
    .poll(() => member.read(collections.assessments('role')))
    .toMatchObject([{ rows: [{ coverage: 'covered', evidenceIds: [sqlSkill.id] }] }]);
});

test('a gap opens a form, and the changed row is in view on return', async ({ page, member }) => {
  await openFit(member, [...WELDING_REQUIREMENTS, 'Stock audits']);
  await button(page, 'Add evidence for Stock audits').click();
  await expect(panel(page, 'The role asks for')).toContainText('Stock audits');
  await field(page, 'What you achieved').fill('Ran the monthly stock audit');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(getRows(page, 'Covered')).toContainText('Before: no evidence found');
  await expect(getRows(page, 'Covered')).toBeInViewport();
});

test('a matched item opens its editor', async ({ page, member }) => {
  await openFit(member, ['Advanced SQL']);
  await button(page, 'SQL Skill').click();
  await expect(field(page, 'Skill')).toHaveValue('SQL');
});

test('a covered row says what the match does not prove', async ({ page, member }) => {
  const longAchievement = achievement(`Tuned SQL ${'again and '.repeat(8)}again`);
  await openFit(member, ['5 years of SQL and Tableau'], [sqlSkill, longAchievement]);
  await expect(getRows(page, 'Covered')).toContainText('Check that your dates add up');
  await expect(getRows(page, 'Covered')).toContainText(
    'Nothing in your evidence mentions “Tableau”',
  );
});

test('a count scrolls to its group', async ({ page, member }) => {
  await openFit(member, [...WELDING_REQUIREMENTS, 'Payroll'], [skill('Welding')]);
  await button(page, '1 No evidence found').click();
  await expect(getRows(page, 'No evidence found')).toBeInViewport();
});

test('with no requirements, the screen leads to the application editor', async ({
  page,
  member,
}) => {
  await openFit(member, []);
  await expect(text(page, 'No requirements yet')).toBeVisible();
  await button(page, 'Add requirements').click();
  await expect(page).toHaveURL('/applications/role/edit');
});
