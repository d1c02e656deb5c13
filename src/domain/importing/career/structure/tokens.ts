import type { FoundPeriod } from '../cv/periods';
import type { CvLine, Span } from '../lines/cvLine';
import type { Token } from './types';
import { describeWord, findPlaceClass } from './wordClasses';

/** Fields stand at the start of a long paragraph, so its end is not read. */
const MAX_TOKENIZED_LENGTH = 260;
const MAX_PLACE_WORD_COUNT = 3;
/** "B.Sc" and "R&D" are one word each, and the French "l'hôtel" is two. */
const WORD =
  /(?:[Pp]art|[Ff]ull)[- ][Tt]ime|\b(?:[dl]|qu)(?=['’]\p{L})|[\p{L}\p{N}\uFFFD]+(?:(?:['’&@]|\.(?![A-Z][a-z]{4}))[\p{L}\p{N}]+)*[+#]*/gu;
/** Marks that join two words of one clause. */
const JOINING_MARK = /^(?:[-'’/]| ?& ?|\. )$/;

function listWordTokens(text: string, start: number, end: number): Token[] {
  const part = text.slice(start, Math.min(end, MAX_TOKENIZED_LENGTH));
  let offset = start;
  return (part.match(WORD) ?? []).map((spelling) => {
    const { word, key, shape, classes } = describeWord(spelling);
    offset = text.indexOf(spelling, offset) + spelling.length;
    return {
      kind: 'word',
      word,
      key,
      shape,
      classes,
      start: offset - spelling.length,
      end: offset,
      clause: 0,
    };
  });
}

function createToken(kind: 'mark' | 'date', word: string, start: number, end: number): Token {
  return { kind, word, key: word, shape: word, classes: [], start, end, clause: 0 };
}

function normalizeMark(text: string): string {
  if (text.includes('\t')) return text.includes(':') ? ': ' : '\t';
  return text
    .slice(0, 4)
    .replace(/ ?[–—] ?|- | -/g, ' - ')
    .replace(/ ?[|│¦•·●▪■◆♦⋄∙→›] ?/g, ' | ')
    .replace(/[“”„«»]/g, '"')
    .replace(/ +/g, ' ');
}

function insertMarks(text: string, tokens: readonly Token[]): Token[] {
  const isCut = text.length > MAX_TOKENIZED_LENGTH;
  return [...tokens, undefined].flatMap((token, index) => {
    const start = tokens[index - 1]?.end ?? 0;
    const end = token?.start ?? (isCut ? start : text.length);
    const gap = text.slice(start, end);
    const mark =
      gap === '' || gap === ' ' ? [] : [createToken('mark', normalizeMark(gap), start, end)];
    return token ? [...mark, token] : mark;
  });
}

function markPlaces(words: readonly Token[]): void {
  for (let index = 0; index < words.length; index += 1) {
    if (words[index]?.shape === 'lower') continue;
    for (let count = MAX_PLACE_WORD_COUNT; count > 0; count -= 1) {
      const run = words.slice(index, index + count);
      const [first, last] = [run[0], run[count - 1]];
      if (first?.clause !== last?.clause || last?.shape === 'lower') continue;
      const placeClass = findPlaceClass(run.map(({ word }) => word));
      if (!placeClass) continue;
      for (const token of run)
        token.classes = [
          ...token.classes,
          count > 1 && placeClass === 'town' ? 'townPart' : placeClass,
        ];
      if (placeClass !== 'town') {
        index += count - 1;
        break;
      }
    }
  }
}

function applyStyles(line: CvLine, tokens: readonly Token[]): void {
  let offset = 0;
  const starts = (line.spans ?? []).flatMap((span): [number, Span][] => {
    const start = line.text.indexOf(span.text.slice(0, 20), offset);
    if (start < 0) return [];
    offset = start + span.text.length - 2;
    return [[start, span]];
  });
  const breaks = (line.joinedLines ?? [])
    .slice(0, 4)
    .map((text) => line.text.indexOf(text.trim().slice(0, 20), 1));
  for (const token of tokens) {
    const { look, isBold, size, left } =
      starts.findLast(([start]) => start <= token.start)?.[1] ?? line;
    token.look = look;
    token.isBold = isBold;
    token.size = size;
    token.left = left;
    token.followsBreak = breaks.includes(token.start);
  }
}

/** Splits `line` into words, the marks between them, and one token for its `period`. */
export function tokenizeLine(line: CvLine, period: FoundPeriod | undefined): Token[] {
  const { text } = line;
  const dateStart = period?.before.length ?? text.length;
  const dateEnd = text.length - (period?.after.length ?? 0);
  const tokens = insertMarks(text, [
    ...listWordTokens(text, 0, dateStart),
    ...(period ? [createToken('date', period.isRange ? 'range' : 'date', dateStart, dateEnd)] : []),
    ...listWordTokens(text, dateEnd, text.length),
  ]);
  applyStyles(line, tokens);
  let clause = -1;
  let previousWord: Token | undefined;
  for (const token of tokens) {
    if (token.kind === 'word') {
      if (!previousWord || previousWord.look !== token.look) clause += 1;
      previousWord = token;
    } else if (!JOINING_MARK.test(token.word)) previousWord = undefined;
    token.clause = previousWord ? clause : -1;
  }
  markPlaces(tokens.filter(isWord));
  return tokens;
}

export function isWord({ kind }: Token): boolean {
  return kind === 'word';
}

export function hasClass(token: Token | undefined, ...names: string[]): boolean {
  return token?.classes.some((name) => names.includes(name)) ?? false;
}
