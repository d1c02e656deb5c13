import { planImport } from '@/domain/importing/career/preview/careerChanges';
import {
  createCareerPreview,
  type CareerPreview,
  type StoredCareer,
} from '@/domain/importing/career/preview/careerPreview';
import { readPastedCareer } from '@/domain/importing/career/readCareer';

const EMPTY_ACCOUNT: StoredCareer = { evidence: [] };

export function createPreview(text: string, stored = EMPTY_ACCOUNT) {
  return createCareerPreview(readPastedCareer(text), stored);
}

export function buildRecords(preview: CareerPreview, stored = EMPTY_ACCOUNT) {
  return planImport(preview, stored, new Date(0)).changes.map(({ record }) => record);
}

/** Returns the account after `text` is imported with the initial selection. */
export function importText(text: string, stored = EMPTY_ACCOUNT) {
  return planImport(createPreview(text, stored), stored, new Date(0)).career;
}

export function getSelection(preview: CareerPreview) {
  return preview.items.map(({ selected }) => selected);
}
