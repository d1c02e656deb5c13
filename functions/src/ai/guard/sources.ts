import { parseBodyLines } from '@/domain/cv/body';
import { getEvidenceDetails, getEvidenceTitle } from '@/domain/evidence/describe';
import { findFigures, isSameFigure, type Figure } from '@/domain/figures/findFigures';
import type { Evidence } from '@/types/evidence.types';
import { splitSentences } from '@/utils/sentences';
import { GENERIC_WORD } from './vocabulary/grammar';
import { findExpansion, isRelatedWord, isSameWord } from './words';
import { splitWords, type Word } from './words';

export interface ParsedText {
  text: string;
  words: Word[];
  figures: Figure[];
}

/** One statement that a suggested sentence can rest on. */
export interface Source extends ParsedText {
  /** `undefined` for wording that the user typed into the document. */
  item?: Evidence;
  /** The text names a record, such as a job or a tool, and is not a sentence. */
  isHeading: boolean;
}

const MAX_SOURCE_COUNT = 8;
/** Only the candidates that share most stems and figures with a sentence are compared in full. */
const MAX_CANDIDATE_COUNT = 60;

export function parseText(text: string): ParsedText {
  const figures = findFigures(text);
  return { text, words: splitWords(text, figures), figures };
}

export function createSentenceSources(text: string, item?: Evidence): Source[] {
  return parseBodyLines(text)
    .flatMap((line) => splitSentences(line.text))
    .map((sentence) => ({ ...parseText(sentence), item, isHeading: false }));
}

/** Omits dates, which `checkDates` compares with the record's own fields. */
function getHeadingParts(item: Evidence): (string | undefined)[] {
  switch (item.kind) {
    case 'experience':
      return [item.employer, item.location];
    case 'education':
      return [item.institution, item.grade];
    case 'course':
      return [item.provider];
    default:
      return getEvidenceDetails(item);
  }
}

export function createItemSources(item: Evidence): Source[] {
  const text = [getEvidenceTitle(item), ...getHeadingParts(item)].filter(Boolean).join(', ');
  const main = { ...parseText(text), item, isHeading: item.kind !== 'achievement' };
  return item.kind === 'experience' ? [main, ...createSentenceSources(item.summary, item)] : [main];
}

/** Returns the content words of `words` that `source` has, in full or as an acronym. */
export function findStatedWords<Item extends Word>(
  words: readonly Item[],
  source: Pick<ParsedText, 'words'>,
): Item[] {
  const expandedWords = source.words
    .filter((word) => word.isAcronym)
    .flatMap((acronym) => {
      const expansion = findExpansion(acronym, words);
      // Initials also match by chance, as is likely if the acronym itself is used elsewhere.
      const use = words.find(({ key }) => key === acronym.key);
      return !use || use.separator.includes('(') ? expansion : [];
    });
  return words.filter(
    (word) =>
      word.isContent &&
      (source.words.some((sourceWord) => isSameWord(word, sourceWord)) ||
        expandedWords.includes(word) ||
        (word.isAcronym && findExpansion(word, source.words).length > 0)),
  );
}

export function hasRelatedWord(word: Word, source: Pick<ParsedText, 'words'>): boolean {
  return source.words.some((sourceWord) => isRelatedWord(word, sourceWord));
}

/** Maps each word and figure of `sentence` that `source` explains to the weight of that match. */
function weighMatches(sentence: ParsedText, source: ParsedText): Map<Word | Figure, number> {
  const weights = new Map<Word | Figure, number>();
  const statedWords = findStatedWords(sentence.words, source);
  if (statedWords.length === 0) return weights;
  for (const word of sentence.words) {
    if (statedWords.includes(word)) weights.set(word, GENERIC_WORD.test(word.key) ? 0.4 : 1);
    else if (word.isContent && hasRelatedWord(word, source)) weights.set(word, 0.5);
  }
  for (const figure of sentence.figures) {
    if (source.figures.some((other) => isSameFigure(figure, other))) weights.set(figure, 0.5);
  }
  return weights;
}

export function countSharedFigures(first: Pick<ParsedText, 'figures'>, second: ParsedText): number {
  return first.figures.filter((figure) =>
    second.figures.some((other) => isSameFigure(figure, other)),
  ).length;
}

/**
 * Selects the candidates that explain `sentence`, best first, by greedy set cover. Each further
 * candidate must explain more than one word, or a word could be borrowed from anywhere.
 */
export function selectSources<Candidate extends ParsedText & { isHeading?: boolean }>(
  sentence: ParsedText,
  candidates: readonly Candidate[],
): Candidate[] {
  const stems = new Set(sentence.words.flatMap(({ isContent, stem }) => (isContent ? stem : [])));
  const matches = candidates
    .map((source) => ({
      source,
      count:
        source.words.filter(({ stem }) => stems.has(stem)).length +
        countSharedFigures(sentence, source),
    }))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ source }) => ({ source, weights: weighMatches(sentence, source) }))
    .filter(({ weights }) => weights.size > 0);
  const explained = new Map<Word | Figure, number>();
  const selected: Candidate[] = [];

  while (selected.length < MAX_SOURCE_COUNT) {
    const [best] = matches
      .map((match) => ({
        ...match,
        gain: [...match.weights].reduce(
          (sum, [token, weight]) => sum + Math.max(0, weight - (explained.get(token) ?? 0)),
          0,
        ),
      }))
      .filter(({ source, gain }) => gain >= (selected.length === 0 || source.isHeading ? 1 : 1.5))
      .sort((a, b) => b.gain - a.gain);
    if (!best) break;
    selected.push(best.source);
    for (const [token, weight] of best.weights)
      explained.set(token, Math.max(weight, explained.get(token) ?? 0));
  }
  return selected;
}
