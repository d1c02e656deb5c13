// Tagging is the slowest step of reading an advert, and many sentences cannot change its result.
import { readWording } from '../../postings/wording';
import type { SourceLine } from './role.types';
import { isText, TOP_LINE_COUNT } from './sourceLines';
import type { Token } from './tokens';

type LineFilter = (line: SourceLine, index: number, tokens: readonly Token[]) => boolean;

const MIN_SENTENCE_TOKEN_COUNT = 6;
/** The choosers' features do not tell greater counts of mentions apart. */
const SUFFICIENT_MENTION_COUNT = 5;
const MIN_LIST_ITEM_PROBABILITY = 0.9;
const ROLE_TOKEN_TYPE = /job|legal|marker/;

function isRoleToken({ type }: Token): boolean {
  return ROLE_TOKEN_TYPE.test(type);
}

function mayBeInName(token: Token): boolean {
  return token.hasCapital ? !token.type.endsWith('function') : isRoleToken(token);
}

function isDutyOrRequirement(text: string): boolean {
  const { headingProbability, otherProbability } = readWording(text);
  return 1 - headingProbability - otherProbability > MIN_LIST_ITEM_PROBABILITY;
}

/** Returns a test of whether a line is worth tagging. Call it for each line of one advert, in order. */
export function createLineFilter(): LineFilter {
  const mentionCounts = new Map<string, number>();
  const countMentions = ({ key }: Token): number => mentionCounts.get(key) ?? 0;
  return (line, index, tokens) => {
    if (!isText(line)) return true;
    const names = tokens.filter(mayBeInName);
    if (index >= TOP_LINE_COUNT && tokens.length >= MIN_SENTENCE_TOKEN_COUNT) {
      if (names.every((token) => countMentions(token) >= SUFFICIENT_MENTION_COUNT)) return false;
      if (!names.some(isRoleToken) && isDutyOrRequirement(line.text)) return false;
    }
    for (const token of names) mentionCounts.set(token.key, countMentions(token) + 1);
    return true;
  };
}
