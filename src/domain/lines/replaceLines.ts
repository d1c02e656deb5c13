import type { Line } from '../../types/line.types';
import { createLine } from './lineIds';
import { addSources, getSources } from './lineSources';
import { getBody, getVisibleLines, parseBody } from './lineText';

/** Replaces the visible lines of `lines` with `replacements`. Hidden lines are kept, at the end. */
export function replaceVisibleLines(lines: readonly Line[], replacements: readonly Line[]): Line[] {
  const replacementIds = new Set(replacements.map(({ id }) => id));
  return [...replacements, ...lines.filter(({ id, hidden }) => hidden && !replacementIds.has(id))];
}

/**
 * Rewrites `lines` to read as `body`, for text that arrives without line ids. An unchanged line
 * keeps its identity. Plain text does not say which line a reworded one came from, so it takes the
 * sources of all the lines that were replaced.
 */
export function applyBody(lines: readonly Line[], body: string, isNameList = false): Line[] {
  if (getBody(lines) === body) return [...lines];
  const unmatchedLines = new Set(getVisibleLines(lines));
  const pairs = parseBody('', body, isNameList).map((parsed) => {
    const match = [...unmatchedLines].find(({ text }) => text.trim() === parsed.text);
    if (match) unmatchedLines.delete(match);
    return { parsed, match };
  });
  const replacedSources = getSources([...unmatchedLines]);
  const replacements = pairs.map(({ parsed, match }) =>
    match
      ? { ...match, kind: parsed.kind, group: parsed.group }
      : addSources(createLine(parsed), parsed.text === '' ? [] : replacedSources),
  );
  return replaceVisibleLines(lines, replacements);
}
