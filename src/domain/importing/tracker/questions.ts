import type { DateQuestions } from './dateColumns';
import type { TrackerReading } from './rows/readRows';
import { quoted } from './quoted';
import { namesRoles, type TrackerChoices } from './tracker';

export const NO_ROLE_COLUMNS =
  'No column is headed Job title, Company or the like. Say which columns hold the job title and ' +
  'the employer, or choose another file.';

export function dateQuestionTexts({ dayOrder, yearEnd }: DateQuestions): DateQuestions {
  return {
    dayOrder: dayOrder && `In dates such as ${quoted(dayOrder)}, is the day or the month first?`,
    yearEnd: yearEnd && `Dates such as ${quoted(yearEnd)} have no year. When are they from?`,
  };
}

/** What must be answered before anything can be saved. */
export function openQuestions({ questions }: TrackerReading, choices: TrackerChoices): string[] {
  if (!namesRoles(choices)) return [NO_ROLE_COLUMNS];
  const texts = dateQuestionTexts(questions);
  return (['dayOrder', 'yearEnd'] as const).flatMap((name) =>
    choices[name] ? [] : (texts[name] ?? []),
  );
}

export function unknownWordsText({ statusWords }: TrackerReading): string | undefined {
  const unknown = statusWords.filter(({ standing }) => !standing).map(({ text }) => quoted(text));
  if (unknown.length === 0) return undefined;
  const named = unknown.length > 3 ? [...unknown.slice(0, 3), 'and others'] : unknown;
  return (
    `Status not recognised: ${named.join(', ')}. Say what it means under Status words; until ` +
    'then those rows go by their dates, and the word goes into a note.'
  );
}
