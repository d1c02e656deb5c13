import type { EvidencePassage } from './evidencePassages';
import { wordsOf, type Word } from './keywords';
import type { Hit } from './matcher';

const EXCERPT_LENGTH = 140;
const LEAD_IN = 40;

/** The words to highlight where a matched item's text is shown. */
export function sharedWordsIn(text: string, { keys, isExact }: Hit<unknown>): Word[] {
  return wordsOf(text).filter((word) => isExact || (word.isKeyword && keys.includes(word.key)));
}

function shortened(sentence: string, firstMatch: number): string {
  if (sentence.length <= EXCERPT_LENGTH) return sentence;
  const start = sentence.lastIndexOf(' ', Math.max(0, firstMatch - LEAD_IN)) + 1;
  const end = sentence.indexOf(' ', Math.max(start + EXCERPT_LENGTH, firstMatch));
  return (
    (start > 0 ? '…' : '') + (end < 0 ? sentence.slice(start) : `${sentence.slice(start, end)}…`)
  );
}

/** The sentence that shares most, from the part of an item that its title does not show. */
export function excerptOf(hit: Hit<EvidencePassage>): string | undefined {
  const { item } = hit.passage;
  const beyondTitle =
    (item.kind === 'experience' && item.summary) ||
    (item.kind === 'achievement' && item.metric) ||
    (item.kind === 'education' && item.grade) ||
    '';
  const [best] = beyondTitle
    .split(/(?<=[.!?])\s|\n/)
    .map((sentence) => sentence.trim())
    .map((sentence) => ({ sentence, shared: sharedWordsIn(sentence, hit) }))
    .sort((first, second) => second.shared.length - first.shared.length);
  return best?.shared[0] && shortened(best.sentence, best.shared[0].start);
}

/** Moves hits that add no keyword to the end, so that the first few explain every highlighted word. */
export function sortHitsForDisplay<Source>(hits: readonly Hit<Source>[]): Hit<Source>[] {
  const seenKeys = new Set<string>();
  const distinctHits: Hit<Source>[] = [];
  const redundantHits: Hit<Source>[] = [];
  for (const hit of hits) {
    const isDistinct = hit.isExact || hit.keys.some((key) => !seenKeys.has(key));
    (isDistinct ? distinctHits : redundantHits).push(hit);
    for (const key of hit.keys) seenKeys.add(key);
  }
  return [...distinctHits, ...redundantHits];
}
