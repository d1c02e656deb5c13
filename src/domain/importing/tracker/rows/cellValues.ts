import * as v from 'valibot';
import { CROSS, NO, YES } from '../vocabulary/cellWords';

export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** The value as its record would store it, or nothing if the record would refuse it. */
export function validated<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
): Output | undefined {
  const result = v.safeParse(schema, value, { abortEarly: true });
  return result.success ? result.output : undefined;
}

export function isYes(text: string): boolean {
  return YES.test(text);
}

export function isNo(text: string): boolean {
  return NO.test(text) || CROSS.test(text);
}

export function isTick(text: string): boolean {
  return isYes(text) || isNo(text);
}

/** Text in pieces within a limit, cut between words where it can be, and never inside a letter. */
export function piecesOf(text: string, limit: number): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (text.length - start > limit) {
    const window = text.slice(start, start + limit).replace(/[\ud800-\udbff]$/, '');
    const gap = Math.max(window.lastIndexOf('\n'), window.lastIndexOf(' '));
    const piece = gap > limit / 2 ? window.slice(0, gap) : window;
    pieces.push(piece);
    start += piece.length;
  }
  return [...pieces, text.slice(start)].map((piece) => piece.trim()).filter(Boolean);
}
