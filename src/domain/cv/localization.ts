import type { CvSection, SectionKind } from '../../types/cv.types';
import { LANGUAGES, type Language } from '../../types/documentSettings.types';
import type { Line } from '../../types/line.types';
import { parseMonth } from '../../utils/months';
import { formatDocumentMonth } from '../documents/documentDates';
import { LANGUAGE_TABLE } from '../documents/languages';
import { getMainSources } from '../lines/lineSources';
import { setLineText } from '../lines/textEdits';
import { GRADE_PREFIX } from './wording';

const FINAL_MONTH = /(?<=\()[A-Z][a-z]{2} \d{4}(?=\)$)/;

export function getStandardHeading(kind: SectionKind, language: Language): string {
  return kind === 'custom' ? '' : LANGUAGE_TABLE[language].headings[kind];
}

export function hasStandardHeading({ kind, heading }: CvSection): boolean {
  return LANGUAGES.some((language) => heading === getStandardHeading(kind, language));
}

/** Translates the words that the app added to an item's wording: "Grade" and a course's month. */
export function localizeWording(wording: string, language: Language): string {
  const { grade, colon } = LANGUAGE_TABLE[language];
  if (wording.startsWith(GRADE_PREFIX)) {
    return `${grade}${colon} ${wording.slice(GRADE_PREFIX.length)}`;
  }
  return wording.replace(FINAL_MONTH, (text) => {
    const month = parseMonth(text);
    return month ? formatDocumentMonth(month, language) : text;
  });
}

/** Whether `text` is `wording` as the app wrote it, in any language, with no words of the user's. */
export function isVerbatim(text: string, wording: string): boolean {
  return LANGUAGES.some((language) => text.trim() === localizeWording(wording, language));
}

function localizeLine(line: Line, language: Language): Line {
  const source = getMainSources(line).find(({ text }) => isVerbatim(line.text, text));
  return source ? setLineText(line, localizeWording(source.text, language)) : line;
}

/** Translates standard headings and generated words. What the user wrote or renamed stays. */
export function localizeSections(sections: readonly CvSection[], language: Language): CvSection[] {
  return sections.map((section) => ({
    ...section,
    heading: hasStandardHeading(section)
      ? getStandardHeading(section.kind, language)
      : section.heading,
    lines: section.lines.map((line) => localizeLine(line, language)),
  }));
}
