import { cvLine, startsWithBullet, type CvLine } from './cvLine';
import { isPageNumber } from './pageFurniture';
import { endsSentence, isContinuation, joinWrapped } from './wrapping';

const MARKDOWN_HEADING = /^#{1,6}(?=\s)/;
const MARKDOWN_LINK = /\[([^[\]]{1,200})\]\(([^()\s]{1,500})\)/g;
const MARKDOWN_EMPHASIS = /\*\*|(^|\s)[*_]([^\s*_][^*_]{0,200})[*_](?=[\s,.]|$)/g;
const SHORTEST_FULL_LINE = 55;

function indentOf(line: string): number {
  return line.length - line.trimStart().length;
}

/** Text copied from a PDF or an e-mail keeps the line breaks of its page. */
function unwrap(lines: readonly string[]): string[] {
  const paragraphs: string[] = [];
  let opening = '';
  lines.forEach((line, index) => {
    const above = lines[index - 1]?.trim() ?? '';
    const text = line.trim();
    const isOpenBullet = startsWithBullet(opening.trim()) && above.length >= SHORTEST_FULL_LINE;
    const hangs = indentOf(line) > indentOf(opening);
    const finishes = !endsSentence(above) && /(?:\b\p{Ll}+|[\d%)])\.$/u.test(text.slice(-30));
    const goesOn = isContinuation(above, text) || (isOpenBullet && (hangs || finishes));
    if (text && goesOn && !startsWithBullet(text))
      paragraphs.push(joinWrapped(paragraphs.pop() ?? '', text));
    else {
      paragraphs.push(text);
      opening = line;
    }
  });
  return paragraphs;
}

/** Pasted or saved text, plain or in Markdown. */
export function textLines(text: string): CvLine[] {
  const lines = text
    .split(/\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/)
    .filter((line) => !isPageNumber(line));
  return unwrap(lines).flatMap((paragraph) =>
    cvLine(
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
}
