// Every editor that saves typed text, described for the table-driven offline and fault tests.
import type { Locator, Page } from '@playwright/test';
import { collections } from '@/domain/records/collections';
import type { CollectionDefinition } from '@/types/records.types';
import type { Member } from './fixtures';
import { button, field, text } from './locators';

export interface EditorCase {
  name: string;
  path: string;
  /** Prepares the editor, and returns the field to type in. */
  openField: (page: Page) => Promise<Locator>;
  collection: CollectionDefinition;
}

export const FORM_EDITORS: EditorCase[] = [
  {
    name: 'application form',
    path: '/applications/new',
    openField: async (page) => {
      await field(page, 'Posting text').waitFor();
      // A restored draft opens with all its fields.
      const detailsButton = button(page, /^Type the details/);
      if (await detailsButton.isVisible()) await detailsButton.click();
      await field(page, 'Employer').fill('Northwind');
      return field(page, 'Job title');
    },
    collection: collections.applications,
  },
  {
    name: 'note dialog',
    path: '/applications/fabrikam',
    openField: async (page) => {
      await button(page, 'Add note').click();
      return field(page, 'Note');
    },
    collection: collections.notes('fabrikam'),
  },
  {
    name: 'evidence form',
    path: '/evidence/new?kind=achievement',
    openField: async (page) => field(page, 'What you achieved'),
    collection: collections.evidence,
  },
  {
    name: 'profile form',
    path: '/evidence/profile',
    openField: async (page) => field(page, /^Summary/),
    collection: collections.profile,
  },
];

export const AUTOSAVING_EDITORS: EditorCase[] = [
  {
    name: 'CV editor',
    path: '/cvs/base',
    openField: async (page) => field(page, 'Summary text'),
    collection: collections.cvs,
  },
  {
    name: 'letter editor',
    path: '/applications/fabrikam/letter',
    openField: async (page) => field(page, 'Letter, line 3'),
    collection: collections.letter('fabrikam'),
  },
];

export const getOfflineBanner = (page: Page) => text(page, 'Offline – changes disabled');

export const getSaveStatus = (page: Page) => page.getByRole('status').first();

export async function countRecordsContaining(
  member: Member,
  collection: CollectionDefinition,
  searchText: string,
) {
  const records = await member.read(collection);
  return records.filter((record) => JSON.stringify(record).includes(searchText)).length;
}
