import type { Page } from '@playwright/test';

export function fillStorage(page: Page) {
  return page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // Over quota: continue with a smaller size.
      }
    }
  });
}

export function waitUntilCached(page: Page, collectionKey: string) {
  return page.waitForFunction(
    (suffix) => Object.keys(localStorage).some((key) => key.endsWith(suffix)),
    `:index:${collectionKey}`,
  );
}

export function waitUntilQueueIsEmpty(page: Page) {
  return page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => key.includes(':write:')),
  );
}
