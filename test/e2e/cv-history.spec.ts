import { buildVersionChanges } from '../../src/domain/cv/versions';
import { collections } from '../../src/domain/records/collections';
import { baseCv, ORIGINAL, readyToTailor } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { readBodies, readVersionReasons } from './support/cvs';
import { exportDocument } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, field, panel } from './support/locators';

test.beforeEach(({ member }) => member.seed(readyToTailor));

test('the CV from before the day’s edits is compared and restored', async ({ page, member }) => {
  await member.open('/cvs/base');
  await field(page, 'Summary text').fill('A summary that I regret.');
  await button(page, 'History').click();
  const versionRow = button(page, /^Before the day’s edits/);
  await versionRow.waitFor();
  await expectAccessible(page);

  await versionRow.click();
  await expect(panel(page, 'Today')).toContainText('A summary that I regret.');
  await expectAccessible(page);

  await button(page, 'Restore').click();
  await expect(field(page, 'Summary text')).toHaveValue(ORIGINAL.summary);
  await expect.poll(() => readVersionReasons(member)).toEqual(['restore', 'edit']);
  await expect.poll(() => readBodies(member)).toEqual(ORIGINAL);
});

test('an export’s version replaces the oldest of a full history', async ({ page, member }) => {
  const changes = Array.from({ length: 20 }, (_, index) =>
    buildVersionChanges(
      baseCv,
      {
        id: `old${index}`,
        reason: 'restore',
        createdAt: new Date(2025, 0, 1 + index).toISOString(),
      },
      [],
    ),
  );
  await member.seed(changes.flat());
  await member.open('/cvs/base');
  await exportDocument(page, 'Word');
  await expect
    .poll(() => readVersionReasons(member))
    .toEqual(['export', ...Array(19).fill('restore')]);
  const versions = await member.read(collections.versions('base'));
  expect(versions.map(({ id }) => id)).not.toContain('old0');
});
