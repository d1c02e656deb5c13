import type { Page } from '@playwright/test';
import { sortNewestFirst } from '@/domain/cv/versions';
import { getBody } from '@/domain/lines/lineText';
import { collections } from '@/domain/records/collections';
import { expect, type Member } from './fixtures';

export const getSaveStatus = (page: Page) =>
  page.getByRole('status').filter({ hasText: /^(Saved|Saving…|Not saved)$/ });

export async function waitUntilSaved(page: Page) {
  await expect(getSaveStatus(page)).toHaveText('Saved');
}

export async function readCv(member: Member, cvId = 'base') {
  const [cv] = await member.read({ ...collections.cvs, onlyId: cvId });
  return cv;
}

/** Returns the stored CV's section bodies by section key. */
export async function readBodies(member: Member, cvId?: string) {
  const { sections } = await readCv(member, cvId);
  return Object.fromEntries(sections.map(({ key, lines }) => [key, getBody(lines)]));
}

/** Returns why each version of the CV `base` was kept, newest first. */
export async function readVersionReasons(member: Member) {
  const summaries = await member.read(collections.versionSummaries('base'));
  return sortNewestFirst(summaries).map(({ reason }) => reason);
}

/** Expects the inputs of the line list `label` to hold `texts`. */
export async function expectLines(page: Page, label: string, texts: string[]) {
  const inputs = page.getByRole('textbox', { name: label });
  await expect
    .poll(() => inputs.evaluateAll((elements) => elements.map(({ value }) => value)))
    .toEqual(texts);
}
