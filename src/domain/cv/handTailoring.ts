import type { CvSection } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';
import { evidencePassages, type EvidencePassage } from '../fit/evidencePassages';
import { getStem } from '../fit/stem';
import { createMatcher, type Hit, type Match, type Passage } from '../fit/matcher';
import { createRelevanceRanker } from '../fit/relevance';
import { getPrintedLines } from '../lines/lineText';
import { isItemVisible } from './unusedEvidence';

/** A requirement as the CV's own text covers it, with evidence that could still be added. */
export interface ChecklistRow extends Pick<
  Match<Passage>,
  'requirement' | 'coverage' | 'matchedWords'
> {
  offers: Evidence[];
}

type EvidenceMatch = Pick<Match<EvidencePassage>, 'requirement' | 'hits'>;

const MAX_OFFER_COUNT = 3;

function passagesOf({ entry, lines }: CvSection): Passage[] {
  return [
    { text: entry?.title ?? '' },
    ...getPrintedLines(lines).map(({ text, kind }) => ({ text, isName: kind === 'name' })),
  ];
}

/**
 * Returns a predicate for whether an evidence hit answers the requirement. One shared keyword is
 * enough if the CV lacks it, or if it is a skill or tool that the requirement names.
 */
function createRelevanceFilter(cvMatch: Match<Passage>): (hit: Hit<Passage>) => boolean {
  const { missingWords, matchedWords, hits, coverage } = cvMatch;
  const sufficientKeys = [
    ...(coverage === 'covered' ? [] : missingWords.map(({ key }) => key)),
    ...hits.filter(({ isExact, keys }) => isExact && keys.length === 1).flatMap(({ keys }) => keys),
  ];
  const sufficientStems = new Set(sufficientKeys.map(getStem));
  const hasOneKeyword = missingWords.length + matchedWords.length === 1;
  return ({ keys, isExact, passage }) => {
    if (passage.isName) return isExact;
    return (
      keys.length >= 2 || hasOneKeyword || keys.some((key) => sufficientStems.has(getStem(key)))
    );
  };
}

/** Matches each requirement against the evidence that can be added to a section's body. */
export function matchAddableEvidence(
  requirements: readonly string[],
  evidence: readonly Evidence[],
): EvidenceMatch[] {
  const addableItems = evidence.filter(({ kind }) => kind !== 'experience' && kind !== 'education');
  const rankEvidence = createRelevanceRanker(evidencePassages(addableItems));
  return requirements.map((requirement) => ({ requirement, hits: rankEvidence(requirement) }));
}

export function buildChecklist(
  evidenceMatches: readonly EvidenceMatch[],
  sections: readonly CvSection[],
): ChecklistRow[] {
  const visibleSections = sections.filter(({ hidden }) => !hidden);
  const matchCv = createMatcher(visibleSections.flatMap(passagesOf)).match;
  const isUnused = (item: Evidence): boolean => !isItemVisible(sections, item);
  return evidenceMatches.map(({ requirement, hits }) => {
    const cvMatch = matchCv(requirement);
    const offers = hits
      .filter(createRelevanceFilter(cvMatch))
      .map(({ passage }) => passage.item)
      .filter(isUnused)
      .slice(0, MAX_OFFER_COUNT);
    return { requirement, coverage: cvMatch.coverage, matchedWords: cvMatch.matchedWords, offers };
  });
}

/** Bullets move only within their own list, so none ends up under another paragraph. */
function sortBullets(sectionLines: readonly Line[], requirements: readonly string[]): Line[] {
  let list = 0;
  const lines = sectionLines.map((line) => {
    const { text } = line;
    const bullet = line.kind === 'bullet';
    if (!bullet && text.trim()) list += 1;
    return { line, text, bullet, list, relevance: 0 };
  });
  const bullets = lines.filter(({ bullet }) => bullet);
  for (const hits of requirements.map(createRelevanceRanker(bullets))) {
    // Squared, so that two keywords of one requirement outrank one keyword each of two.
    for (const { passage, keys } of hits) passage.relevance += keys.length ** 2;
  }
  const sorted = [...bullets].sort((a, b) => a.list - b.list || b.relevance - a.relevance);
  return lines.map(({ line, bullet }) => (bullet ? (sorted.shift()?.line ?? line) : line));
}

export function relevantBulletsFirst(
  sections: readonly CvSection[],
  requirements: readonly string[],
): CvSection[] {
  return sections.map((section) => {
    const lines = sortBullets(section.lines, requirements);
    return lines.every((line, index) => line === section.lines[index])
      ? section
      : { ...section, lines };
  });
}
