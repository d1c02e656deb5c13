import { truncateText } from '@/utils/text';
import type { DateOrder } from '../cv/numericDates';

/** One paragraph of a CV, whatever its format. What stands side by side is parted by tabs. */
export interface CvLine {
  text: string;
  bullet: boolean;
  /** Lines that are set alike have the same look. Plain text has none. */
  look?: string;
  /** In points. */
  size?: number;
  isBold?: boolean;
  /** For each change of font, the text before it. */
  leads?: string[];
  /** Where its hyperlinks go. */
  links?: string[];
  /** The order of day and month in the document's numeric dates, if any of them proves it. */
  dateOrder?: DateOrder;
}

export const MAX_LEAD_COUNT = 5;
const MAX_QUOTED_LENGTH = 520;

const LIGATURES = /[\uFB00-\uFB06]/g;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]|\uFE0F/g;
/** Controls, and the private characters in which symbol fonts keep their icons. */
const ICONS = /[^\P{Cc}\t]|\p{Co}|\p{Cs}/gu;
const LEADERS = /_{3,}|\.{5,}|…{2,}/g;
// The ranges are geometric shapes, miscellaneous symbols and dingbats.
const BULLET =
  /^(?:[•‣⁃∙·⋅»›∗→⇒\u25A0-\u2606\u2660-\u2667⚫⚬\u2713-\u27BF\u2B1B-\u2B2F\uF06C-\uF076\uF0A7\uF0A8\uF0B7\uF0D8\uF0FC]|(?:[-–—−*>§oØü]|\+(?! \d\d)|\d\d?[.)](?! (?:\d\d?\. |\p{L}{3,9}\.? )?\d{4}))(?=\s|$)|[-*](?=\p{Lu}\p{Ll}))/u;

export function startsWithBullet(text: string): boolean {
  return BULLET.test(text);
}

/** One space between words, and one tab for any wider gap. */
export function cleanText(text: string): string {
  return text
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(ICONS, ' ')
    .replace(LEADERS, '\t')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/\s+/g, (gap) => (gap.length > 2 || gap.includes('\t') ? '\t' : ' '))
    .trim()
    .normalize('NFC');
}

/** No line for text that holds nothing to read, such as a rule of dashes. */
export function parseCvLine(written: string, style: Partial<Omit<CvLine, 'text'>> = {}): CvLine[] {
  const marked = written.replace(INVISIBLE, '').trim();
  const text = cleanText(marked.replace(BULLET, ''));
  if (!/[\p{L}\p{N}]/u.test(text)) return [];
  return [{ ...style, text, bullet: style.bullet === true || startsWithBullet(marked) }];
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
