import type { Page } from '@playwright/test';
import { PASSWORD } from '../../dev/seed/admin';
import {
  ACHIEVEMENTS,
  CUSTOM_SUMMARY,
  EXPECTED_CV_TEXT,
  EXPECTED_REQUIREMENTS,
  POSTING,
} from '../fixtures/mainPath';
import { exportDocument } from './support/exports';
import { expect, test } from './support/fixtures';
import { KEYBOARD, TOUCHSCREEN, type InputDevice } from './support/inputDevices';
import { button, dialog, field, heading, panel, text } from './support/locators';

function getTab(page: Page, name: string) {
  const navigation = page.getByRole('navigation');
  return navigation.getByRole('tab', { name }).or(navigation.getByRole('link', { name }));
}

async function signIn(page: Page, { press, enterText }: InputDevice, email: string) {
  await page.goto('/');
  await enterText(field(page, 'E-mail'), email);
  await enterText(field(page, 'Password'), PASSWORD);
  await press(button(page, 'Sign in'));
}

async function addEvidence(page: Page, { press, enterText }: InputDevice) {
  await press(getTab(page, 'Evidence'));
  await press(button(page, /^Add your name/));
  await enterText(field(page, 'Name'), 'Łucja Marsh');
  await enterText(field(page, /^E-mail/), 'lucja@example.test');
  await enterText(field(page, /^Summary/), 'Analyst in wholesale.');
  await press(button(page, 'Save'));

  await press(button(page, 'Add experience'));
  await enterText(field(page, 'Job title'), 'Analyst');
  await enterText(field(page, 'Employer'), 'Northwind');
  await enterText(field(page, 'Start date'), 'May 2022');
  await enterText(field(page, 'End date'), '2025-01');
  for (const [index, achievement] of ACHIEVEMENTS.entries()) {
    await press(button(page, 'Add achievement'));
    await enterText(field(page, `New achievement ${index + 1}`), achievement);
  }
  await press(button(page, 'Save'));

  await press(button(panel(page, 'Skills (0)'), /^Add/));
  await enterText(field(page, 'Skills'), 'Coaching, SQL');
  await press(button(page, 'Save'));
  await expect(panel(page, 'Skills (2)')).toBeVisible();
  // Going back updates the URL asynchronously.
  await expect(page).toHaveURL('/evidence');
  await page.reload();
  await expect(panel(page, 'Achievements (2)')).toBeVisible();
}

async function buildBaseCv(page: Page, { press }: InputDevice) {
  await press(getTab(page, 'CVs'));
  await press(button(page, 'New CV'));
  await press(button(page, 'Build CV'));
  await expect(heading(page, 'Edit CV')).toBeVisible();
  await expect(page).not.toHaveURL('/cvs/new');
  await page.reload();
  await expect(field(page, 'CV name')).toHaveValue('Łucja Marsh CV');
  await press(button(page, 'Back'));
}

async function addApplication(page: Page, { press, enterText }: InputDevice) {
  await press(getTab(page, 'Applications'));
  await press(button(page, 'Add application'));
  await press(button(page, /^Type the details/));
  await enterText(field(page, 'Job title'), 'Data Analyst');
  await enterText(field(page, 'Employer'), 'Contoso');
  await enterText(field(page, 'Posting text'), POSTING);
  await expect(field(page, 'Requirements')).toHaveValue(EXPECTED_REQUIREMENTS);
  await press(button(page, 'Save'));

  await press(button(page, 'Change status'));
  await press(page.getByRole('menuitem', { name: 'Applied' }));
  await press(button(dialog(page), 'Move'));
  await expect(dialog(page)).toBeHidden();
  await page.reload();
  await expect(panel(page, 'Timeline')).toContainText('Applied');
}

async function assessFit(page: Page, { press }: InputDevice) {
  await press(button(page, /^Assess fit/));
  await expect(heading(page, 'To answer (3)')).toBeVisible();
  await press(page.getByRole('checkbox', { name: 'A real gap' }));
  await expect(heading(page, 'To answer (2)')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'To answer (2)')).toBeVisible();
  await press(button(page, 'Back'));
}

async function tailorCv(page: Page, { press, enterText }: InputDevice) {
  await press(button(page, /^Tailor CV/));
  await press(button(page, 'Allow'));
  await press(button(page, 'Get suggestions'));
  await press(button(panel(page, 'Summary'), 'Write my own'));
  await enterText(field(page, 'Your wording'), CUSTOM_SUMMARY);
  await press(button(page, 'Save'));
  await expect(text(page, '1 of 3 decided')).toBeVisible();
  await press(button(panel(page, 'Analyst, Northwind'), 'Accept'));
  await expect(text(page, '2 of 3 decided')).toBeVisible();
  await page.reload();
  await press(button(panel(page, 'Skills'), 'Keep original'));
  await expect(text(page, '3 of 3 decided')).toBeVisible();
}

for (const { name, device, options } of [
  {
    name: 'by touch on a phone-sized window',
    device: TOUCHSCREEN,
    options: { hasTouch: true, viewport: { width: 390, height: 844 } },
  },
  { name: 'by keyboard on a wide window', device: KEYBOARD, options: {} },
]) {
  test.describe(name, () => {
    test.use(options);

    test('the path from sign-in to export gives files with the chosen wording', async ({
      page,
      member,
    }) => {
      test.slow();
      await signIn(page, device, member.email);
      await addEvidence(page, device);
      await buildBaseCv(page, device);
      await addApplication(page, device);
      await assessFit(page, device);
      await tailorCv(page, device);

      for (const [format, extension] of [
        ['PDF', 'pdf'],
        ['Word', 'docx'],
      ] as const) {
        const file = await exportDocument(page, format, device.press);
        expect(file.fileName.replace(/\d{4}-\d\d-\d\d/, 'DATE')).toBe(
          `Łucja Marsh CV - Data Analyst at Contoso-DATE.${extension}`,
        );
        expect(file.text).toBe(EXPECTED_CV_TEXT);
      }
    });
  });
}
