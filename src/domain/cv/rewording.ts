import { readLine } from './body';
import type { Span } from './locate';
import { findPhrase } from './phrases';

function piecesOf(text: string): string[] {
  return text.match(/\d+(?:[.,]\d+)+\p{L}*|[\p{L}\p{M}\p{N}]+|[^]/gu) ?? [];
}

/** The one stretch in which two wordings differ. */
function difference(before: string, after: string): { removed: string; added: string } {
  const [old, fresh] = [piecesOf(before), piecesOf(after)];
  const shorter = Math.min(old.length, fresh.length);
  let head = 0;
  while (head < shorter && old[head] === fresh[head]) head += 1;
  let tail = 0;
  while (head + tail < shorter && old[old.length - 1 - tail] === fresh[fresh.length - 1 - tail])
    tail += 1;
  const middle = (pieces: string[]): string => pieces.slice(head, pieces.length - tail).join('');
  return { removed: middle(old), added: middle(fresh) };
}

/**
 * Carries a correction into what the CV says. Where the user has reworded the line, only the
 * corrected words change if they can be told for certain; otherwise the new wording replaces it.
 */
export function carryOver(before: string, after: string, written: string): string {
  if (written === before) return after;
  const { removed, added } = difference(before, after);
  if (findPhrase(written, after) >= 0 && findPhrase(written, removed) < 0) return written;
  const [old, fresh] = findPhrase(written, before) >= 0 ? [before, after] : [removed, added];
  if (written === after || !/[\p{L}\p{N}]/u.test(old)) return after;
  const at = findPhrase(written, old);
  if (at < 0) return findPhrase(written, fresh) >= 0 ? written : after;
  if (findPhrase(written, old, at + 1) >= 0) return after;
  return written.slice(0, at) + fresh + written.slice(at + old.length);
}

/** Puts other words in a span's place. Taking words out takes their comma or their bullet too. */
export function replaceSpan(body: string, { start, text }: Span, replacement: string): string {
  const [before, after] = [body.slice(0, start), body.slice(start + text.length)];
  if (text === '') return [replacement, body].filter(Boolean).join('\n');
  if (replacement !== '') return before + replacement + after;
  if (/^[,;]/.test(after)) return before + after.replace(/^[,;] ?/, '');
  const lineStart = before.lastIndexOf('\n') + 1;
  if (readLine(before.slice(lineStart)).text !== '') return before.replace(/[,;] ?$/, '') + after;
  return (before.slice(0, lineStart) + after.replace(/^ *\n/, '')).trimEnd();
}
