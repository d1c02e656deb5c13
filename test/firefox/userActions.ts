// Playwright drives only its own build of Firefox, and Puppeteer's locators click without checking
// that nothing covers the target. These actions wait until a user could perform them.
import type { Browser, Page } from 'puppeteer-core';
import { expect, vi } from 'vitest';

export const STEP_TIMEOUT_MS = 120_000;

export interface Control {
  selector: string;
  /** Matches the control's label or, without one, its text. */
  namePattern: string;
}

function createControl(selector: string, name: string | RegExp): Control {
  return { selector, namePattern: typeof name === 'string' ? `^${name}$` : name.source };
}

export const getByRole = (role: string, name: string | RegExp, scopeSelector = '') =>
  createControl(`${scopeSelector} [role="${role}"]`, name);

export const getButton = (name: string | RegExp, scopeSelector?: string) =>
  getByRole('button', name, scopeSelector);

export const getField = (name: string | RegExp) => createControl('input, textarea', name);

export const getPanelSelector = (name: string) => `[role="group"][aria-label="${name}"]`;

export function retryUntilPassing<Result>(attempt: () => Result | Promise<Result>) {
  return vi.waitFor(attempt, { timeout: STEP_TIMEOUT_MS, interval: 100 });
}

/**
 * Runs in the page. The router shows the previous screen before the browser has gone back, and an
 * action in between, which no user is fast enough for, would be undone.
 */
function markHistoryTraversals() {
  const { dataset } = document.documentElement;
  const traverseHistory = history.go.bind(history);
  history.go = (delta) => {
    dataset.traversing = 'true';
    traverseHistory(delta);
  };
  window.addEventListener('popstate', () => delete dataset.traversing);
}

export async function openPage(browser: Browser, url: string): Promise<Page> {
  const page = await browser.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(url);
  await page.evaluate(markHistoryTraversals);
  return page;
}

/** Runs in the page, in one task, so that no render comes between the checks and the action. */
function operateControl({ selector, namePattern }: Control, action: 'click' | 'select' | 'read') {
  if (document.documentElement.dataset.traversing) throw new Error('history.go is pending');
  const element = [...document.querySelectorAll<HTMLInputElement>(selector)].find(
    (candidate) =>
      new RegExp(namePattern).test(candidate.ariaLabel ?? candidate.textContent) &&
      candidate.checkVisibility() &&
      !candidate.closest('[aria-hidden="true"], [aria-disabled="true"], [readonly]'),
  );
  if (!element) throw new Error(`No enabled ${selector} matches ${namePattern}`);
  if (action === 'read') return element.value;

  element.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = element.getBoundingClientRect();
  if (!element.contains(document.elementFromPoint(x + width / 2, y + height / 2)))
    throw new Error(`The ${selector} that matches ${namePattern} is covered`);
  element.focus();
  element[action]();
}

export async function clickControl(page: Page, control: Control) {
  await retryUntilPassing(() => page.evaluate(operateControl, control, 'click' as const));
}

const readValue = (page: Page, field: Control) =>
  page.evaluate(operateControl, field, 'read' as const);

/** Replaces the field's text by key presses. It starts again if the focus moves meanwhile. */
export async function enterText(page: Page, field: Control, value: string) {
  await retryUntilPassing(async () => {
    await page.evaluate(operateControl, field, 'select' as const);
    await page.keyboard.type(value);
    expect(await readValue(page, field)).toBe(value);
  });
}

export async function expectValue(page: Page, field: Control, expected: string) {
  await retryUntilPassing(async () => expect(await readValue(page, field)).toBe(expected));
}

export async function expectText(page: Page, expected: string, scopeSelector = 'body') {
  await retryUntilPassing(async () => {
    const text = await page.$eval(scopeSelector, (scope: HTMLElement) => scope.innerText);
    expect(text).toContain(expected);
  });
}
