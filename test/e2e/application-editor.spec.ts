import type { Locator } from '@playwright/test';
import { collections } from '../../src/domain/records/collections';
import { ADVERT_TEXT, buildJobPage } from '../fixtures/adverts';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field, heading, text } from './support/locators';
import { getCard, getChoice } from './support/tracker';

test.use({ viewport: { width: 390, height: 844 } });

function pasteInto(target: Locator, pastedText: string) {
  return target.evaluate((element, data) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', data);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, pastedText);
}

test('Acceptance 2: the first application appears under Saved', async ({ page, member }) => {
  await member.open('/applications');
  await expect(text(page, 'No applications yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add application').click();
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').fill('Data Analyst');
  await field(page, 'Employer').fill('Northwind');
  await button(page, 'Save').click();
  await expect(heading(page, 'Data Analyst')).toBeVisible();
  await button(page, 'Back').click();

  await expect(getCard(page)).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Saved']);
  await expect(text(page, 'No applications yet')).toBeHidden();
});

test('the form opens on one box', async ({ page, member }) => {
  await member.open('/applications/new');

  await expect(field(page, 'Posting text')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expectAccessible(page);
});

test('saving the empty box shows the fields that are missing', async ({ page, member }) => {
  await member.open('/applications/new');
  await button(page, 'Save').click();

  await expect(field(page, 'Job title')).toHaveAccessibleDescription('Enter the job title.');
  await expect(field(page, 'Job title')).toBeFocused();
});

test('invalid input gets a message at its field and stays in the form', async ({
  page,
  member,
}) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await button(page, /^More details/).click();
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
  await button(page, /^Type the details/).click();
  await button(page, /^More details/).click();
  await field(page, 'Requirements').fill('A driving licence');
  await field(page, 'Posting text').fill(
    'Requirements\nAdvanced SQL\nExperience with Tableau\n\nBenefits\n25 days of holiday',
  );

  await expect(field(page, 'Requirements')).toHaveValue(
    'A driving licence\nAdvanced SQL\nExperience with Tableau',
  );
});

test('a pasted advert is saved with its details', async ({ page, member }) => {
  await member.open('/applications/new');
  await field(page, 'Posting text').fill(ADVERT_TEXT);
  await button(page, 'Save').click();

  await expect(heading(page, 'Night Baker')).toBeVisible();
  await expect
    .poll(() => member.read(collections.applications))
    .toMatchObject([
      {
        employer: 'Hollin Loaf Ltd',
        location: 'Leeds',
        salaryNote: '£27,000 - £29,500 a year',
        deadline: '2099-01-24',
        desirableRequirements: ['Experience with sourdough'],
      },
    ]);
});

test('an advert pasted into the title field goes to the posting', async ({ page, member }) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await pasteInto(field(page, 'Job title'), ADVERT_TEXT);

  await expect(field(page, 'Posting text')).toHaveValue(ADVERT_TEXT);
  await expect(field(page, 'Job title')).toHaveValue('Night Baker');
});

test('a page’s pasted HTML is replaced by its text', async ({ page, member }) => {
  await member.open('/applications/new');
  await field(page, 'Posting text').fill(buildJobPage());

  await expect(field(page, 'Employer')).toHaveValue('Hollin Loaf');
  await expect(field(page, 'Posting text')).toHaveValue(
    'Requirements\n• Two years in a craft bakery',
  );
});

test('a likely phrase fills its field with one tap', async ({ page, member }) => {
  await member.open('/applications/new');
  await field(page, 'Posting text').fill('Come and bake Hollin Loaf’s bread this spring.');
  const suggestion = button(page, 'Use Hollin Loaf as the employer');
  await expect(suggestion).toBeVisible();
  await expectAccessible(page);
  await suggestion.click();

  await expect(field(page, 'Employer')).toHaveValue('Hollin Loaf');
});

test('a requirement is made desirable with a tick', async ({ page, member }) => {
  await member.seed(buildApplication('northwind', { requirements: ['SQL', 'Tableau'] }));
  await member.open('/applications/northwind/edit');
  await button(page, 'Mark desirable').click();
  await page.getByRole('checkbox', { name: 'Tableau' }).click();
  await button(page, 'Done').click();

  await expect(field(page, 'Requirements')).toHaveValue('SQL');
  await expect(field(page, 'Desirable')).toHaveValue('Tableau');
});

test('a field’s error is scrolled clear of the Save bar', async ({ page, member }) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').fill('Data Analyst');
  const employerBox = await field(page, 'Employer').boundingBox();
  const saveBarHeight = 68;
  await page.setViewportSize({
    width: 390,
    height: Math.ceil(employerBox.y + employerBox.height) + saveBarHeight,
  });
  await button(page, 'Save').click();

  await expect(text(page, 'Enter the employer.')).toBeInViewport({ ratio: 0.9 });
});

test('a role that matches a saved application gets a warning', async ({ page, member }) => {
  await member.seed(buildApplication('northwind'));
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').fill('data analyst');
  await field(page, 'Employer').fill('Northwind Ltd');

  await expect(page.getByRole('alert')).toContainText('Data Analyst at Northwind (Saved');
});

test('an application can be added as closed, with a past date', async ({ page, member }) => {
  await member.open('/applications/new');
  await button(page, /^Type the details/).click();
  await field(page, 'Job title').fill('Data Analyst');
  await field(page, 'Employer').fill('Northwind');
  await button(page, /^More details/).click();
  await getChoice(page, 'Closed').click();
  await getChoice(page, 'Rejected').click();
  await field(page, 'Status date').fill('14/02/2025');
  await button(page, 'Save').click();
  await expect(heading(page, 'Data Analyst')).toBeVisible();
  await button(page, 'Back').click();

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
  await expect
    .poll(() => member.read(collections.applications))
    .toMatchObject([{ title: 'Lead Analyst', url: 'https://jobs.example/12' }]);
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
