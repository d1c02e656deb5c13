import type { Line } from '../../types/line.types';
import { formatMonth, formatMonthRange } from '../../utils/months';
import { splitSentences } from '../../utils/sentences';
import type { Remedy } from '../corrections/remedies';
import { updateSectionLines, updateSections } from '../cv/outline';
import { applyTypedPeriod, getTypedPeriod, guessMonth, type Period } from '../cv/period';
import { removeLine, setLineHidden, updateLine } from '../lines/lineCommands';
import { removePrompt } from '../lines/prompts';
import { setLineText } from '../lines/textEdits';
import type { DateWarning, EntryWarning, ExportWarning, SentenceWarning } from './findWarnings';

/** An expected graduation can be this many years ahead. */
const MAX_YEARS_AHEAD = 6;

function formatPeriod({ startDate, endDate, current }: Period): string {
  return formatMonthRange(startDate, endDate, current) || 'no dates';
}

export function describeWarning(warning: ExportWarning): string {
  if (warning.kind === 'date') {
    const dateName = warning.field === 'startDate' ? 'start' : 'end';
    return `“${warning.typedText}” can’t be used as the ${dateName} date, so the CV prints ${formatPeriod(warning.entry)}.`;
  }
  if (warning.kind === 'entry') {
    const { placeholder, entry, evidenceFields } = warning;
    return placeholder
      ? `“${placeholder}” looks like a placeholder.`
      : `The CV says ${formatPeriod(entry)}, but your evidence says ${formatPeriod({ ...entry, ...evidenceFields })}.`;
  }
  if (warning.kind === 'prompt') return 'This still needs your own words.';
  const quotes = warning.quotes.map((quote) => `“${quote}”`).join(' and ');
  const isPlural = warning.quotes.length > 1;
  if (warning.kind === 'earlierName') return `${quotes} may not belong in this application.`;
  if (warning.kind === 'figure')
    return `${quotes} ${isPlural ? 'are' : 'is'} nowhere in your evidence.`;
  return `${quotes} ${isPlural ? 'look like placeholders' : 'looks like a placeholder'}.`;
}

/** Takes the likely reading of the date, or else goes back to the dates that the CV prints. */
export function getDateRemedy(
  { section, entry, field, typedText }: DateWarning,
  currentYear: number,
): Remedy {
  const month = guessMonth(typedText, currentYear + MAX_YEARS_AHEAD);
  const typed = month
    ? { ...getTypedPeriod(entry, section.unreadableDates), [field]: formatMonth(month) }
    : getTypedPeriod(entry, undefined);
  return {
    label: month ? `Use ${formatMonth(month)}` : 'Keep what it prints',
    apply: (sections) =>
      sections.map((other) =>
        other.key === section.key ? applyTypedPeriod(other, typed, entry) : other,
      ),
  };
}

export function getEntryRemedy({
  section,
  entry,
  placeholder,
  evidenceFields,
}: EntryWarning): Remedy {
  const fields = {
    entry: { ...entry, ...evidenceFields },
    unreadableDates: placeholder ? section.unreadableDates : undefined,
  };
  return {
    label: Object.values(evidenceFields).some(Boolean) ? 'Use evidence' : 'Leave it out',
    apply: (sections) => updateSections(sections, [section.key], fields),
  };
}

/** Removes the sentence. A bullet of one sentence is only unticked, so it can be finished later. */
export function getOmissionRemedy({ kind, section, line, sentence }: SentenceWarning): Remedy {
  const remainingText = splitSentences(line.text.trim())
    .filter((other) => other !== sentence)
    .join(' ');
  const omitSentence = (lines: Line[]): Line[] => {
    if (kind === 'prompt') return removePrompt(lines, line.id);
    if (remainingText)
      return updateLine(lines, line.id, (current) => setLineText(current, remainingText));
    return line.kind
      ? updateLine(lines, line.id, (current) => setLineHidden(current, true))
      : removeLine(lines, line.id);
  };
  return {
    label: 'Leave it out',
    apply: (sections) => updateSectionLines(sections, section.key, omitSentence),
  };
}
