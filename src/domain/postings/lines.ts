import { memoizeByText } from '../../utils/memoize';
import { hasFusedLines, restoreBreaks } from './lostBreaks';
import { CACHE_SIZE } from './plainWords';

export interface Line {
  text: string;
  isBullet: boolean;
  /** A blank line precedes it. */
  followsGap: boolean;
}

const MARKUP = /\*\*|__|^&nbsp;|^#{1,6} |[\u00ad\u200b\ufeff]|(?!\s|\u0085)\p{Cc}/gmu;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BULLET = /^(?:[^\p{L}\p{N}\p{Sc}("“'‘¿¡.#]{1,8}|o (?=\p{Lu})|Ø |\(?(?:\d{1,2}|[a-z])[.)] )/u;
/** Words that no sentence or list item ends on. German's separable prefixes are absent. */
const CONNECTIVES = [
  'and|or|of|the|a|an|to|with|for|in|including|such|as|&',
  'und|oder|der|die|im|von|sowie|bzw\\.',
  'et|ou|de|du|des|la|le|les|à|avec|en',
  'y|o|del|con|para|el',
].join('|');
const ENDS_OPEN = new RegExp(String.raw`(?<![,;]) (?:${CONNECTIVES})$|\([^)]{0,80}$`);
const ENDS_CLOSED = /[.:;!?]$/;
const STARTS_LOWER_CASE = /^\(?\p{Ll}+(?![\p{L}])/u;
/** The line lengths at which e-mail programs and PDF files wrap text. */
const WRAP_WIDTHS = { min: 55, max: 130 };
const MIN_WRAPPED_LINE_COUNT = 3;

/** Returns the greatest line length, if several lines that nearly reach it go on in lower case. */
function findWrapWidth(rawLines: readonly string[]): number | undefined {
  const width = rawLines.reduce(
    (max, line) => (line.includes('://') ? max : Math.max(max, line.length)),
    0,
  );
  const wrapped = rawLines.filter(
    (line, index) => line.length > width * 0.8 && STARTS_LOWER_CASE.test(rawLines[index + 1] ?? ''),
  );
  return width <= WRAP_WIDTHS.max && wrapped.length >= MIN_WRAPPED_LINE_COUNT ? width : undefined;
}

/** `item` is the text joined so far, and `lastLine` its final line. */
function continuesItem(
  item: string,
  lastLine: string,
  line: string,
  wrapWidth = Infinity,
): boolean {
  if (!lastLine || !line || BULLET.test(line)) return false;
  if (!item.replace(BULLET, '')) return item.length === 1;
  // A short line without a bullet may be a heading, such as `What we look for`.
  const mayWrap = lastLine.length >= WRAP_WIDTHS.min || BULLET.test(item);
  if (ENDS_OPEN.test(lastLine.slice(-WRAP_WIDTHS.max)))
    return mayWrap || STARTS_LOWER_CASE.test(line);
  const [firstWord = ''] = line.split(' ', 1);
  if (ENDS_CLOSED.test(lastLine))
    return BULLET.test(item) && lastLine.length + firstWord.length >= wrapWidth;
  if (lastLine.length + firstWord.length >= wrapWidth * 0.95) return true;
  // In a list that is written in lower case, a lower-case start says nothing.
  return mayWrap && STARTS_LOWER_CASE.test(line) && !STARTS_LOWER_CASE.test(item);
}

function isGapInSentence(rawLines: readonly string[], index: number): boolean {
  return (
    rawLines[index] === '' &&
    STARTS_LOWER_CASE.test(rawLines[index + 1] ?? '') &&
    ENDS_OPEN.test(rawLines[index - 1]?.slice(-WRAP_WIDTHS.max) ?? '')
  );
}

/** Blank lines stay, as empty strings. */
function joinWrappedLines(rawLines: readonly string[]): string[] {
  const wrapWidth = findWrapWidth(rawLines);
  const items: string[] = [];
  rawLines.forEach((line, index) => {
    const isContinuation = continuesItem(
      items.at(-1) ?? '',
      rawLines[index - 1] ?? '',
      line,
      wrapWidth,
    );
    items.push(isContinuation ? `${items.pop()} ${line}` : line);
  });
  return items;
}

const collapseSpaces = memoizeByText(
  (text) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim(),
  CACHE_SIZE,
);

function toLine(raw: string, followsGap: boolean): Line {
  const spaced = collapseSpaces(raw);
  const text = spaced.replace(BULLET, '').trim();
  return { text, isBullet: text !== spaced, followsGap };
}

/** A posting's lines as its author saw them, without their bullets or Markdown. */
function parseLines(posting: string): Line[] {
  const plain = posting
    .normalize('NFC')
    .replace(MARKUP, '')
    .replace(/[\u00a0\u202f]/g, ' ');
  const rawLines = plain.split(LINE_BREAK).map((line) => line.trim());
  const lines = joinWrappedLines(rawLines.filter((_, index) => !isGapInSentence(rawLines, index)));
  const isFused = hasFusedLines(lines.filter(Boolean));
  return lines
    .flatMap((line, index) =>
      restoreBreaks(line, isFused).map((part, partIndex) =>
        toLine(part, partIndex === 0 && lines[index - 1] === ''),
      ),
    )
    .filter(({ text }) => /\p{L}/u.test(text));
}

/** Keeps its last result, which the requirement finder and the advert reader both need. */
export const readLines = memoizeByText<readonly Line[]>(parseLines, 1);
