import type { Line, TextFormat } from '../../types/line.types';
import { setLineText } from '../lines/textEdits';
import { getFormatRanges, setFormatRanges, type FormatRange, type TextRange } from './formatRanges';

export type Emphasis = Exclude<TextFormat['kind'], 'link'>;

/** Returns `selection` without surrounding spaces, or the word at it if it is only a caret. */
function getTargetRange(text: string, { start, end }: TextRange): TextRange {
  if (start < end) {
    const selectedText = text.slice(start, end);
    const trimmedStart = end - selectedText.trimStart().length;
    return { start: trimmedStart, end: trimmedStart + selectedText.trim().length };
  }
  for (const { 0: word, index } of text.matchAll(/[^\s("“][^\s]*?(?=[.,;:!?)"”]*(?:\s|$))/g)) {
    if (index <= start && start <= index + word.length)
      return { start: index, end: index + word.length };
  }
  return { start, end };
}

function removeFormat(
  ranges: readonly FormatRange[],
  kind: TextFormat['kind'],
  target: TextRange,
): FormatRange[] {
  return ranges.flatMap((range) =>
    range.kind === kind
      ? [
          { ...range, end: Math.min(range.end, target.start) },
          { ...range, start: Math.max(range.start, target.end) },
        ].filter(({ start, end }) => start < end)
      : range,
  );
}

/** Removes `kind` from `selection` if all of it has that format, and otherwise applies it. */
export function toggleEmphasis(line: Line, kind: Emphasis, selection: TextRange): Line {
  const target = getTargetRange(line.text, selection);
  const ranges = getFormatRanges(line);
  const isApplied = ranges.some(
    (range) => range.kind === kind && range.start <= target.start && target.end <= range.end,
  );
  return setFormatRanges(
    line,
    isApplied ? removeFormat(ranges, kind, target) : [...ranges, { kind, ...target }],
  );
}

/** Returns the link that `selection` touches, or else the range that a new link would take. */
export function findLinkTarget(line: Line, selection: TextRange): FormatRange {
  const link = getFormatRanges(line).find(
    ({ kind, start, end }) => kind === 'link' && start <= selection.end && selection.start <= end,
  );
  return link ?? { kind: 'link', ...getTargetRange(line.text, selection) };
}

/** Replaces the text of `target` with `label`, and links it to `url`. */
export function setLink(line: Line, target: TextRange, label: string, url: string): Line {
  const labelledLine = setLineText(
    line,
    line.text.slice(0, target.start) + label + line.text.slice(target.end),
  );
  const link: FormatRange = {
    kind: 'link',
    url,
    start: target.start,
    end: target.start + label.length,
  };
  return setFormatRanges(labelledLine, [
    ...removeFormat(getFormatRanges(labelledLine), 'link', link),
    link,
  ]);
}

export function removeLink(line: Line, target: TextRange): Line {
  return setFormatRanges(line, removeFormat(getFormatRanges(line), 'link', target));
}
