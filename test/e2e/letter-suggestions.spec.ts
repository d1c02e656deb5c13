import { readyToWrite } from '../fixtures/letters';
import { expectAccessible } from './support/access';
import { exportDocument } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, panel, text } from './support/locators';

test.beforeEach(async ({ page, member }) => {
  await member.seed(readyToWrite);
  await member.open('/applications/role/letter');
  await button(page, 'Write a first draft').click();
  await page.getByPlaceholder(/^Why do you want this job/).fill('I like your shops.');
  await button(page, 'Improve with AI').click();
});

test('the consent sheet says that the letter is sent', async ({ page }) => {
  await expect(text(page, 'The cover letter being improved')).toBeVisible();
});

test.describe('with consent', () => {
  test.use({ account: { aiConsent: true } });

  test('the letter is exported only once every card is decided', async ({ page }) => {
    await button(page, 'Get suggestions').click();
    await button(panel(page, 'Paragraph 1'), 'Accept').click();
    await expect(text(page, '1 of 2 decided')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Edit letter').click();
    await button(page, 'Export Word').click();
    await expect(panel(page, 'Paragraph 5')).toContainText('Decide this one before you export.');
    await button(panel(page, 'Paragraph 5'), 'Keep original').click();
    await expect(text(page, 'Your letter is ready to export.')).toBeVisible();

    const exported = await exportDocument(page, 'Word');
    expect(exported.text).toContain('I would like to apply for the Data Analyst role at Fabrikam.');
    expect(exported.text).not.toContain('Tableau');
  });
});
