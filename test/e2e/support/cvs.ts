import type { Page } from '@playwright/test';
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
