import type { Line } from '../../types/line.types';
import { hashText } from '../../utils/hash';

export type LineFields = Omit<Line, 'id'>;

/** A line id has to be unique only within one document, so it needs no cryptographic source. */
export function createLine(fields: LineFields): Line {
  return { ...fields, id: Math.random().toString(36).slice(2, 10).padEnd(8, '0') };
}

/** Derives ids from `scope` and each line's text, so that every device computes the same ones. */
export function assignStableIds(scope: string, lines: readonly LineFields[]): Line[] {
  const countsByHash = new Map<string, number>();
  return lines.map((line) => {
    const hash = hashText(scope, 4) + hashText(line.text, 4);
    const count = countsByHash.get(hash) ?? 0;
    countsByHash.set(hash, count + 1);
    return { ...line, id: count === 0 ? hash : `${hash}-${count}` };
  });
}
