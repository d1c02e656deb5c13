import type { Change, CollectionDefinition, Identified } from '@/types/records.types';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { rememberSignIn } from '~/dev/browser/signIn';
import {
  changeAsServer,
  connectAdmin,
  createMember,
  readAsServer,
  writeAsServer,
} from '~/dev/seed/admin';
import type { AccountOptions } from '~/dev/seed/plans';
import { portsFor } from '~/dev/stack';
import { startFaultProxy, type FaultProxy } from './faultProxy';

export interface Member {
  userId: string;
  email: string;
  seed: (changes: Change[]) => Promise<void>;
  /** Changes `fields` of a stored record or, without `fields`, deletes it. */
  change: (collection: CollectionDefinition, id: string, fields?: object) => Promise<void>;
  /** What the server holds. */
  read: <Item extends Identified>(collection: CollectionDefinition<Item>) => Promise<Item[]>;
  /** Opens the path in the test's page, signed in. */
  open: (path: string) => Promise<void>;
  openOnAnotherDevice: (path: string, options?: BrowserContextOptions) => Promise<Page>;
}

interface Fixtures {
  account: Omit<AccountOptions, 'email'>;
  member: Member;
  /** Makes a console error in that browser fail the test. */
  watchConsole: (context: BrowserContext) => Promise<void>;
}

// The browser itself logs each request that fails, and some tests make them fail.
const REQUEST_FAILURE = /^Failed to load resource|net::ERR_/;

export const test = base.extend<Fixtures>({
  account: [{}, { option: true }],

  watchConsole: [
    async ({ context, baseURL }, provide) => {
      connectAdmin(portsFor(Number(new URL(baseURL).port)));
      const errors: string[] = [];
      const watch = async (watched: BrowserContext) => {
        watched.on('weberror', (error) => errors.push(error.error().stack));
        watched.on('console', (message) => {
          if (message.type() === 'error' && !REQUEST_FAILURE.test(message.text()))
            errors.push(message.text());
        });
        // Under `npm run dev`, an edit to the source must not reload the page in mid-test.
        await watched.routeWebSocket(/\/(hot|message)/, () => undefined);
      };
      await watch(context);
      await provide(watch);
      expect(errors, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],

  member: async ({ account, page, browser, baseURL, watchConsole }, provide) => {
    const email = `${crypto.randomUUID()}@example.test`;
    const userId = await createMember({ email, ...account });
    const signedIn = new Set<Page>();
    const openPath = async (device: Page, path: string) => {
      if (!signedIn.has(device))
        await rememberSignIn(device.context(), new URL(path, baseURL).origin, email);
      signedIn.add(device);
      await device.goto(path);
      return device;
    };

    await provide({
      userId,
      email,
      seed: (changes) => writeAsServer(userId, changes),
      change: (collection, id, fields) => changeAsServer(userId, collection, id, fields),
      read: (collection) => readAsServer(userId, collection),
      open: async (path) => void (await openPath(page, path)),
      openOnAnotherDevice: async (path, options) => {
        const context = await browser.newContext(options);
        await watchConsole(context);
        return openPath(await context.newPage(), path);
      },
    });
    for (const device of signedIn) if (device !== page) await device.context().close();
  },
});

/** Routes the browser through `faultProxy`. */
export const testWithFaults = test.extend<{ faultProxy: FaultProxy }>({
  faultProxy: async ({ baseURL }, provide) => {
    const faultProxy = await startFaultProxy(portsFor(Number(new URL(baseURL).port)));
    await provide(faultProxy);
    faultProxy.close();
  },
  proxy: ({ faultProxy }, provide) => provide({ server: faultProxy.url }),
});

export { expect };
