import type { Line, TextFormat } from '../../types/line.types';

export interface TextRange {
  start: number;
  end: number;
}

/** A format at its current offsets in a line's text. */
export type FormatRange = TextRange & Pick<TextFormat, 'kind' | 'url'>;

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Returns the offset of the whole-word occurrence of `format.text` nearest to `format.start`. */
function findMovedOffset(text: string, format: TextFormat): number | undefined {
  const offsets: number[] = [];
  for (
    let offset = text.indexOf(format.text);
    offset >= 0;
    offset = text.indexOf(format.text, offset + 1)
  ) {
    const neighbors = text.charAt(offset - 1) + text.charAt(offset + format.text.length);
    if (!WORD_CHARACTER.test(neighbors)) offsets.push(offset);
  }
  const getDistance = (offset: number): number => Math.abs(offset - format.start);
  return offsets.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/**
 * Locates the formats of `line`. A correction, a suggestion or a merge replaces the text without
 * updating them, so a format follows its words, and is dropped if they are gone.
 */
export function getFormatRanges({
  text,
  formats = [],
}: Pick<Line, 'text' | 'formats'>): FormatRange[] {
  return formats.flatMap((format) => {
    const start = text.startsWith(format.text, format.start)
      ? format.start
      : findMovedOffset(text, format);
    if (start === undefined) return [];
    return { kind: format.kind, url: format.url, start, end: start + format.text.length };
  });
}

/** Stores `ranges` in `line`: clamped to its text, with overlapping ranges of one kind joined. */
export function setFormatRanges(line: Line, ranges: readonly FormatRange[]): Line {
  if (ranges.length === 0 && !line.formats) return line;
  const joinedRanges: FormatRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const overlapping = joinedRanges.find(
      ({ kind, url, end }) => kind === range.kind && url === range.url && end >= range.start,
    );
    if (overlapping) overlapping.end = Math.max(overlapping.end, range.end);
    else
      joinedRanges.push({ ...range, start: Math.max(range.start, 0), end: Math.max(range.end, 0) });
  }
  const formats = joinedRanges
    .map(({ kind, url, start, end }) => ({
      kind,
      start,
      text: line.text.slice(start, end),
      ...(url && { url }),
    }))
    .filter(({ text }) => text.trim() !== '');
  return { ...line, formats: formats.length > 0 ? formats : undefined };
}

export interface FormattedSegment extends TextRange {
  isBold: boolean;
  isItalic: boolean;
  url?: string;
}

/** Splits a text of `length` at every edge of `ranges`. */
export function splitAtFormats(length: number, ranges: readonly FormatRange[]): FormattedSegment[] {
  const offsets = [...new Set([0, ...ranges.flatMap(({ start, end }) => [start, end])])]
    .filter((offset) => offset < length)
    .sort((first, second) => first - second);
  return offsets.map((offset, index) => {
    const coveringRanges = ranges.filter(({ start, end }) => start <= offset && offset < end);
    return {
      start: offset,
      end: offsets[index + 1] ?? length,
      isBold: coveringRanges.some(({ kind }) => kind === 'bold'),
      isItalic: coveringRanges.some(({ kind }) => kind === 'italic'),
      url: coveringRanges.find(({ kind }) => kind === 'link')?.url,
    };
  });
}
