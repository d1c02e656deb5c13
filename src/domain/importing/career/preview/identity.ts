import type { EvidenceFields } from '@/types/evidence.types';
import { fold } from '@/utils/text';
import { nameKey } from '@/domain/evidence/nameLists';

function plain(...texts: (string | undefined)[]): string {
  return texts.map((text = '') => fold(text).replace(/[^\p{L}\p{N}+#]/gu, '')).join('/');
}

/** Items with the same key are very likely one item, however they are spelt or punctuated. */
export function likenessKey(item: EvidenceFields): string {
  switch (item.kind) {
    case 'experience': {
      const employer = item.employer.replace(/ (?:inc|ltd|limited|llc|plc|gmbh)\.?$/i, '');
      return plain(item.kind, employer, item.title, item.startDate?.slice(0, 4) ?? '');
    }
    case 'achievement':
      return plain(item.kind, item.experienceId, item.text, item.metric);
    case 'education':
      return plain(item.kind, item.institution, item.qualification + (item.field ?? ''));
    case 'course':
      return plain(item.kind, item.name);
    case 'skill':
    case 'tool':
      return `name/${nameKey(item.name)}`;
  }
}

const LARGEST_45_BIT_PRIME = 2 ** 45 - 55;

/** The same item gets the same id in every import, so it is known again even after it is edited. */
export function importedId(key: string): string {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1)
    hash = (hash * 251 + key.charCodeAt(index)) % LARGEST_45_BIT_PRIME;
  return `imported-${hash.toString(36)}`;
}
