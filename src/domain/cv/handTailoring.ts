import type { CvSection } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import { splitNames } from '../evidence/nameLists';
import { evidencePassages } from '../fit/evidencePassages';
import { createMatcher, type Hit, type Match, type Passage } from '../fit/matcher';
import { bodyLines, isNameList, readLine } from './body';
import { unusedEvidence } from './pullIn';

/** A requirement as the CV's own text covers it, with evidence that could still be added. */
export interface ChecklistRow extends Pick<
  Match<Passage>,
  'requirement' | 'coverage' | 'matchedWords'
> {
  offers: Evidence[];
}

const MOST_OFFERS = 3;

function passagesOf({ kind, entry, body }: CvSection): Passage[] {
  if (!isNameList(kind)) return [{ text: entry?.title ?? '' }, ...bodyLines(body)];
  // A label, as in "Languages: Python, R", is no part of the first name.
  return splitNames(body.replace(/:/g, ',')).map((text) => ({ text, isName: true }));
}

/** One shared word is enough when the CV lacks it, or when it is the very thing asked for. */
function answers({ keys, isExact, passage }: Hit<Passage>, onCv: Match<Passage>): boolean {
  if (passage.isName) return isExact;
  const { missingWords, matchedWords, hits, coverage } = onCv;
  const telling = [
    ...(coverage === 'covered' ? [] : missingWords.map(({ key }) => key)),
    ...hits.flatMap((hit) => (hit.isExact && hit.keys.length === 1 ? hit.keys : [])),
  ];
  const asksOneThing = missingWords.length + matchedWords.length === 1;
  return keys.length >= 2 || asksOneThing || keys.some((key) => telling.includes(key));
}

export function checklistFor(
  requirements: readonly string[],
  sections: readonly CvSection[],
  evidence: readonly Evidence[],
): ChecklistRow[] {
  const shown = sections.filter(({ hidden }) => !hidden);
  const addable = evidence.filter(({ kind }) => kind !== 'experience' && kind !== 'education');
  const matchUnused = createMatcher(evidencePassages(unusedEvidence(shown, addable)));
  return requirements.map(createMatcher(shown.flatMap(passagesOf))).map((onCv) => ({
    requirement: onCv.requirement,
    coverage: onCv.coverage,
    matchedWords: onCv.matchedWords,
    offers: matchUnused(onCv.requirement)
      .hits.filter((hit) => answers(hit, onCv))
      .slice(0, MOST_OFFERS)
      .map(({ passage }) => passage.item),
  }));
}

/** Bullets move only within their own list, so none ends up under another paragraph. */
function sortBullets(body: string, requirements: readonly string[]): string {
  let list = 0;
  const lines = body.split('\n').map((text) => {
    const { bullet } = readLine(text);
    if (!bullet && text.trim()) list += 1;
    return { text, bullet, list, relevance: 0 };
  });
  const bullets = lines.filter(({ bullet }) => bullet);
  for (const { hits } of requirements.map(createMatcher(bullets))) {
    // Squared, so that answering one requirement counts for more than brushing two.
    for (const { passage, keys } of hits) passage.relevance += keys.length ** 2;
  }
  const sorted = [...bullets].sort((a, b) => a.list - b.list || b.relevance - a.relevance);
  return lines.map((line) => (line.bullet ? sorted.shift()?.text : line.text)).join('\n');
}

export function relevantBulletsFirst(
  sections: readonly CvSection[],
  requirements: readonly string[],
): CvSection[] {
  return sections.map((section) => {
    const body = sortBullets(section.body, requirements);
    return body === section.body ? section : { ...section, body };
  });
}
