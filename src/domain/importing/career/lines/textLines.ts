import { isOnlyPeriod } from '../cv/periods';
import { joinParagraphs, parseCvLine, startsWithBullet, type CvLine } from './cvLine';
import { isPageNumber } from './headersAndFooters';
import { endsSentence, hasOpenEnding, isContinuation, joinWrapped } from './wrapping';

const MARKDOWN_HEADING = /^#{1,6}(?=\s)/;
const MARKDOWN_LINK = /\[([^[\]]{1,200})\]\(([^()\s]{1,500})\)/g;
const MARKDOWN_EMPHASIS = /\*\*|(^|\s)[*_]([^\s*_][^*_]{0,200})[*_](?=[\s,.]|$)/g;
const MAX_FIELD_COUNT = 10;
const SHORTEST_FULL_LINE = 55;

function indentOf(line: string): number {
  return line.length - line.trimStart().length;
}

/** True if a tab or a bar separates a date from other text, as in an entry's header. */
function hasDateField(text: string): boolean {
  return text
    .split(/[\t|]/, MAX_FIELD_COUNT)
    .slice(1)
    .some((field) => isOnlyPeriod(field.trim()));
}

/** Joins wrapped lines: text copied from a PDF or an email keeps the line breaks of its page. */
function joinWrappedLines(lines: readonly string[]): string[] {
  const paragraphs: string[] = [];
  let firstLine = '';
  lines.forEach((line, index) => {
    const above = lines[index - 1]?.trim() ?? '';
    const text = line.trim();
    const isOpenBullet = startsWithBullet(firstLine.trim()) && above.length >= SHORTEST_FULL_LINE;
    const isIndented = indentOf(line) > indentOf(firstLine);
    const completesSentence =
      !endsSentence(above) && /(?:\b\p{Ll}+|[\d%)])\.$/u.test(text.slice(-30));
    const isWrapped =
      isContinuation(above, text) || (isOpenBullet && (isIndented || completesSentence));
    if (
      text &&
      isWrapped &&
      !startsWithBullet(text) &&
      (hasOpenEnding(above) || !hasDateField(text))
    )
      paragraphs.push(joinWrapped(paragraphs.pop() ?? '', text));
    else {
      paragraphs.push(text);
      firstLine = line;
    }
  });
  return paragraphs;
}

/** Pasted or saved text, plain or in Markdown. */
export function textLines(text: string): CvLine[] {
  const lines = text
    .split(/\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/)
    .filter((line) => !isPageNumber(line));
  const paragraphs = joinWrappedLines(lines).map((paragraph) =>
    parseCvLine(
      paragraph
        .replace(MARKDOWN_HEADING, '')
        .replace(MARKDOWN_LINK, '$1')
        .replace(MARKDOWN_EMPHASIS, '$1$2'),
      {
        look: MARKDOWN_HEADING.exec(paragraph)?.[0],
        links: [...paragraph.matchAll(MARKDOWN_LINK)].flatMap((link) => link[2] ?? []),
      },
    ),
  );
  return joinParagraphs(paragraphs);
}
