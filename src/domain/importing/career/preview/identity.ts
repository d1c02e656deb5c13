import type { EvidenceFields } from '@/types/evidence.types';
import { fold } from '@/utils/text';
import { getNameKey } from '@/domain/evidence/nameLists';

/** Drops case, accents, spaces and punctuation. */
export function normalizeText(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}+#]/gu, '');
}

function joinNormalizedTexts(...texts: (string | undefined)[]): string {
  return texts.map((text = '') => normalizeText(text)).join('/');
}

/** Items with the same key are very likely one item, however they are spelt or punctuated. */
function getComparisonKey(item: EvidenceFields): string {
  switch (item.kind) {
    case 'experience': {
      const employer = item.employer.replace(/ (?:inc|ltd|limited|llc|plc|gmbh)\.?$/i, '');
      return joinNormalizedTexts(
        item.kind,
        employer,
        item.title,
        item.startDate?.slice(0, 4) ?? '',
      );
    }
    case 'achievement':
      return joinNormalizedTexts(item.kind, item.experienceId, item.text, item.metric);
    case 'education':
      return joinNormalizedTexts(
        item.kind,
        item.institution,
        item.qualification + (item.field ?? ''),
      );
    case 'course':
      return joinNormalizedTexts(item.kind, item.name);
    case 'skill':
    case 'tool':
      return `name/${getNameKey(item.name)}`;
  }
}

/** Stricter than `getComparisonKey`, so that two periods in one job within a year get distinct ids. */
export function getSourceKey(fields: EvidenceFields): string {
  const hasPeriod = fields.kind === 'experience' || fields.kind === 'education';
  const dates = hasPeriod ? `${fields.startDate ?? ''}/${fields.endDate ?? ''}` : '';
  const provider = fields.kind === 'course' ? `${fields.provider}/${fields.completedDate}` : '';
  return getComparisonKey(fields) + dates + provider;
}

const LARGEST_45_BIT_PRIME = 2 ** 45 - 55;

/** The same item gets the same id in every import, so it is known again even after it is edited. */
export function createImportedId(key: string): string {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1)
    hash = (hash * 251 + key.charCodeAt(index)) % LARGEST_45_BIT_PRIME;
  return `imported-${hash.toString(36)}`;
}
