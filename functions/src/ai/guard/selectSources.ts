import { isSameFigure, type Figure } from '@/domain/figures/findFigures';
import { findStatedWords, getStatedShare, hasRelatedWord, hasStatedWord } from './matching';
import type { ParsedText, Source } from './sources';
import { isContent, type Word } from './words';

type Weights = Map<Word | Figure, number>;

const WEIGHTS = { word: 1, relatedWord: 0.5, figure: 0.5, genericWord: 0.4 };
/** A further statement must explain more than one word, or a word could be borrowed from anywhere. */
const MIN_FURTHER_GAIN = 1.5;
const MAX_SOURCE_COUNT = 8;
const MAX_SHORTLIST_LENGTH = 30;

const findSharedFigures = ({ figures }: ParsedText, source: ParsedText): Figure[] =>
  figures.filter((figure) => source.figures.some((other) => isSameFigure(figure, other)));

function weighMatches(sentence: ParsedText, source: ParsedText): Weights {
  const weights: Weights = new Map();
  for (const figure of findSharedFigures(sentence, source)) weights.set(figure, WEIGHTS.figure);
  for (const word of findStatedWords(sentence.words, source.words))
    weights.set(word, word.isGeneric ? WEIGHTS.genericWord : WEIGHTS.word);
  if (weights.size === 0) return weights;
  for (const word of sentence.words.filter((other) => other.isContent && !weights.has(other)))
    if (hasRelatedWord(word, source.words)) weights.set(word, WEIGHTS.relatedWord);
  return weights;
}

/** Selects the candidates that explain `sentence`, best first, by greedy set cover. */
export function selectSources(sentence: ParsedText, candidates: readonly Source[]): Source[] {
  // Only the candidates that share most stems and figures with `sentence` are compared in full.
  const stems = new Set(sentence.words.filter(isContent).map(({ stem }) => stem));
  const matches = candidates
    .map((source) => ({
      source,
      count:
        source.words.filter(({ stem }) => stems.has(stem)).length +
        findSharedFigures(sentence, source).length,
    }))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_SHORTLIST_LENGTH)
    .map(({ source }) => ({ source, weights: [...weighMatches(sentence, source)] }));
  const explained: Weights = new Map();
  const addGain = (sum: number, [token, weight]: [Word | Figure, number]): number =>
    sum + Math.max(0, weight - (explained.get(token) ?? 0));
  const selected: Source[] = [];
  while (selected.length < MAX_SOURCE_COUNT) {
    const minStatementGain = selected.length === 0 ? WEIGHTS.word : MIN_FURTHER_GAIN;
    const [best] = matches
      .map(({ source, weights }) => ({ source, weights, gain: weights.reduce(addGain, 0) }))
      .filter(({ source, gain }) => gain >= (source.isHeading ? WEIGHTS.word : minStatementGain))
      .sort((a, b) => b.gain - a.gain);
    if (!best) break;
    selected.push(best.source);
    for (const [token, weight] of best.weights)
      explained.set(token, Math.max(weight, explained.get(token) ?? 0));
  }
  return selected;
}

/** Omits an item that only shares a word or two with what the user's own wording already says. */
export function selectCitedSources(sentence: ParsedText, sources: Source[]): Source[] {
  const ownWords = sources.flatMap((source) => (source.item ? [] : source.words));
  const otherWords = sentence.words.filter((word) => !hasStatedWord([word], ownWords));
  return sources.filter(
    (source) =>
      hasStatedWord(otherWords, source.words) ||
      getStatedShare(source.words, sentence.words) > 0.5 ||
      findSharedFigures(sentence, source).length > 0,
  );
}
