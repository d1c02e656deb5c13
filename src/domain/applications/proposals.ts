import { filledLines, fold } from '../../utils/text';

export interface Proposals {
  /** All that the posting gave last time. One that is missing from the form was deleted on purpose. */
  found: readonly string[];
  /** Those that were put into the form, and may be taken out again while they stand untouched. */
  added: readonly string[];
}

/** The requirements field after the posting has changed. A line that the user wrote never changes. */
export function applyProposals(
  typed: string,
  before: Proposals,
  found: readonly string[],
): { text: string; proposals: Proposals } {
  const lines = filledLines(typed);
  const kept = lines.filter((line) => found.includes(line) || !before.added.includes(line));
  const known = new Set([...kept, ...before.found].map(fold));
  const fresh = found.filter((line) => !known.has(fold(line)));
  const isUnchanged = fresh.length === 0 && kept.length === lines.length;
  return {
    text: isUnchanged ? typed : [...kept, ...fresh].join('\n'),
    proposals: { found, added: [...before.added.filter((line) => kept.includes(line)), ...fresh] },
  };
}
