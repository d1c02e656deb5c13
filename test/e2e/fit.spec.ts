import type { Page } from '@playwright/test';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { createApplication } from '../unit/applications/builders';
import { createAchievement, createSkill } from '../unit/evidence/builders';
import { expectAccessible } from './support/access';
import { expect, test, type Member } from './support/fixtures';
import { button, field, panel, text } from './support/locators';

test.use({ viewport: { width: 390, height: 844 } });

const sqlSkill = createSkill('SQL');

async function openFit(member: Member, requirements: string[], evidence = [sqlSkill]) {
  await member.seed([
    insertRecord(collections.applications, createApplication({ id: 'role', requirements })),
    ...evidence.map((item) => insertRecord(collections.evidence, item)),
  ]);
  await member.open('/applications/role/fit');
}

function getRow(page: Page, requirement: string) {
  return page.getByRole('listitem', { name: requirement, exact: true });
}

function getCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name });
}

test('Acceptance 5: the skill SQL covers "Advanced SQL", under the disclaimer', async ({
  page,
  member,
}) => {
  await openFit(member, ['Advanced SQL', 'Forklift licence']);
  await expect(getRow(page, 'Advanced SQL')).toContainText('Covered');
  await expect(text(page, 'It is not a hiring prediction.')).toBeInViewport();
  await button(page, /^Advanced SQL/).click();
  await expectAccessible(page);
});

test('opening the screen stores the assessment', async ({ member }) => {
  await openFit(member, ['Advanced SQL']);
  await expect
    .poll(() => member.read(collections.assessments('role')))
    .toMatchObject([{ rows: [{ coverage: 'covered', evidenceIds: [sqlSkill.id] }] }]);
});

test('seventeen requirements take seventeen taps, each without scrolling', async ({
  page,
  member,
}) => {
  const names = Array.from({ length: 17 }, (_, index) => `Machine${100 + index}x`);
  await openFit(
    member,
    names,
    names.map((name) => createSkill(name)),
  );
  for (const name of names) {
    await expect(getCheckbox(page, `Confirm ${name}`)).toBeInViewport();
    await getCheckbox(page, `Confirm ${name}`).click();
  }
  await expect(text(page, 'Every requirement has your answer')).toBeInViewport();
  await expect
    .poll(async () => (await member.read(collections.fitAnswers))[0]?.answers.length)
    .toBe(17);
});

test('any existing item can be chosen as the answer, and the label stays', async ({
  page,
  member,
}) => {
  await openFit(
    member,
    ['Resilience'],
    [sqlSkill, createAchievement('Rebuilt the shop after a flood')],
  );
  await button(page, 'Choose evidence').click();
  await page.getByRole('searchbox').fill('flood');
  await expectAccessible(page);
  await button(page, /^Rebuilt the shop/).click();
  await expect(getRow(page, 'Resilience')).toContainText(
    'Confirmed by you · Keywords: No evidence found',
  );
});

test('each requirement keeps its own draft of new evidence', async ({ page, member }) => {
  await openFit(member, ['Welding', 'Stock audits']);
  await button(page, 'Add evidence').click();
  await field(page, 'What you achieved').fill('Welded gates');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Stock audits/).click();
  await button(page, 'Add evidence').click();
  await expect(field(page, 'What you achieved')).toHaveValue('');
  await button(page, 'Back').click();

  await button(page, /^Welding/).click();
  await button(page, 'Add evidence').click();
  await expect(field(page, 'What you achieved')).toHaveValue('Welded gates');
});

test('confirming an item in Common gaps answers the requirement', async ({ page, member }) => {
  await openFit(member, ['Mentoring'], [createAchievement('Mentored two students')]);
  await page.goto('/evidence');
  await button(page, /^Mentoring/).click();
  await expectAccessible(page);
  await getCheckbox(page, 'Confirm Mentored two students').click();
  await expect(panel(page, 'Common gaps')).toContainText('None so far');
  await page.goto('/applications/role/fit');
  await expect(getRow(page, 'Mentoring')).toContainText('Confirmed by you');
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
