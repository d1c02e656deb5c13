import { findStyle } from '@/domain/importing/career/lines/cvLine';
import type { LabelledCv, LabelledEntry, TextRange } from './corpus';

// Each function changes the text of a CV, and keeps its labels true.

export function listRanges({ fields }: LabelledEntry): TextRange[] {
  return Object.values(fields).flat(2);
}

/** A field is removed if `mapRange` leaves nothing of one of its values. */
function mapRanges(
  entry: LabelledEntry,
  mapRange: (range: TextRange) => TextRange | TextRange[],
): LabelledEntry {
  const fields = Object.entries(entry.fields)
    .map(([field, values]) => [field, values.map((value) => value.flatMap(mapRange))] as const)
    .filter(([, values]) => values.every(({ length }) => length > 0));
  return { ...entry, fields: Object.fromEntries(fields) };
}

function renumberLines(cv: LabelledCv, getIndex: (lineIndex: number) => number): LabelledCv {
  const renumberItem = <Item extends { lineIndex: number }>(item: Item): Item => ({
    ...item,
    lineIndex: getIndex(item.lineIndex),
  });
  return {
    ...cv,
    sections: cv.sections.map(renumberItem),
    entries: cv.entries.map((entry) => ({
      ...renumberItem(mapRanges(entry, renumberItem)),
      dateLineIndex: entry.dateLineIndex === undefined ? undefined : getIndex(entry.dateLineIndex),
    })),
  };
}

/** Removes the lines that are not kept, and the entries that start on them. */
export function filterLines(cv: LabelledCv, isKept: readonly boolean[]): LabelledCv {
  const keptCounts = [0];
  for (const kept of isKept) keptCounts.push((keptCounts.at(-1) ?? 0) + Number(kept));
  const filtered = {
    ...cv,
    lines: cv.lines.filter((_line, index) => isKept[index]),
    sections: cv.sections.map((section) =>
      isKept[section.lineIndex] ? section : { ...section, isHeading: false },
    ),
    entries: cv.entries
      .filter(({ kind, lineIndex }) => kind === 'person' || isKept[lineIndex])
      .map((entry) => ({
        ...mapRanges(entry, (range) => (isKept[range.lineIndex] ? range : [])),
        dateLineIndex: isKept[entry.dateLineIndex ?? -1] ? entry.dateLineIndex : undefined,
      })),
  };
  return renumberLines(filtered, (lineIndex) => keptCounts[lineIndex] ?? 0);
}

/** Does nothing if the text of the range has several styles. */
export function replaceText(
  cv: LabelledCv,
  { lineIndex, start, end }: TextRange,
  replacement: string,
): LabelledCv {
  const line = cv.lines[lineIndex];
  const text = line?.text.slice(start, end) ?? '';
  const styledSpan = line?.spans?.find((span) => span.text.includes(text));
  if (!line || (line.spans && !styledSpan)) return cv;
  const newLine = {
    ...line,
    text: line.text.slice(0, start) + replacement + line.text.slice(end),
    spans: line.spans?.map((span) =>
      span === styledSpan ? { ...span, text: span.text.replace(text, () => replacement) } : span,
    ),
  };
  const shiftOffset = (offset: number): number =>
    offset < end ? offset : offset + replacement.length - text.length;
  const shiftRange = (range: TextRange): TextRange =>
    range.lineIndex === lineIndex
      ? { lineIndex, start: shiftOffset(range.start), end: shiftOffset(range.end) }
      : range;
  const owner = cv.entries.findLast(
    (entry) =>
      entry.lineIndex <= lineIndex &&
      listRanges(entry).some((range) => range.lineIndex === lineIndex),
  );
  return {
    ...cv,
    lines: cv.lines.with(lineIndex, newLine),
    entries: cv.entries.map((entry) => (entry === owner ? mapRanges(entry, shiftRange) : entry)),
  };
}

/** Wraps a line at the space at `offset`. */
export function wrapLine(cv: LabelledCv, lineIndex: number, offset: number): LabelledCv {
  const line = cv.lines[lineIndex];
  if (!line) return cv;
  const [head, tail] = [line.text.slice(0, offset), line.text.slice(offset + 1)];
  const tailLine = {
    ...line,
    ...findStyle(line, tail),
    text: tail,
    bullet: false,
    spaceAbove: 0,
    mayBeWrapped: line.look !== undefined,
  };
  const splitRange = (range: TextRange): TextRange[] =>
    range.lineIndex === lineIndex
      ? [
          { ...range, end: Math.min(range.end, offset) },
          {
            lineIndex: lineIndex + 1,
            start: Math.max(range.start - offset - 1, 0),
            end: range.end - offset - 1,
          },
        ].filter(({ start, end }) => start < end)
      : [range];
  const { sections, entries } = renumberLines(cv, (index) =>
    index > lineIndex ? index + 1 : index,
  );
  return {
    ...cv,
    sections,
    lines: cv.lines.toSpliced(lineIndex, 1, { ...line, text: head }, tailLine),
    entries: entries.map((entry) => ({
      ...mapRanges(entry, splitRange),
      dateLineIndex:
        entry.dateLineIndex === lineIndex && /\d\d/.test(tail)
          ? lineIndex + 1
          : entry.dateLineIndex,
    })),
  };
}
