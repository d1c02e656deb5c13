import { collections } from '@/domain/records/collections';
import { buildDocumentRecords } from '../fixtures/documents';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

test.use({ viewport: { width: 390, height: 844 } });

test('after an export, one tap marks the application as applied with that copy', async ({
  page,
  member,
}) => {
  await member.seed(buildDocumentRecords());
  await member.open('/cvs/cv');
  await button(page, 'Export Word').click();
  await expect(button(page, 'Mark as applied')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark as applied').click();

  await expect
    .poll(() => member.read(collections.applications))
    .toMatchObject([{ status: 'applied', sentCvId: expect.any(String) }]);
});
