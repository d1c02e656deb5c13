import type { Line } from '../../types/line.types';
import { findPhrase } from '../cv/phrases';
import type { Caret } from '../lines/typing';

/** The first use of each of `names` in each line, with the caret at its end. */
export function findEarlierNameUses(
  lines: readonly Line[],
  names: readonly string[] = [],
): (Caret & { name: string })[] {
  return lines.flatMap(({ id, text }) =>
    names.flatMap((name) => {
      const offset = findPhrase(text, name);
      return offset < 0 ? [] : { name, lineId: id, offset: offset + name.length };
    }),
  );
}
