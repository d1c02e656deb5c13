import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { ORIGINAL, buildTailoredCvSeed } from '../fixtures/tailoring';
import { createApplication } from '../unit/applications/builders';
import { expectAccessible } from './support/access';
import { expectLines, readCv } from './support/cvs';
import { exportDocument } from './support/exports';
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
  await member.seed([...buildTailoredCvSeed(), insertRecord(collections.evidence, achievement)]);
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

test('the offer to pick for the role is not repeated after the pick', async ({ page }) => {
  await button(page, 'Pick for this role').click();
  await expect(button(page, 'Pick again')).toBeVisible();
  await expect(button(page, 'Pick for this role')).toBeHidden();
});

test.describe('a new application on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test.beforeEach(async ({ page, member }) => {
    await member.seed([
      insertRecord(
        collections.applications,
        createApplication({ id: 'second', requirements: ['Advanced SQL'] }),
      ),
    ]);
    await member.open('/applications/second');
    await button(page, /^Tailor CV/).click();
    await button(page, 'Not now').click();
  });

  test('has a tailored PDF after five taps', async ({ page }) => {
    await button(page, 'Tailor by hand').click();
    await button(page, 'Pick for this role').click();
    expect((await exportDocument(page, 'PDF')).text).toContain('SQL, Forecasting');
  });

  test('starts from a copy of another role’s CV', async ({ page, member }) => {
    await page.getByRole('radio', { name: /^CV for Contoso/ }).click();
    await button(page, 'Tailor by hand').click();
    await expect
      .poll(() => member.read(collections.cvs))
      .toContainEqual(expect.objectContaining({ applicationId: 'second' }));
    expect((await readCv(member, 'tailored')).applicationId).toBe('role');
  });
});
