import { collections } from '../../src/domain/records/collections';
import { buildDocumentRecords } from '../fixtures/documents';
import { expect, test } from './support/fixtures';
import { button, field, text } from './support/locators';

// A wide window shows the preview, whose sandboxed frame rejects the fake clock's script.
test.use({ viewport: { width: 390, height: 844 } });

test('a CV that is reopened after its listener has stopped follows another device', async ({
  page,
  member,
}) => {
  await member.seed(buildDocumentRecords({ cv: { applicationId: undefined } }));
  await page.clock.install();
  await member.open('/cvs/cv');
  await field(page, 'Summary text').waitFor();
  await button(page, 'Back').click();
  await field(page, 'Summary text').waitFor({ state: 'detached' });
  await button(page, /^Options for/).waitFor();
  await page.clock.fastForward('01:01');

  await text(page, 'Ada Reid CV').click();
  await field(page, 'Summary text').waitFor();
  await member.change(collections.cvs, 'cv', { name: 'Renamed elsewhere' });

  await expect(text(page, 'Edit CV').locator('..')).toContainText('Renamed elsewhere');
});
