import { readLine } from './body';
import type { Direction } from './outline';

export interface TextState {
  text: string;
  /** An offset into `text`. */
  cursor: number;
}

/** An edit of the line that contains the cursor. */
export type LineCommand = (state: TextState) => TextState;

interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const BULLET_PREFIX = '• ';
const BULLET_SHORTCUT = /^(• )?[-*]$/;

function findLineRange({ text, cursor }: TextState): TextRange {
  const lineBreakIndex = text.indexOf('\n', cursor);
  return {
    start: text.slice(0, cursor).lastIndexOf('\n') + 1,
    end: lineBreakIndex < 0 ? text.length : lineBreakIndex,
  };
}

/** Replaces the range, and puts the cursor after `replacement`. */
function replaceRange(text: string, { start, end }: TextRange, replacement: string): TextState {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    cursor: start + replacement.length,
  };
}

function continueList(state: TextState): TextState | undefined {
  const { text, cursor } = state;
  const range = findLineRange(state);
  const line = readLine(text.slice(range.start, range.end));
  if (!line.bullet || cursor === range.start) return undefined;
  if (line.text === '') return replaceRange(text, range, '');
  const end = text[cursor] === ' ' ? cursor + 1 : cursor;
  return replaceRange(text, { start: cursor, end }, `\n${BULLET_PREFIX}`);
}

function expandBulletShortcut(state: TextState): TextState | undefined {
  const { text, cursor } = state;
  const { start } = findLineRange(state);
  if (!BULLET_SHORTCUT.test(text.slice(start, cursor))) return undefined;
  return replaceRange(text, { start, end: cursor }, BULLET_PREFIX);
}

/**
 * Formats lists as a word processor does: `- ` starts a bullet, Enter starts the next, and Enter
 * on an empty bullet ends the list. Returns `undefined` when `typedText` needs no formatting.
 */
export function autoformatList(previous: TextState, typedText: string): TextState | undefined {
  const { text, cursor } = previous;
  const wasTyped = (character: string): boolean =>
    typedText === text.slice(0, cursor) + character + text.slice(cursor);
  if (wasTyped('\n')) return continueList(previous);
  if (wasTyped(' ')) return expandBulletShortcut(previous);
  return undefined;
}

export function toggleBullet(state: TextState): TextState {
  const range = findLineRange(state);
  const line = readLine(state.text.slice(range.start, range.end));
  return replaceRange(state.text, range, line.bullet ? line.text : BULLET_PREFIX + line.text);
}

/** Swaps the cursor's line with the adjacent line. The cursor moves with its line. */
export function moveLine(state: TextState, direction: Direction): TextState {
  const lines = state.text.split('\n');
  const index = state.text.slice(0, state.cursor).split('\n').length - 1;
  const line = lines[index];
  const adjacentLine = lines[index + direction];
  if (line === undefined || adjacentLine === undefined) return state;
  lines[index] = adjacentLine;
  lines[index + direction] = line;
  return { text: lines.join('\n'), cursor: state.cursor + direction * (adjacentLine.length + 1) };
}

/** The offset in `nextText` that corresponds to the cursor, after an undo or a remote edit. */
export function mapCursor({ text, cursor }: TextState, nextText: string): number {
  let prefixLength = 0;
  while (prefixLength < text.length && text[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  if (cursor < prefixLength) return cursor;
  return Math.max(prefixLength, cursor + nextText.length - text.length);
}
