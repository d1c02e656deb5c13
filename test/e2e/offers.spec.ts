import { collections } from '@/domain/records/collections';
import { daysAfter, today } from '@/utils/days';
import { buildApplication } from '../support/applications';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, dialog, field, panel, text } from './support/locators';
import { getChoice } from './support/tracker';

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(({ member }) =>
  member.seed([
    ...buildApplication('northwind', { status: 'offer' }),
    ...buildApplication('contoso', {
      employer: 'Contoso',
      status: 'offer',
      offer: { amount: 310, currency: 'GBP', period: 'day' },
    }),
    ...buildApplication('litware', { employer: 'Litware', status: 'interviewing' }),
    ...buildApplication('wingtip', { employer: 'Wingtip', status: 'applied' }),
  ]),
);

test('an offer keeps its pay, and its reply date shows under Up next', async ({ page, member }) => {
  await member.open('/applications/northwind');
  await button(page, 'Add offer details').click();
  await field(dialog(page), 'Pay').fill('3.450');
  await field(dialog(page), 'Currency').fill('eur');
  await getChoice(dialog(page), 'a month').click();
  await field(dialog(page), 'Reply by').fill(daysAfter(today(), 2));
  await expectAccessible(page);
  await button(dialog(page), 'Save').click();
  await expect(panel(page, 'The offer')).toContainText('€3,450 a month');
  await button(page, 'Back').click();

  await expect(panel(page, 'This week')).toContainText('Reply to offer by');
});

test('two offers stand side by side on a phone', async ({ page, member }) => {
  await member.open('/offers');
  const headers = page.getByRole('columnheader');

  await expect(headers).toHaveText([/Contoso/, /Northwind/]);
  await expect(headers.last()).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('accepting an offer withdraws from the applications that stay ticked', async ({
  page,
  member,
}) => {
  await member.open('/offers');
  await button(page, 'Accept the offer from Contoso').click();
  await button(dialog(page, 'Accept this offer?'), 'Accept').click();
  await dialog(page, 'Withdraw from the rest?').getByRole('checkbox', { name: 'Wingtip' }).click();
  await button(page, 'Withdraw from 2').click();
  await expect(text(page, 'Withdrew from 2 applications.')).toBeVisible();

  const applications = await member.read(collections.applications);
  expect(
    Object.fromEntries(applications.map(({ id, outcome, status }) => [id, outcome ?? status])),
  ).toEqual({
    contoso: 'accepted',
    northwind: 'declined',
    litware: 'withdrawn',
    wingtip: 'applied',
  });
});
