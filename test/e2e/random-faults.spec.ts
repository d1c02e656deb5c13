import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { portsFor } from '../../dev/stack';
import { collections } from '../../src/domain/records/collections';
import { getSaveStatus } from './support/editors';
import { FAULTS, startFaultProxy, type FaultProxy } from './support/faultProxy';
import { expect, test, type Member } from './support/fixtures';
import { field } from './support/locators';

const EDIT_COUNT = 200;
const AUTOSAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 10_000;

const STEPS = fc.sample(
  fc.record({
    clientIndex: fc.integer({ min: 0, max: 1 }),
    fault: fc.oneof(
      { weight: 7, arbitrary: fc.constant(undefined) },
      { weight: 1, arbitrary: fc.constantFrom(...FAULTS) },
    ),
    reloadsDuringFault: fc.constantFrom(true, false, false),
  }),
  { seed: 7, numRuns: EDIT_COUNT, unbiased: true },
);

/** A device that appends numbered tokens to the first line of its own section of one shared CV. */
interface Client {
  page: Page;
  proxy: FaultProxy;
  heading: string;
  tokens: string[];
}

async function openClient(member: Member, baseURL: string, heading: string): Promise<Client> {
  const proxy = await startFaultProxy(portsFor(Number(new URL(baseURL).port)));
  const page = await member.openOnAnotherDevice('/cvs/base', {
    proxy: { server: proxy.url },
    viewport: { width: 390, height: 844 },
  });
  await page.clock.install();
  return { page, proxy, heading, tokens: [] };
}

async function appendToken({ page, heading, tokens }: Client, token: string) {
  tokens.push(token);
  await field(page, `${heading} text`).fill(tokens.join(' '));
  await page.clock.fastForward(AUTOSAVE_DELAY_MS);
}

async function expectTokensStoredOnceSaved({ page, heading, tokens }: Client, member: Member) {
  await expect(getSaveStatus(page)).toHaveText('Saved');
  const { sections } = (await member.read(collections.cvs)).find(({ id }) => id === 'base');
  const firstLines = sections
    .filter((section) => section.heading === heading)
    .map(({ lines }) => lines[0].text);
  expect(firstLines).toEqual([tokens.join(' ')]);
}

test('200 edits on two clients under seeded faults lose and duplicate nothing', async ({
  member,
  baseURL,
}) => {
  test.slow();
  await member.seed(buildAnalystChanges());
  const clients = [
    await openClient(member, baseURL, 'Summary'),
    await openClient(member, baseURL, 'Skills'),
  ];

  for (const [index, { clientIndex, fault, reloadsDuringFault }] of STEPS.entries()) {
    const client = clients[clientIndex];
    // A fault lasts until its client's next turn, so the other client writes in the meantime.
    if (client.proxy.getFault()) {
      if (reloadsDuringFault) await client.page.reload();
      client.proxy.clearFault();
      await client.page.clock.fastForward(RETRY_DELAY_MS);
      await expectTokensStoredOnceSaved(client, member);
    }
    // An earlier write would start the fault, and make the editor read-only before this edit.
    if (fault) await expect(getSaveStatus(client.page)).toHaveText('Saved');
    const faultStarted = fault && client.proxy.injectFaultOnWrite(fault);
    await appendToken(client, `edit${index}`);
    await faultStarted;
  }

  for (const { proxy } of clients) proxy.clearFault();
  for (const { page } of clients) await expect(getSaveStatus(page)).toHaveText('Saved');
  for (const client of clients) await expectTokensStoredOnceSaved(client, member);
  for (const { proxy } of clients) proxy.close();
});
