import { memoizeByIdentity } from '@/utils/memoize';
import type { Sentence, Token } from './tokens';

/** One occurrence of a possible title or name, with the folded words around it in its sentence. */
export interface Mention {
  text: string;
  tokens: Token[];
  before: string;
  after: string;
  sentence: Sentence;
  /** It stands between commas or conjunctions. */
  isListItem: boolean;
  isBracketed: boolean;
}

/** A context that speaks for or against a mention. Both patterns must match where both are given. */
export interface Cue {
  before?: RegExp;
  after?: RegExp;
}

const CONTEXT_TOKEN_COUNT = 14;
const LIST_SEPARATOR = /^(?:[,/&]|and|or|und|oder|et|ou|y|o)$/;

/** Leaves out commas, quotation marks and remarks in brackets. Other punctuation becomes a colon. */
function formatContext(tokens: readonly Token[]): string {
  return tokens
    .filter(({ text, isWord }) => isWord || !/^[,.!?¿¡"“”«»]$/.test(text))
    .map(({ folded, isWord }) => (isWord || /^[()]|^'s/.test(folded) ? folded : ':'))
    .join(' ')
    .replace(/ ?\([^()]*\)/g, '')
    .trim();
}

/** Creates the mention that consists of the tokens from index `start` up to `end`, exclusive. */
export function createMention(sentence: Sentence, start: number, end: number): Mention {
  const { text, tokens } = sentence;
  const next = tokens[end];
  const [first, last] = [tokens[start], tokens[end - 1]];
  return {
    text: first && last ? text.slice(first.start, last.start + last.text.length) : '',
    tokens: tokens.slice(start, end),
    before: formatContext(tokens.slice(Math.max(start - CONTEXT_TOKEN_COUNT, 0), start)),
    after: formatContext(tokens.slice(end, end + CONTEXT_TOKEN_COUNT)),
    sentence,
    isBracketed: tokens[start - 1]?.text === '(' || next?.text === ')',
    isListItem:
      LIST_SEPARATOR.test(tokens[start - 1]?.folded ?? '') &&
      (!next?.isWord || LIST_SEPARATOR.test(next.folded)),
  };
}

/** Creates a function that returns the name of each cue that at least one of its mentions has. */
export function createCueFinder<Name extends string>(
  cues: Record<Name, Cue>,
): (mentions: readonly Mention[]) => Name[] {
  const names = Object.keys(cues) as Name[];
  const findMentionCues = memoizeByIdentity((mention: Mention) =>
    names.filter((name) => {
      const { before, after } = cues[name];
      return (after?.test(mention.after) ?? true) && (before?.test(mention.before) ?? true);
    }),
  );
  return (mentions) => [...new Set(mentions.flatMap(findMentionCues))];
}

export function listTrueKeys<Name extends string>(flags: Record<Name, boolean>): Name[] {
  return (Object.keys(flags) as Name[]).filter((name) => flags[name]);
}

export function sumWeights<Name extends string>(
  signals: readonly Name[],
  weights: Record<Name, number>,
): number {
  return signals.reduce((sum, signal) => sum + weights[signal], 0);
}
