import { parseBodyLines } from '@/domain/cv/body';
import { getEvidenceDetails, getEvidenceTitle } from '@/domain/evidence/describe';
import { findFigures, isSameFigure, type Figure } from '@/domain/figures/findFigures';
import type { Evidence } from '@/types/evidence.types';
import { splitSentences } from '@/utils/sentences';
import { findStatedWords, hasRelatedWord } from './phrases';
import { isContent, splitWords, type Word } from './words';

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
  /** In a heading: the record's name, and its employer, institution or provider. */
  title: Word[];
  organisation: Word[];
}

type Weights = Map<Word | Figure, number>;

const MAX_SOURCE_COUNT = 8;
/** Only the candidates that share most stems and figures with a sentence are compared in full. */
const MAX_CANDIDATE_COUNT = 30;

export function parseText(text: string): ParsedText {
  const figures = findFigures(text);
  return { text, words: splitWords(text, figures), figures };
}

export function createSentenceSources(text: string, item?: Evidence): Source[] {
  return parseBodyLines(text)
    .flatMap((line) => splitSentences(line.text).map(parseText))
    .map((sentence) => ({ ...sentence, item, isHeading: false, title: [], organisation: [] }));
}

/** The organisation comes first. Omits dates, which `checkDates` reads from the record's fields. */
function getHeadingParts(item: Evidence): (string | undefined)[] {
  if (item.kind === 'experience') return [item.employer, item.location];
  if (item.kind === 'education') return [item.institution, item.grade];
  return item.kind === 'course' ? [item.provider] : [undefined, ...getEvidenceDetails(item)];
}

export function createItemSources(item: Evidence): Source[] {
  const [title, [organisation = '', ...details]] = [getEvidenceTitle(item), getHeadingParts(item)];
  const parsed = parseText([title, organisation, ...details].filter(Boolean).join(', '));
  const isHeading = item.kind !== 'achievement';
  const getPart = (offset: number, { length }: string): Word[] =>
    parsed.words.filter(({ start }) => isHeading && start >= offset && start < offset + length);
  const parts = { title: getPart(0, title), organisation: getPart(title.length + 2, organisation) };
  const main = { ...parsed, item, isHeading, ...parts };
  return item.kind === 'experience' ? [main, ...createSentenceSources(item.summary, item)] : [main];
}

/** Keeps few statements for a frequent stem, so that a look-up does not slow as the career grows. */
export function indexByStem(sources: readonly Source[]): Map<string, Source[]> {
  const index = new Map<string, Source[]>();
  for (const source of sources)
    for (const { stem } of source.words) {
      const list = index.get(stem) ?? [];
      if (source.isHeading || list.length < MAX_CANDIDATE_COUNT) index.set(stem, [...list, source]);
    }
  return index;
}

export function getJobId({ item }: Source): string | undefined {
  return item?.kind === 'achievement' ? item.experienceId : item?.id;
}

export function isJob({ item, isHeading }: Source): boolean {
  return isHeading && item?.kind === 'experience';
}

export function isQualification({ item }: Source): boolean {
  return item?.kind === 'education' || item?.kind === 'course';
}

export function findSharedFigures({ figures }: ParsedText, source: ParsedText): Figure[] {
  return figures.filter((figure) => source.figures.some((other) => isSameFigure(figure, other)));
}

/** Maps each word and figure of `sentence` that `source` explains to the weight of that match. */
function weighMatches(sentence: ParsedText, source: ParsedText): Weights {
  const weights: Weights = new Map();
  for (const figure of findSharedFigures(sentence, source)) weights.set(figure, 0.5);
  for (const word of findStatedWords(sentence.words, source.words))
    weights.set(word, word.isGeneric ? 0.4 : 1);
  if (weights.size === 0) return weights;
  for (const word of sentence.words.filter((other) => other.isContent && !weights.has(other)))
    if (hasRelatedWord(word, source.words)) weights.set(word, 0.5);
  return weights;
}

/**
 * Selects the candidates that explain `sentence`, best first, by greedy set cover. Each further
 * candidate must explain more than one word, or a word could be borrowed from anywhere.
 */
export function selectSources(sentence: ParsedText, candidates: readonly Source[]): Source[] {
  const stems = new Set(sentence.words.filter(isContent).map(({ stem }) => stem));
  const countShared = (source: Source): number =>
    source.words.filter(({ stem }) => stems.has(stem)).length +
    findSharedFigures(sentence, source).length;
  const matches = candidates
    .map((source) => ({ source, count: countShared(source) }))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ source }) => ({ source, weights: weighMatches(sentence, source) }));
  const explained: Weights = new Map();
  const getGain = ([token, weight]: [Word | Figure, number]): number =>
    Math.max(0, weight - (explained.get(token) ?? 0));
  const sumGains = (weights: Weights): number =>
    [...weights].reduce((sum, entry) => sum + getGain(entry), 0);
  const selected: Source[] = [];

  while (selected.length < MAX_SOURCE_COUNT) {
    const [best] = matches
      .map(({ source, weights }) => ({ source, weights, gain: sumGains(weights) }))
      .filter(({ source, gain }) => gain >= (selected.length === 0 || source.isHeading ? 1 : 1.5))
      .sort((a, b) => b.gain - a.gain);
    if (!best) break;
    selected.push(best.source);
    for (const entry of best.weights) if (getGain(entry) > 0) explained.set(...entry);
  }
  return selected;
}
