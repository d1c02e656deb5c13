import type { Evidence } from '@/types/evidence.types';
import { appendToList } from '@/utils/multimap';
import { evidenceTitle } from '../../evidence/describe';
import { findHeldLevel } from '../degreeLevels';
import type { EvidencePassage } from '../evidencePassages';
import { listTerms } from '../keywords';
import { listInitialisms, parseAcronym } from './acronyms';
import { splitCompound } from './compounds';
import { findPhrases, type Phrase } from './concepts';

/** A stem, a phrase of the vocabulary, `acronym:ABC` or `initials:ABC`. */
export type Feature = string | Phrase;

/** An inverted index. A position is an index into `items`. */
export interface EvidenceIndex {
  items: readonly Evidence[];
  /** Features of what an item claims. */
  primary: Map<Feature, number[]>;
  /** Weaker signs: parts of compounds, and the employer, provider or group. */
  secondary: Map<Feature, number[]>;
  /** By an achievement's position, its job's. */
  jobPositions: Map<number, number>;
  /** By an education item's position, its level, if that is recognised. */
  educationLevels: Map<number, number | undefined>;
}

/** Returns the text that the keyword rule ignores, but that shows a sector or an issuer. */
function getContextText(item: Evidence): string {
  switch (item.kind) {
    case 'experience':
      return item.category === 'volunteering' ? `${item.employer}\nvolunteer` : item.employer;
    case 'course':
      return item.provider ?? '';
    case 'skill':
      return item.isLanguage ? 'foreign language' : (item.group ?? '');
    case 'tool':
      return item.group ?? '';
    default:
      return '';
  }
}

export function buildEvidenceIndex(passages: readonly EvidencePassage[]): EvidenceIndex {
  const items = passages.map(({ item }) => item);
  const index: EvidenceIndex = {
    items,
    primary: new Map(),
    secondary: new Map(),
    jobPositions: new Map(),
    educationLevels: new Map(),
  };

  const addText = (text: string, position: number, postings: Map<Feature, number[]>): void => {
    const words = listTerms(text);
    for (const word of words) {
      if (!word.isKeyword) continue;
      appendToList(postings, word.stem, position);
      const acronym = parseAcronym(word);
      if (acronym) appendToList(postings, `acronym:${acronym}`, position);
      for (const part of splitCompound(word)) appendToList(index.secondary, part, position);
    }
    for (const { phrase, isCompoundPart } of findPhrases(words)) {
      appendToList(isCompoundPart ? index.secondary : postings, phrase, position);
    }
  };

  const positionsById = new Map(items.map(({ id }, position) => [id, position]));
  passages.forEach(({ item, text }, position) => {
    addText(text, position, index.primary);
    addText(getContextText(item), position, index.secondary);
    // In a sentence, some three words would spell almost any acronym.
    const titleWords = item.kind === 'achievement' ? [] : listTerms(evidenceTitle(item));
    for (const { initials } of listInitialisms(titleWords)) {
      appendToList(index.primary, `initials:${initials}`, position);
    }
    if (item.kind === 'education') {
      index.educationLevels.set(position, findHeldLevel(item.qualification));
    }
    const jobPosition =
      item.kind === 'achievement' ? positionsById.get(item.experienceId ?? '') : undefined;
    if (jobPosition !== undefined) index.jobPositions.set(position, jobPosition);
  });
  return index;
}
