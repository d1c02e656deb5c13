// Carries a correction into a line that the user reworded. Every rule here prefers no proposal to
// one that could be false.
import { splitSentences } from '../../utils/sentences';
import { findPhrase } from '../cv/phrases';
import { findFigures, isSameFigure } from '../figures/findFigures';
import { findFigureEdit } from './figureEdits';
import {
  findSubstitutions,
  tokenizeText,
  type Substitution,
  type TextEdit,
  type Token,
} from './tokens';

interface Rewording {
  /** The evidence before and after the correction. */
  before: string;
  after: string;
  /** What the document says. */
  line: string;
  /** The other evidence that the line rests on. */
  otherSources?: readonly string[];
}

const CLAUSE_BOUNDARY = /[,;:.] |[()–—]| - /;

/** Words that restate or judge an amount, and so may stop being true when it changes. */
const AMOUNT_WORD =
  /^(?:thirds?|quarters?|fifths?|tenths?|double|triple|quadrupl\w+|figures?|digits?|majority|most|all|each|every|full|top|entire|whole|both|single|sole|one|only|record|\w*(?:larg|bigg|high|low|fast|b)est|exceed\w*|beat\w*|ahead|above|below|over|under|nearly|almost|than|multi\w*)$/;

/** Drops the leading and trailing sentences that the correction left as they were. */
function isolateChangedSentences(before: string, after: string): [string, string] {
  const oldSentences = splitSentences(before);
  const newSentences = splitSentences(after);
  const canDrop = (index: number): boolean =>
    Math.min(oldSentences.length, newSentences.length) > 1 &&
    oldSentences.at(index) === newSentences.at(index);
  while (canDrop(0)) [oldSentences, newSentences].forEach((sentences) => sentences.shift());
  while (canDrop(-1)) [oldSentences, newSentences].forEach((sentences) => sentences.pop());
  return [oldSentences.join(' '), newSentences.join(' ')];
}

function collectTokenKeys(...texts: string[]): Set<string> {
  return new Set(texts.flatMap(tokenizeText).map(({ key }) => key));
}

function collectEvidenceKeys({ before, otherSources = [] }: Rewording): Set<string> {
  return collectTokenKeys(before, ...otherSources);
}

/** Whether the line states an amount of its own, which may be derived from the corrected one. */
function hasOwnAmounts(rewording: Rewording): boolean {
  const evidenceKeys = collectEvidenceKeys(rewording);
  return tokenizeText(rewording.line).some(
    ({ key, figure }) => !evidenceKeys.has(key) && (figure !== undefined || AMOUNT_WORD.test(key)),
  );
}

/** Whether a clause shares nothing with the evidence. It may be a comment on the corrected fact. */
function hasOwnClause(rewording: Rewording): boolean {
  const evidenceKeys = collectEvidenceKeys(rewording);
  const isContent = ({ figure, text }: Token): boolean => figure !== undefined || text.length > 3;
  return rewording.line
    .split(CLAUSE_BOUNDARY)
    .map((clause) => tokenizeText(clause).filter(isContent))
    .some((tokens) => tokens.length > 0 && tokens.every(({ key }) => !evidenceKeys.has(key)));
}

/** Replaces the corrected sentences where the line has them word for word, as whole sentences. */
function replaceSentences({ before, after, line }: Rewording): string | undefined {
  const [oldText = '', newText = ''] = isolateChangedSentences(before, after).map((text) =>
    text.replace(/\.$/, ''),
  );
  const start = findPhrase(line, oldText);
  if (start < 0) return undefined;
  const [prefix, suffix] = [line.slice(0, start), line.slice(start + oldText.length)];
  if (!/(?:^|[.!?])\s*$/.test(prefix) || !/^(?:\.?\s*$|\.\s)/.test(suffix)) return undefined;

  const newKeys = collectTokenKeys(after);
  const removedKeys = tokenizeText(oldText)
    .map(({ key }) => key)
    .filter((key) => !newKeys.has(key));
  const repeatsOldFact = tokenizeText(`${prefix} ${suffix}`).some(({ key }) =>
    removedKeys.includes(key),
  );
  return repeatsOldFact ? undefined : prefix + newText + suffix;
}

function isName({ text, figure }: Token): boolean {
  return !figure && /\p{Lu}/u.test(text);
}

/** Replaces a name, such as a tool or a place, that both the evidence and the line have once. */
function findNameEdit(
  { removed, added }: Substitution,
  rewording: Rewording,
): TextEdit | undefined {
  const { before, after, line, otherSources = [] } = rewording;
  const startsSentence = removed[0]?.start === 0;
  if (startsSentence || ![...removed, ...added].every(isName)) return undefined;

  const oldName = before.slice(removed[0]?.start, removed.at(-1)?.end);
  const countUses = (text: string): number =>
    text.toLowerCase().split(oldName.toLowerCase()).length - 1;
  const start = findPhrase(line, oldName);
  if (start < 0 || countUses([before, line, ...otherSources].join('\n')) !== 2) return undefined;

  // Any word that the user added may describe the old name, as in "Google's cloud, BigQuery".
  const evidenceKeys = collectTokenKeys(before);
  const hasOwnWords = tokenizeText(line)
    .slice(1)
    .some((token) => !evidenceKeys.has(token.key) && (isName(token) || token.text.length > 4));
  if (hasOwnWords) return undefined;
  return {
    start,
    end: start + oldName.length,
    text: after.slice(added[0]?.start, added.at(-1)?.end),
  };
}

function findEdit(substitution: Substitution, rewording: Rewording): TextEdit | undefined {
  const { before, line, otherSources = [] } = rewording;
  const { removed, added } = substitution;
  const [oldFigure, newFigure] = [removed[0]?.figure, added[0]?.figure];
  if (!oldFigure || !newFigure || removed.length > 1 || added.length > 1) {
    return findNameEdit(substitution, rewording);
  }
  const isShared = otherSources
    .flatMap(findFigures)
    .some((other) => isSameFigure(other, oldFigure));
  return isShared ? undefined : findFigureEdit({ before, line, oldFigure, newFigure });
}

/** Applies a correction that only replaces figures and names, if the line has each of them. */
function applySubstitutions(rewording: Rewording): string | undefined {
  if (hasOwnClause(rewording)) return undefined;
  const substitutions = findSubstitutions(rewording.before, rewording.after);
  const edits = substitutions.flatMap((substitution) => findEdit(substitution, rewording) ?? []);
  const editedRangeCount = new Set(edits.map(({ start }) => start)).size;
  if (edits.length === 0 || editedRangeCount < substitutions.length) return undefined;
  return edits
    .sort((first, second) => second.start - first.start)
    .reduce(
      (line, { start, end, text }) => line.slice(0, start) + text + line.slice(end),
      rewording.line,
    );
}

/** Returns the corrected line, in the user's own words, or `undefined` if it is not certain. */
export function proposeWording(rewording: Rewording): string | undefined {
  if (hasOwnAmounts(rewording)) return undefined;
  return replaceSentences(rewording) ?? applySubstitutions(rewording);
}
