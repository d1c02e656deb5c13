// Tags the words of each line, and proposes the phrases that could be a title, employer or location.
import { memoizeByIdentity, memoizeByText } from '@/utils/memoize';
import { namesJob } from '../../importing/career/cv/vocabulary';
import { scoreLabels, type Model } from '../../models/model';
import { computeForwardBackward } from '../../models/sequences';
import { CACHE_SIZE, trimPunctuation } from '../candidates';
import { classifyLineLabel } from '../text/labels';
import type { Phrase, PhraseLabel, SourceLine, TaggedLine, TaggedText } from './role.types';
import { joinKeys, listTokenFeatures, splitTokens, type Token } from './tokens';

/** The index of the first token, and the index after the last. */
type Span = readonly [number, number];
type TokenProbabilities = Record<PhraseLabel, number[]>;

export const PHRASE_LABELS: readonly PhraseLabel[] = ['title', 'employer', 'location'];

/** Each threshold proposes the runs of tokens above it, so a doubtful boundary gives several. */
const RUN_THRESHOLDS = [0.4, 0.8, 0.12, 0.02];
const SEPARATOR = /^[|·•>»›:@–—-]$/;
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

function findRuns<Item>(
  items: readonly Item[],
  isInRun: (item: Item, index: number) => boolean,
): Span[] {
  const runs: Span[] = [];
  let start = 0;
  items.forEach((item, index) => {
    if (isInRun(item, index)) return;
    if (index > start) runs.push([start, index]);
    start = index + 1;
  });
  return start < items.length ? [...runs, [start, items.length]] : runs;
}

function findSegments(tokens: readonly Token[]): Span[] {
  if (tokens.length > MAX_HEADING_TOKEN_COUNT) return [];
  return findRuns(
    tokens,
    ({ key, end }, index) => !SEPARATOR.test(key) || tokens[index + 1]?.start === end,
  );
}

function cleanPhrase(text: string): string {
  const balanced = text.replace(
    /\([^)]*$|^[^(]{0,3}\)|^['’]s | (?:Careers|Jobs)$|(?<=[a-z]{4})\.$/g,
    '',
  );
  // A heading may run into a sentence that repeats it: `About Acme Acme is`.
  return trimPunctuation(balanced).replace(/^(.{3,}) ?\1$/, '$1');
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function computeMargin(values: readonly number[], start: number, end: number): number {
  const before = start > 0 ? (values[start - 1] ?? 0) : 0;
  return Math.min((values[start] ?? 0) - before, (values[end - 1] ?? 0) - (values[end] ?? 0));
}

function classifyLine(tokens: readonly Token[], probabilities: TokenProbabilities): string {
  const label = PHRASE_LABELS.find((each) => computeMean(probabilities[each]) > 0.4);
  if (label) return label;
  const minWordCount =
    tokens.at(-1)?.key === '.' ? MIN_SENTENCE_WORD_COUNT / 2 : MIN_SENTENCE_WORD_COUNT;
  if (tokens.filter(({ type }) => type.startsWith('lower')).length >= minWordCount)
    return 'sentence';
  return [':', '<number>'].find((key) => tokens.some((token) => token.key === key)) ?? 'short';
}

function tagText(model: Model, line: string): TaggedText {
  const text = line.replace(WORD_BEFORE_LOST_SPACE, (word) => (namesJob(word) ? `${word} ` : word));
  const tokens = splitTokens(text);
  const scores = listTokenFeatures(tokens).map((features) => scoreLabels(model, features));
  const { marginals } = computeForwardBackward(scores, model.transitions);
  const probabilities = mapLabels((label) => {
    const labelIndex = model.labels.indexOf(label);
    return marginals.map((marginal) => marginal[labelIndex] ?? 0);
  });

  const isInsideWord = (index: number): boolean => {
    const offset = tokens[index]?.start ?? 0;
    return offset > 0 && /^[\w-]{2}/.test(text.slice(offset - 1, offset + 1));
  };
  const createPhrase = ([start, end]: Span, extent: Phrase['extent']): Phrase => ({
    text: cleanPhrase(text.slice(tokens[start]?.start, tokens[end - 1]?.end)),
    extent,
    isAttached: [start, end].some(isInsideWord),
    before: [start - 1, start - 2].map((index) => tokens[index]?.key ?? ''),
    after: [end, end + 1].map((index) => tokens[index]?.key ?? ''),
    probabilities: mapLabels((label) => computeMean(probabilities[label].slice(start, end))),
    margins: mapLabels((label) => computeMargin(probabilities[label], start, end)),
  });
  const phrases = new Map<number, Phrase>();
  const addPhrase = (span: Span, extent: Phrase['extent']): void => {
    const key = span[0] * tokens.length + span[1];
    if (span[1] - span[0] <= MAX_PHRASE_TOKEN_COUNT && !phrases.has(key))
      phrases.set(key, createPhrase(span, extent));
  };
  if (tokens.length > 0) addPhrase([0, tokens.length], 'line');
  for (const span of findSegments(tokens)) addPhrase(span, 'segment');
  for (const values of Object.values(probabilities))
    for (const threshold of RUN_THRESHOLDS)
      for (const span of findRuns(values, (value) => value > threshold)) addPhrase(span, 'words');
  const kind = classifyLine(tokens, probabilities);
  return {
    kind,
    opening: kind === 'sentence' ? undefined : joinKeys(tokens, 0, 2),
    label: classifyLineLabel(line),
    phrases: [...phrases.values()],
  };
}

/** An advert is read again after each edit, which changes only one line. */
const getCachedTagger = memoizeByIdentity((model: Model) =>
  memoizeByText((text) => tagText(model, text), CACHE_SIZE),
);

export function tagLines(model: Model, lines: readonly SourceLine[]): TaggedLine[] {
  const tagLine = getCachedTagger(model);
  return lines.map(({ text, source }) => ({ text, source, ...tagLine(text) }));
}
