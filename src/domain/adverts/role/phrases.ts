// Tags the words of each line, and proposes the phrases that could be a title, employer or location.
import { memoizeByIdentity, memoizeByText } from '@/utils/memoize';
import { namesJob } from '../../importing/career/cv/vocabulary';
import type { Model } from '../../models/model';
import { computeForwardBackwardMatrices } from '../../models/sequences';
import { CACHE_SIZE, trimPunctuation } from '../candidates';
import { classifyLineLabel } from '../text/labels';
import { createLineFilter } from './lineFilter';
import type { Phrase, PhraseLabel, SourceLine, TaggedLine, TaggedText } from './role.types';
import { getTerm, joinTerms, splitTokens, type Token } from './tokens';
import { scoreTokens } from './tokenScores';

/** The index of the first token, and the index after the last. */
interface Span {
  start: number;
  end: number;
}

type TokenProbabilities = Record<PhraseLabel, number[]>;

interface TaggedTokens {
  text: string;
  tokens: readonly Token[];
  probabilities: TokenProbabilities;
}

export const PHRASE_LABELS: readonly PhraseLabel[] = ['title', 'employer', 'location'];

/** Each threshold proposes the runs of tokens above it, so a doubtful boundary gives several. */
const RUN_THRESHOLDS = [0.4, 0.8, 0.12, 0.02];
/** A span that several extents propose gets the first. */
const EXTENTS = ['line', 'segment', 'words'] as const;
const SEPARATORS = new Set('|·•>»›:@–—-');
const MIN_KIND_PROBABILITY = 0.4;
const MAX_PHRASE_TOKEN_COUNT = 22;
const MAX_HEADING_TOKEN_COUNT = 40;
const MIN_SENTENCE_WORD_COUNT = 8;
/** `Bakerto join`, where copying lost the space after bold text. */
const WORD_BEFORE_LOST_SPACE = /\b[A-Z][a-z]{3,20}(?=(?:to|is|who|with|will|for|and|at) )/g;

function mapLabels<Value>(getValue: (label: PhraseLabel) => Value): Record<PhraseLabel, Value> {
  return {
    title: getValue('title'),
    employer: getValue('employer'),
    location: getValue('location'),
  };
}

/** Returns the runs of `values` above `threshold`. */
function findRuns(values: readonly number[], threshold: number): Span[] {
  const runs: Span[] = [];
  let start = 0;
  for (let end = 0; end <= values.length; end += 1) {
    if (end < values.length && (values[end] ?? 0) > threshold) continue;
    if (end > start) runs.push({ start, end });
    start = end + 1;
  }
  return runs;
}

function findSegments(tokens: readonly Token[]): Span[] {
  if (tokens.length > MAX_HEADING_TOKEN_COUNT) return [];
  const areInSegment = tokens.map(({ key, end }, index) =>
    Number(!SEPARATORS.has(key) || tokens[index + 1]?.start === end),
  );
  return findRuns(areInSegment, 0);
}

