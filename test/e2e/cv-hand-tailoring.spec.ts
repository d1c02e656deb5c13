import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { ORIGINAL, withTailoredCv } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { expectLines } from './support/cvs';
import { expect, test } from './support/fixtures';
import { button, panel } from './support/locators';

const JOB_FIELD = 'Analyst, Northwind text';
const UNUSED_TEXT = 'Built Tableau dashboards for 12 depots';
const BULLETS = ORIGINAL.job.replaceAll('• ', '').split('\n');

test.beforeEach(async ({ member }) => {
  const achievement = createRecord('dashboards', {
    kind: 'achievement',
    experienceId: 'job',
    text: UNUSED_TEXT,
  });
  await member.seed([...withTailoredCv(), insertRecord(collections.evidence, achievement)]);
  await member.open('/cvs/tailored?view=role');
});

test('unused evidence is ticked under its job, where it shows what it answers', async ({
  page,
}) => {
  const tickBox = panel(page, 'Analyst, Northwind').getByRole('checkbox', { name: UNUSED_TEXT });
  await expect(tickBox).toContainText('Answers: Tableau dashboards');
  await expectAccessible(page);
  await tickBox.click();
  await expectLines(page, JOB_FIELD, [...BULLETS, UNUSED_TEXT]);
});

test('evidence is put on the CV from its requirement', async ({ page }) => {
  const requirement = panel(page, 'Tableau dashboards');
  await expect(requirement).toContainText('Not on this CV');
  await requirement.getByRole('checkbox', { name: UNUSED_TEXT }).click();
  await expect(requirement).toContainText('On this CV');
  await expectLines(page, JOB_FIELD, [...BULLETS, UNUSED_TEXT]);
});

test('the pick for the role is undone from its message', async ({ page }) => {
  await button(page, 'Pick for this role').click();
  await expectLines(page, 'Skills text', ['SQL', 'Forecasting']);
  await button(page, 'Undo').filter({ hasText: 'Undo' }).click();
  await expectLines(page, 'Skills text', ['Forecasting', 'SQL']);
  await expectLines(page, JOB_FIELD, BULLETS);
});
