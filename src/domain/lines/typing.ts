import type { Line } from '../../types/line.types';
import type { Direction } from '../../utils/arrays';
import { readLine } from '../cv/body';
import { createLine } from './lineIds';
import { LINE_BREAK, NAME_BOUNDARY } from './lineText';
import { joinLines, measureCommonEnds, setLineText, sliceLine } from './textEdits';

export interface Caret {
  lineId: string;
  /** An offset into the line's text. */
  offset: number;
}

export interface LineEdit {
  lines: Line[];
  /** Absent if the caret stays where the text input put it. */
  caret?: Caret;
}

/** These may still become "-5%" or "*required", so they are marks only once a space follows. */
const INCOMPLETE_MARK = /^\s*[-–—*·]$/;

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function replaceLine(lines: readonly Line[], line: Line, replacements: readonly Line[]): Line[] {
  return lines.flatMap((other) => (other === line ? replacements : other));
}

function hasBulletMark(text: string): boolean {
  return readLine(text).bullet && !INCOMPLETE_MARK.test(text);
}

/** Removes the whitespace and the bullet mark before the text of `line`. */
function removeMark(line: Line): Line {
  const { text } = readLine(line.text);
  return sliceLine(line, text === '' ? line.text.length : line.text.lastIndexOf(text));
}

function splitLine(line: Line, separator: RegExp): Line[] {
  const parts: Line[] = [];
  let start = 0;
  for (const match of line.text.matchAll(new RegExp(separator, 'g'))) {
    parts.push(sliceLine(line, start, match.index));
    start = match.index + match[0].length;
  }
  return [...parts, sliceLine(line, start)];
}

/** Where pasted text marks its own bullets, its unmarked lines are paragraphs. */
function applyBulletMarks(parts: readonly Line[]): Line[] {
  const hasMarks = parts.some(({ text }) => hasBulletMark(text));
  return parts.map((part, index) => {
    if (hasBulletMark(part.text)) return { ...removeMark(part), kind: part.kind ?? 'bullet' };
    const isParagraph = hasMarks && index > 0 && part.kind === 'bullet' && !isBlank(part.text);
    return isParagraph ? { ...part, kind: undefined } : part;
  });
}

/**
 * Gives the evidence of `original` to the parts that hold any of its text. If its text was
 * replaced, any part may be the rewording, so all of them get it. The first of them keeps the id.
 */
function assignIdentity(original: Line, typedText: string, parts: readonly Line[]): Line[] {
  const { prefixLength, suffixLength } = measureCommonEnds(original.text, typedText);
  const isReplaced = isBlank(original.text) || prefixLength + suffixLength < original.text.length;
  const derivedParts = parts.filter(
    (part) =>
      !isBlank(part.text) &&
      (isReplaced ||
        (part === parts[0] && prefixLength > 0) ||
        (part === parts.at(-1) && suffixLength > 0) ||
        part.text.includes(original.text.trim())),
  );
  const primaryPart = derivedParts[0] ?? parts[0];
  return parts.map((part) => {
    if (part === primaryPart) return part;
    if (derivedParts.includes(part)) return createLine(part);
    return createLine({ kind: part.kind, text: part.text, group: part.group });
  });
}

/**
 * Applies the text that a line's input now holds. A line break splits the line, whether typed or
 * pasted, and so does a comma between names. `- ` starts a bullet, and Enter in an empty bullet
 * ends the list.
 */
export function typeText(lines: readonly Line[], lineId: string, typedText: string): LineEdit {
  const line = lines.find(({ id }) => id === lineId);
  if (!line) return { lines: [...lines] };
  if (line.kind && line.text === '' && typedText === '\n') {
    const kind = line.kind === 'name' ? line.kind : undefined;
    return { lines: replaceLine(lines, line, [{ ...line, kind }]) };
  }

  const splitsAtCommas = line.kind === 'name' && !NAME_BOUNDARY.test(line.text);
  const rawParts = splitLine(setLineText(line, typedText), LINE_BREAK).flatMap((part) =>
    splitsAtCommas ? splitLine(part, NAME_BOUNDARY) : part,
  );
  if (rawParts.length === 1 && (!hasBulletMark(typedText) || hasBulletMark(line.text))) {
    return { lines: replaceLine(lines, line, rawParts) };
  }

  const filledParts = applyBulletMarks(rawParts).filter(
    ({ kind, text }, index) =>
      !kind || !isBlank(text) || index === 0 || index === rawParts.length - 1,
  );
  const parts = assignIdentity(line, typedText, filledParts);
  const lastPart = parts.at(-1) ?? line;
  const offset = lastPart.text.length - measureCommonEnds(line.text, typedText).suffixLength;
  return {
    lines: replaceLine(lines, line, parts),
    caret: { lineId: lastPart.id, offset: Math.max(offset, 0) },
  };
}

/** Joins two adjacent lines. A blank one is removed with its evidence. */
function mergeLines(lines: readonly Line[], first: Line, second: Line): LineEdit {
  const caret = { lineId: first.id, offset: first.text.length };
  if (isBlank(second.text)) return { lines: replaceLine(lines, second, []), caret };
  if (isBlank(first.text)) {
    return { lines: replaceLine(lines, first, []), caret: { lineId: second.id, offset: 0 } };
  }
  // Joining would switch the text of one of them on or off.
  if (Boolean(first.hidden) !== Boolean(second.hidden)) return { lines: [...lines] };
  const remainingLines = replaceLine(lines, second, []);
  return { lines: replaceLine(remainingLines, first, [joinLines(first, second)]), caret };
}

/** Backspace at the start of a line. It joins the line to the previous one. */
export function deleteBackward(lines: readonly Line[], lineId: string): LineEdit {
  const index = lines.findIndex(({ id }) => id === lineId);
  const [previous, line, next] = [lines[index - 1], lines[index], lines[index + 1]];
  if (previous && line) return mergeLines(lines, previous, line);
  if (line && next && isBlank(line.text)) return mergeLines(lines, line, next);
  if (line?.kind !== 'bullet') return { lines: [...lines] };
  return { lines: replaceLine(lines, line, [{ ...line, kind: undefined }]) };
}

/** Delete at the end of a line. It joins the next line to it. */
export function deleteForward(lines: readonly Line[], lineId: string): LineEdit {
  const index = lines.findIndex(({ id }) => id === lineId);
  const [line, next] = [lines[index], lines[index + 1]];
  return line && next ? mergeLines(lines, line, next) : { lines: [...lines] };
}

/** An arrow key at the edge of a line. It puts the caret at the near edge of the adjacent line. */
export function moveToAdjacentLine(
  lines: readonly Line[],
  lineId: string,
  direction: Direction,
): LineEdit {
  const target = lines[lines.findIndex(({ id }) => id === lineId) + direction];
  const caret = target && { lineId: target.id, offset: direction < 0 ? target.text.length : 0 };
  return { lines: [...lines], caret };
}

/** Puts the caret in an empty last line, which it adds unless there is one. */
export function appendEmptyLine(lines: readonly Line[], kind: Line['kind']): LineEdit {
  const lastLine = lines.at(-1);
  const line =
    lastLine?.text === '' ? lastLine : createLine({ kind, text: '', group: lastLine?.group });
  return {
    lines: line === lastLine ? [...lines] : [...lines, line],
    caret: { lineId: line.id, offset: 0 },
  };
}
