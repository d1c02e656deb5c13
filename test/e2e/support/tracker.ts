import type { Locator, Page } from '@playwright/test';
import { button, panel } from './locators';

export function getCard(scope: Page | Locator, name = 'Data Analyst at Northwind') {
  return panel(scope, name);
}

export function getStatusChip(scope: Page | Locator, title = 'Data Analyst') {
  return button(scope, new RegExp(`^Status of ${title}:`));
}

export function getChoice(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('radio', { name, exact: true });
}
