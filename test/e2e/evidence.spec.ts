import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { evidence } from '../fixtures/smallCareer';
import { createApplication } from '../unit/applications/builders';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel } from './support/locators';

test.use({ viewport: { width: 390, height: 844 } });

test.describe('with no evidence', () => {
  test('each of the six sections shows its empty message', async ({ page, member }) => {
    await member.open('/evidence');
    for (const section of [
      'Experience',
      'Achievements',
      'Education',
      'Courses',
      'Skills',
      'Tools',
    ]) {
      await expect(panel(page, `${section} (0)`)).toContainText(`No ${section.toLowerCase()} yet`);
    }
  });

  test('Acceptance 4: an end date before the start date blocks saving', async ({
    page,
    member,
  }) => {
    await member.open('/evidence');
    await button(page, 'Add experience').click();
    await field(page, 'Job title').fill('Analyst');
    await field(page, 'Employer').fill('Northwind');
    await field(page, 'Start date').fill('2022-05');
    await field(page, 'End date').fill('2021-01');
    await button(page, 'Save').click();

    await expect(field(page, 'End date')).toHaveAccessibleDescription(
      'The end date can’t be before the start date.',
    );
    expect(await member.read(collections.evidence)).toEqual([]);
    await expectAccessible(page);
  });

  test('the saved profile shows at the top of the tab', async ({ page, member }) => {
    await member.open('/evidence');
    await button(page, /^Add your name/).click();
    await field(page, 'Name').fill('Marta Kowalska');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(panel(page, 'Profile')).toContainText('Marta Kowalska');
  });
});

test.describe('with evidence', () => {
  test.beforeEach(({ member }) =>
    member.seed(evidence.map((item) => insertRecord(collections.evidence, item))),
  );

  test('a pasted list adds each new skill once', async ({ page, member }) => {
    await member.open('/evidence/new?kind=skill');
    await field(page, 'Skills').fill('sql, Forecasting\n• Coaching; forecasting');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(button(panel(page, 'Skills (4)'), /^(?!Add|Group)/)).toHaveText([
      'SQL Server',
      'SQL',
      'Forecasting',
      'Coaching',
    ]);
  });

  test('an achievement can be linked to a job', async ({ page, member }) => {
    await member.open('/evidence/prize');
    await chooseFromMenu(
      button(page, 'Experience: Not linked to a job'),
      'Junior Analyst, Contoso',
    );
    await button(page, 'Save').click();
    await expect(button(page, /^Won the regional chess prize/)).toContainText('Contoso');
  });

  test('deleting a job keeps its achievements, as the confirmation says', async ({
    page,
    member,
  }) => {
    await member.open('/evidence/northwind');
    await button(page, 'Delete experience').click();
    await expect(dialog(page)).toContainText('Its 2 achievements are kept');
    await expectAccessible(page);
    await button(dialog(page), 'Delete').click();

    await expect(panel(page, 'Experience (1)')).toBeVisible();
    await expect(panel(page, 'Achievements (4)')).not.toContainText('Northwind');
  });

  test('search finds items in every section', async ({ page, member }) => {
    await member.open('/evidence');
    await page.getByRole('searchbox', { name: 'Search evidence' }).fill('sql');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'Achievements (1)',
      'Skills (2)',
    ]);
  });

  test('a common gap disappears once evidence is added for it', async ({ page, member }) => {
    await member.seed([
      insertRecord(
        collections.applications,
        createApplication({ id: 'first', requirements: ['SQL and Tableau'] }),
      ),
      insertRecord(
        collections.applications,
        createApplication({ id: 'second', requirements: ['Advanced Tableau'] }),
      ),
    ]);
    await member.open('/evidence');
    const gap = button(page, 'Tableau · 2 roles');
    await expect(gap).toBeVisible();
    await expectAccessible(page);

    await gap.click();
    await button(page, 'Add evidence').click();
    await page.getByRole('radio', { name: 'Tool' }).click();
    await button(page, 'Save').click();
    await expect(panel(page, 'Common gaps')).toContainText('None so far');
  });
});
