import { collections } from '../../src/domain/records/collections';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field, heading, text } from './support/locators';
import { getCard, getChoice } from './support/tracker';

test.use({ viewport: { width: 390, height: 844 } });

test('Acceptance 2: the first application appears under Saved', async ({ page, member }) => {
  await member.open('/applications');
  await expect(text(page, 'No applications yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add application').click();
  await field(page, 'Job title').fill('Data Analyst');
  await field(page, 'Employer').fill('Northwind');
  await button(page, 'Save').click();

  await expect(getCard(page)).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Saved']);
  await expect(text(page, 'No applications yet')).toBeHidden();
});

test('invalid input gets a message at its field and stays in the form', async ({
  page,
  member,
}) => {
  await member.open('/applications/new');
  await field(page, 'Link').fill('ftp://jobs.example/1');
  await field(page, 'Deadline').fill('2027-02-30');
  await button(page, 'Save').click();

  await expect(field(page, 'Job title')).toHaveAccessibleDescription('Enter the job title.');
  await expect(field(page, 'Link')).toHaveAccessibleDescription(/Enter a web address/);
  await expect(field(page, 'Deadline')).toHaveAccessibleDescription(/Enter a real date/);
  await expect(field(page, 'Link')).toHaveValue('ftp://jobs.example/1');
  await expectAccessible(page);
});

test('pasting a posting appends its requirements to the typed lines', async ({ page, member }) => {
  await member.open('/applications/new');
  await field(page, 'Requirements').fill('A driving licence');
  await field(page, 'Posting text').fill(
    'Requirements\nAdvanced SQL\nExperience with Tableau\n\nBenefits\n25 days of holiday',
  );

  await expect(field(page, 'Requirements')).toHaveValue(
    'A driving licence\nAdvanced SQL\nExperience with Tableau',
  );
});

test('a role that matches a saved application gets a warning', async ({ page, member }) => {
  await member.seed(buildApplication('northwind'));
  await member.open('/applications/new');
  await field(page, 'Job title').fill('data analyst');
  await field(page, 'Employer').fill('Northwind Ltd');

  await expect(page.getByRole('alert')).toContainText('Data Analyst at Northwind (Saved');
});

test('an application can be added as closed, with a past date', async ({ page, member }) => {
  await member.open('/applications/new');
  await field(page, 'Job title').fill('Data Analyst');
  await field(page, 'Employer').fill('Northwind');
  await getChoice(page, 'Closed').click();
  await getChoice(page, 'Rejected').click();
  await field(page, 'Status date').fill('2025-02-14');
  await button(page, 'Save').click();

  await expect(getCard(page)).toContainText('Closed · Rejected');
  await expect(getCard(page)).toContainText('14 Feb 2025');
});

test('an edit is stored and shown on the detail screen', async ({ page, member }) => {
  await member.seed(buildApplication('northwind'));
  await member.open('/applications/northwind');
  await button(page, 'Edit application').click();
  await field(page, 'Job title').fill('Lead Analyst');
  await field(page, 'Link').fill('jobs.example/12');
  await button(page, 'Save').click();

  await expect(heading(page, 'Lead Analyst')).toBeVisible();
  expect(await member.read(collections.applications)).toMatchObject([
    { title: 'Lead Analyst', url: 'https://jobs.example/12' },
  ]);
});

test('the calendar fills in the deadline', async ({ page, member }) => {
  await member.seed(buildApplication('northwind', { deadline: '2027-03-01' }));
  await member.open('/applications/northwind/edit');
  await button(page, 'Open the calendar').click();
  const march15 = page.getByTestId('react-native-paper-dates-day-2027-2-15');
  await expect(march15).toBeVisible();
  await expectAccessible(page);
  await march15.click();

  await expect(field(page, 'Deadline')).toHaveValue('15 Mar 2027');
});
