import { filledLines, fold } from '../../utils/text';
import { formatRequirementsText } from './requirementsText';

export interface Proposals {
  /** All that the posting gave last time. One that is missing from the form was deleted on purpose. */
  found: readonly string[];
  /** Those that were put into the form, and may be taken out again while they stand untouched. */
  added: readonly string[];
}

/** The requirements field after the posting has changed. A line that the user wrote never changes. */
export function applyProposals(
  requirementsText: string,
  previous: Proposals,
  found: readonly string[],
): { text: string; proposals: Proposals } {
  const lines = filledLines(requirementsText);
  const keptLines = lines.filter((line) => found.includes(line) || !previous.added.includes(line));
  const knownLines = new Set([...keptLines, ...previous.found].map(fold));
  const newLines = found.filter((line) => !knownLines.has(fold(line)));
  const isUnchanged = newLines.length === 0 && keptLines.length === lines.length;
  return {
    text: isUnchanged ? requirementsText : formatRequirementsText([...keptLines, ...newLines]),
    proposals: {
      found,
      added: [...previous.added.filter((line) => keptLines.includes(line)), ...newLines],
    },
  };
}
