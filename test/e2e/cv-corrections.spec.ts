import { createCvSnapshot } from '../../src/domain/documents/snapshots';
import { insertRecord, updateRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { baseCv, readyToTailor } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { readVersionReasons } from './support/cvs';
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
  await text(page, 'Updates from evidence').click();
  await button(page, 'Review').click();
  await expect(panel(page, 'Evidence now')).toContainText(NEW_WORDING);
  await expectAccessible(page);
  await button(dialog(page), 'Accept').click();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue(NEW_WORDING);
  await expect.poll(() => readVersionReasons(member)).toEqual(['corrections']);
});

test('a declined correction keeps the wording and is not offered again', async ({
  page,
  member,
}) => {
  await member.open('/cvs/base');
  await button(page, 'Review').click();
  await button(dialog(page), 'Keep mine').click();
  await expect(text(page, 'Your evidence has changed')).toBeHidden();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue(OLD_WORDING);
});

test('a reworded line with no certain correction is edited in place', async ({ page, member }) => {
  await member.open('/cvs/base');
  await field(page, 'Analyst, Northwind text').fill('Vier Neue eingearbeitet');
  await button(page, 'Review update: Vier Neue eingearbeitet').click();
  await expect(button(dialog(page), 'Accept')).toBeHidden();
  await button(dialog(page), 'Edit').click();
  await field(page, 'Your wording').fill('Drei Neue eingearbeitet');
  await button(dialog(page), 'Save').click();
  await expect(text(page, 'Your evidence has changed')).toBeHidden();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue('Drei Neue eingearbeitet');
});

test('Copy as text mentions a waiting correction first', async ({ page, member }) => {
  await member.open('/cvs/base?view=preview');
  await button(page, 'Copy as text').click();
  await button(dialog(page, 'Before you send'), 'Accept').click();
  await button(page, 'Copy').click();
  await expect(dialog(page, 'Copy as text')).toContainText(NEW_WORDING);
});

test('a figure typed into a letter is corrected with its evidence', async ({ page, member }) => {
  await member.open('/applications/role/letter');
  await field(page, 'Letter, line 3').fill('I trained three new starters.');
  await member.change(collections.evidence, 'training', { text: 'Trained 5 new starters' });
  await button(page, 'Review').click();
  await button(dialog(page), 'Accept').click();
  await expect(field(page, 'Letter, line 3')).toHaveValue('I trained 5 new starters.');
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
