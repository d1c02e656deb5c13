import type { Locator } from '@playwright/test';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { expect, test } from './support/fixtures';
import { field } from './support/locators';

const SENTENCE = 'Answers the depots’ questions with SQL. ';

const measureBox = (box: Locator) =>
  box.evaluate(({ clientHeight, scrollHeight }) => ({ clientHeight, scrollHeight }));

test.use({ viewport: { width: 390, height: 844 } });
test.beforeEach(({ member }) => member.seed(buildAnalystChanges()));

for (const { name, path, label } of [
  { name: "a form's text box", path: '/evidence/profile', label: /^Summary/ },
  { name: 'a line of a CV', path: '/cvs/base', label: 'Summary text' },
]) {
  test(`${name} grows and shrinks with its text`, async ({ page, member }) => {
    await member.open(path);
    const box = field(page, label);
    await box.fill('Analyst.');
    const initial = await measureBox(box);

    await box.fill(SENTENCE.repeat(8));
    const grown = await measureBox(box);
    await box.fill('Analyst.');

    expect(grown.clientHeight).toBeGreaterThan(initial.clientHeight);
    expect(grown.scrollHeight).toBe(grown.clientHeight);
    expect(await measureBox(box)).toEqual(initial);
  });
}

test("a form's text box scrolls once it has reached its maximum height", async ({
  page,
  member,
}) => {
  await member.open('/evidence/profile');
  const box = field(page, /^Summary/);

  await box.fill(SENTENCE.repeat(100));

  const { clientHeight, scrollHeight } = await measureBox(box);
  expect(clientHeight).toBeLessThan(400);
  expect(scrollHeight).toBeGreaterThan(clientHeight);
});
