import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });

export const heading = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });

export const panel = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('group', { name, exact: true });

export const dialog = (page: Page, name?: string | RegExp) => page.getByRole('dialog', { name });

/** Screens further down the stack stay in the page, hidden, so text is looked for among what shows. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });

export async function chooseFromMenu(trigger: Locator, item: string | RegExp) {
  await trigger.click();
  await trigger.page().getByRole('menuitem', { name: item, exact: true }).click();
}
