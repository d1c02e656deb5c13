import { createCvSnapshot } from '../../src/domain/documents/snapshots';
import { insertRecord, updateRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { baseCv, ORIGINAL, readyToTailor } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, dialog, field, panel, text } from './support/locators';

const OLD_WORDING = 'Trained 4 new starters';
const NEW_WORDING = 'Trained 3 new starters';

test.beforeEach(async ({ member }) => {
  await member.seed(readyToTailor);
  const [achievement] = await member.read({ ...collections.evidence, onlyId: 'training' });
  await member.seed([updateRecord(collections.evidence, achievement, { text: NEW_WORDING })]);
});

test('an accepted correction updates the CV', async ({ page, member }) => {
  await member.open('/cvs');
  await text(page, '1 update from evidence').click();
  await button(page, 'Review').click();
  await expect(panel(page, 'After')).toContainText(NEW_WORDING);
  await expectAccessible(page);
  await button(dialog(page), 'Accept').click();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue(
    ORIGINAL.job.replace(OLD_WORDING, NEW_WORDING),
  );
});

test('a declined correction keeps the wording and is not offered again', async ({
  page,
  member,
}) => {
  await member.open('/cvs/base');
  await button(page, 'Review').click();
  await button(dialog(page), 'Leave as is').click();
  await expect(text(page, 'Your evidence has changed')).toBeHidden();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue(ORIGINAL.job);
});

test('an evidence item lists the CVs and employers that have its old wording', async ({
  page,
  member,
}) => {
  const [application] = await member.read(collections.applications);
  await member.seed([
    insertRecord(collections.sent('role'), {
      id: 'copy',
      exportedAt: baseCv.createdAt,
      snapshot: createCvSnapshot(baseCv, undefined),
    }),
    updateRecord(collections.applications, application, { status: 'applied', sentCvId: 'copy' }),
  ]);
  await member.open('/evidence/training');
  await expect(panel(page, 'Used in 1 CV')).toContainText(/Odile Marsh CV.*Has the old wording/);
  await expect(button(panel(page, 'Sent with the old wording'), /^Contoso/)).toContainText(
    OLD_WORDING,
  );
});