function cleanPhrase(text: string): string {
  const balanced = text.replace(
    /\([^)]*$|^[^(]{0,3}\)|^['’]s | (?:Careers|Jobs)$|(?<=[a-z]{4})\.$/g,
    '',
  );
  // A heading may run into a sentence that repeats it: `About Acme Acme is`.
  return trimPunctuation(balanced).replace(/^(.{3,}) ?\1$/, '$1');
}

function computeMean(values: readonly number[], start = 0, end = values.length): number {
  let sum = 0;
  for (let index = start; index < end; index += 1) sum += values[index] ?? 0;
  return sum / (end - start);
}

function computeMargin(values: readonly number[], start: number, end: number): number {
  const before = start > 0 ? (values[start - 1] ?? 0) : 0;
  return Math.min((values[start] ?? 0) - before, (values[end - 1] ?? 0) - (values[end] ?? 0));
}

function classifyLine(tokens: readonly Token[]): string {
  const minWordCount =
    tokens.at(-1)?.key === '.' ? MIN_SENTENCE_WORD_COUNT / 2 : MIN_SENTENCE_WORD_COUNT;
  if (tokens.filter(({ type }) => type.startsWith('lower')).length >= minWordCount)
    return 'sentence';
  return [':', '<number>'].find((key) => tokens.some((token) => token.key === key)) ?? 'short';
}

function startsInsideWord(text: string, token?: Token): boolean {
  return (
    token !== undefined &&
    token.start > 0 &&
    /^[\w-]{2}/.test(text.slice(token.start - 1, token.start + 1))
  );
}

function createPhrase(
  { text, tokens, probabilities }: TaggedTokens,
  { start, end }: Span,
  extent: Phrase['extent'],
): Phrase {
  return {
    text: cleanPhrase(text.slice(tokens[start]?.start, tokens[end - 1]?.end)),
    extent,
    isAttached: startsInsideWord(text, tokens[start]) || startsInsideWord(text, tokens[end]),
    before: [getTerm(tokens, start - 1), getTerm(tokens, start - 2)],
    after: [getTerm(tokens, end), getTerm(tokens, end + 1)],
    probabilities: mapLabels((label) => computeMean(probabilities[label], start, end)),
    margins: mapLabels((label) => computeMargin(probabilities[label], start, end)),
  };
}

function listPhrases(tagged: TaggedTokens, isSentence: boolean): Phrase[] {
  const { tokens, probabilities } = tagged;
  const spans: Record<Phrase['extent'], Span[]> = {
    line: tokens.length > 0 ? [{ start: 0, end: tokens.length }] : [],
    segment: findSegments(tokens),
    words: [],
  };
  for (const values of Object.values(probabilities)) {
    const max = Math.max(...values);
    for (const threshold of RUN_THRESHOLDS)
      if (max > threshold) spans.words.push(...findRuns(values, threshold));
  }
  // A whole sentence is no phrase.
  const maxTokenCount = Math.min(MAX_PHRASE_TOKEN_COUNT, tokens.length - Number(isSentence));
  const phrases = new Map<number, Phrase>();
  for (const extent of EXTENTS)
    for (const span of spans[extent]) {
      const key = span.start * tokens.length + span.end;
      if (span.end - span.start <= maxTokenCount && !phrases.has(key))
        phrases.set(key, createPhrase(tagged, span, extent));
    }
  return [...phrases.values()];
}

const parseLine = memoizeByText((line) => {
  const text = line.replace(WORD_BEFORE_LOST_SPACE, (word) => (namesJob(word) ? `${word} ` : word));
  const tokens = splitTokens(text);
  return { text, tokens, untagged: describeLine(line, tokens, classifyLine(tokens)) };
}, CACHE_SIZE);

function describeLine(
  line: string,
  tokens: readonly Token[],
  kind: string,
  phrases: readonly Phrase[] = [],
): TaggedText {
  const opening = kind === 'sentence' ? undefined : joinTerms(tokens, 0, 2);
  return { kind, opening, label: classifyLineLabel(line), phrases };
}

function tagText(model: Model, line: string): TaggedText {
  const { text, tokens, untagged } = parseLine(line);
  const { marginals } = computeForwardBackwardMatrices(
    scoreTokens(model, tokens),
    model.transitions,
  );
  const probabilities = mapLabels((label) => {
    const labelIndex = model.labels.indexOf(label);
    return tokens.map((_, index) => marginals[index * model.labels.length + labelIndex] ?? 0);
  });
  const kind =
    PHRASE_LABELS.find((label) => computeMean(probabilities[label]) > MIN_KIND_PROBABILITY) ??
    untagged.kind;
  return describeLine(
    line,
    tokens,
    kind,
    listPhrases({ text, tokens, probabilities }, kind === 'sentence'),
  );
}

/** An advert is read again after each edit, which changes only one line. */
const getCachedTagger = memoizeByIdentity((model: Model) =>
  memoizeByText((text) => tagText(model, text), CACHE_SIZE),
);

export function tagLines(model: Model, lines: readonly SourceLine[]): TaggedLine[] {
  const tagLine = getCachedTagger(model);
  const isWorthTagging = createLineFilter();
  return lines.map((line, index) => {
    const { text, source } = line;
    const { tokens, untagged } = parseLine(text);
    return { text, source, ...(isWorthTagging(line, index, tokens) ? tagLine(text) : untagged) };
  });
}
