import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DESTINATIONS } from '@/components/shell/destinations';

/** The redirect from the root, and the not-found screen. */
const PATHS_WITHOUT_TAB = ['/index', '/[...unknown]'];

const routePaths = readdirSync('app/(member)', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replaceAll('\\', '/').replace('(tabs)/', '').replace('.tsx', '')}`)
  .filter((path) => !PATHS_WITHOUT_TAB.includes(path));

test.each(routePaths)('%s highlights exactly one tab in the sidebar', (path) => {
  expect(DESTINATIONS.filter(({ paths }) => paths.test(path))).toHaveLength(1);
});
