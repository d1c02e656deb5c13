import { truncateText } from '@/utils/text';
import type { DateOrder } from '../cv/numericDates';

/** Text in one style. */
export interface Span {
  text: string;
  /** Equal for text in the same font, size and colour. Plain text has none. */
  look?: string;
  /** In points. */
  size?: number;
  isBold?: boolean;
  /** In a PDF, the distance of its table cell or column from the page's left edge, in points. */
  left?: number;
}

/** One paragraph of a CV, in the style of its first words. Tabs separate what stands side by side. */
export interface CvLine extends Span {
  bullet: boolean;
  spans?: Span[];
  /** True if the previous line ends in this style, and had no room for this line's first word. */
  mayBeWrapped?: boolean;
  /** The lines of the page, after the first, that were joined to form it. */
  joinedLines?: string[];
  /** The space above it, as a multiple of its type size. An empty paragraph counts as 1. */
  spaceAbove?: number;
  /** Where its hyperlinks go. */
  links?: string[];
  /** The order of day and month in the document's numeric dates, if any of them proves it. */
  dateOrder?: DateOrder;
}

const DEFAULT_SIZE = 11;
const MAX_SPAN_COUNT = 12;
const MAX_QUOTED_LENGTH = 520;

const LIGATURES = /[\uFB00-\uFB06]/g;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]|\uFE0F/g;
/** Controls, and the private characters in which symbol fonts keep their icons. */
const ICONS = /[^\P{Cc}\t]|\p{Co}|\p{Cs}/gu;
/** Dot leaders, and emoji, which stand in for labels. */
const LEADERS = /_{3,}|\.{5,}|…{2,}|[\uD83C-\uD83E][\uDC00-\uDFFF]\u200D?/g;
// The ranges are geometric shapes, miscellaneous symbols and dingbats.
const BULLET =
  /^(?:[•‣⁃∙·⋅»›∗→⇒\u25A0-\u2606\u2660-\u2667⚫⚬\u2713-\u27BF\u2B1B-\u2B2F\uF06C-\uF076\uF0A7\uF0A8\uF0B7\uF0D8\uF0FC]|(?:[-–—−*>§oØü]|\+(?! \d\d)|\d\d?[.)](?! (?:\d\d?\. |\p{L}{3,9}\.? )?\d{4}))(?=\s|$)|[-*](?=\p{Lu}\p{Ll}))/u;

/** True if `text` has a letter or a digit. */
export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function startsWithBullet(text: string): boolean {
  return BULLET.test(text);
}

export function expandLigatures(text: string): string {
  return text.replace(LIGATURES, (ligature) => ligature.normalize('NFKC'));
}

/** One space between words, and one tab for any wider gap. */
export function cleanText(text: string): string {
  return expandLigatures(text)
    .replace(INVISIBLE, '')
    .replace(ICONS, ' ')
    .replace(LEADERS, '\t')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[‒―−]/g, '–')
    .replace(/\s{2,}|[^\S ]/g, (gap) => (gap.length > 2 || gap.includes('\t') ? '\t' : ' '))
    .trim()
    .normalize('NFC');
}

/** No line for text that holds nothing to read, such as a rule of dashes. */
export function parseCvLine(written: string, style: Partial<Omit<CvLine, 'text'>> = {}): CvLine[] {
  const marked = written.replace(INVISIBLE, '').trim();
  const text = cleanText(marked.replace(BULLET, ''));
  if (!hasContent(text)) return [];
  const spans = style.spans
    ?.slice(0, MAX_SPAN_COUNT)
    .map((span) => ({ ...span, text: cleanText(span.text.trim().replace(BULLET, '')) }))
    .filter((span) => hasContent(span.text));
  return [{ ...style, text, spans, bullet: style.bullet === true || startsWithBullet(marked) }];
}

/** Concatenates the lines of `paragraphs`, and records which of them follow an empty one. */
export function joinParagraphs(paragraphs: readonly CvLine[][]): CvLine[] {
  return paragraphs.flatMap(([first, ...rest], index) => {
    const spaceAbove = Number(paragraphs[index - 1]?.length === 0);
    return first ? [{ ...first, spaceAbove }, ...rest] : [];
  });
}

/** Punctuation, and the rest of a word, extend the span before them whatever their style. */
export function appendSpan(spans: readonly Span[], span: Span, space = ' '): Span[] {
  const last = spans.at(-1);
  if (!last) return [span];
  const isWithinWord = [(last.text + space).slice(-1), span.text.charAt(0)].every(hasContent);
  if (last.look !== span.look && hasContent(span.text) && !isWithinWord) return [...spans, span];
  return [...spans.slice(0, -1), { ...last, text: last.text + space + span.text }];
}

/** Returns, for each change of style within a tab-separated cell of `line`, the cell's text before it. */
export function findLeads({ text, spans = [] }: CvLine): string[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const start = text.indexOf(span.text, offset);
    if (start < 0) return [];
    offset = start + span.text.length;
    const lead = text.slice(text.lastIndexOf('\t', start) + 1, start);
    return hasContent(lead) ? lead.trim() : [];
  });
}

/** Returns the style in which `text`, a part of `line`, starts. */
export function findStyle(line: CvLine, text: string): Omit<Span, 'text'> {
  const findSpan = (part: string): Span | undefined =>
    line.spans?.find((span) => span.text.includes(part));
  const { look, size, isBold } = findSpan(text) ?? findSpan(text.split(/\s/, 1).join()) ?? line;
  return { look, size, isBold };
}

/** Returns the median type size of `lines`. Word states no size for text in its default style. */
export function findBodySize(lines: readonly CvLine[]): number {
  const sizes = lines.map(({ size = DEFAULT_SIZE }) => size).sort((a, b) => a - b);
  return sizes[Math.floor(sizes.length / 2)] ?? DEFAULT_SIZE;
}

export function getLineText(line: Pick<CvLine, 'text'>): string {
  return line.text.replaceAll('\t', ' ');
}

/** Formats `lines` as the preview quotes them. */
export function formatSourceLines(lines: readonly CvLine[]): string[] {
  return lines.map(({ text, bullet }) =>
    truncateText(`${bullet ? '• ' : ''}${text.replaceAll('\t', '   ')}`, MAX_QUOTED_LENGTH),
  );
}
