import type { Evidence } from '@/types/evidence.types';
import { memoizeByText } from '@/utils/memoize';
import { getEvidenceTitle } from '../../evidence/describe';
import { findHeldLevel } from '../degreeLevels';
import type { EvidencePassage } from '../evidencePassages';
import { listTerms } from '../keywords';
import { listInitialisms, parseAcronym } from './acronyms';
import { splitCompound } from './compounds';
import { findPhrases, type Phrase } from './concepts';

/** A stem, a phrase of the vocabulary, `acronym:ABC` or `initials:ABC`. */
export type Feature = string | Phrase;

/** The positions of the items that have one feature. */
interface Postings {
  /** In what the item claims. */
  primary: number[];
  /** As a weaker sign: in part of a compound, or in the employer, provider or group. */
  secondary: number[];
}

/** An inverted index. A position is an index into `items`. */
export interface EvidenceIndex {
  items: readonly Evidence[];
  postings: Map<Feature, Postings>;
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
      return `${item.provider ?? ''}\ncourse`;
    case 'skill':
      return item.isLanguage ? 'foreign language' : (item.group ?? '');
    case 'tool':
      return item.group ?? '';
    default:
      return '';
  }
}

const extractFeatures = memoizeByText((text) => {
  const words = listTerms(text);
  const whole: Feature[] = [];
  const compoundParts: Feature[] = [];
  for (const word of words) {
    if (!word.isKeyword) continue;
    const acronym = parseAcronym(word);
    if (acronym) whole.push(`acronym:${acronym}`);
    whole.push(word.stem);
    compoundParts.push(...splitCompound(word));
  }
  for (const { phrase, isCompoundPart } of findPhrases(words)) {
    (isCompoundPart ? compoundParts : whole).push(phrase);
  }
  return { whole, compoundParts };
}, 20_000);

const extractInitials = memoizeByText((title) =>
  listInitialisms(listTerms(title)).map(({ initials }) => `initials:${initials}`),
);

export function buildEvidenceIndex(passages: readonly EvidencePassage[]): EvidenceIndex {
  const items = passages.map(({ item }) => item);
  const index: EvidenceIndex = {
    items,
    postings: new Map(),
    jobPositions: new Map(),
    educationLevels: new Map(),
  };

  const addFeatures = (
    tier: keyof Postings,
    features: readonly Feature[],
    position: number,
  ): void => {
    for (const feature of features) {
      let postings = index.postings.get(feature);
      if (!postings) {
        postings = { primary: [], secondary: [] };
        index.postings.set(feature, postings);
      }
      if (postings[tier].at(-1) !== position) postings[tier].push(position);
    }
  };

  const positionsById = new Map(items.map(({ id }, position) => [id, position]));
  passages.forEach(({ item, text }, position) => {
    const claimed = extractFeatures(text);
    addFeatures('primary', claimed.whole, position);
    addFeatures('secondary', claimed.compoundParts, position);
    const context = extractFeatures(getContextText(item));
    addFeatures('secondary', context.whole, position);
    addFeatures('secondary', context.compoundParts, position);
    // In a sentence, some three words would spell almost any acronym.
    if (item.kind !== 'achievement')
      addFeatures('primary', extractInitials(getEvidenceTitle(item)), position);
    if (item.kind === 'education') {
      index.educationLevels.set(position, findHeldLevel(item.qualification));
    }
    const jobPosition =
      item.kind === 'achievement' ? positionsById.get(item.experienceId ?? '') : undefined;
    if (jobPosition !== undefined) index.jobPositions.set(position, jobPosition);
  });
  return index;
}
