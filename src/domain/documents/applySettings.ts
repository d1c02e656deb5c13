import type { Cv } from '../../types/cv.types';
import type { DocumentSettings, Language } from '../../types/documentSettings.types';
import type { LetterFields } from '../../types/letter.types';
import { getStandardHeading, localizeSections } from '../cv/localization';
import { setLineText } from '../lines/textEdits';
import { LANGUAGE_TABLE } from './languages';

/** Sets the settings of `cv`. A new language also translates the words that the app wrote. */
export function applyCvSettings(cv: Cv, settings: DocumentSettings): Cv {
  const previousLanguage = cv.settings.language;
  if (settings.language === previousLanguage) return { ...cv, settings };
  const sections = cv.sections.flatMap((section) => {
    // "Skills" on a German CV is the user's choice, although it is standard in English.
    const isRenamed = section.heading !== getStandardHeading(section.kind, previousLanguage);
    return localizeSections([section], settings.language).map((localized) =>
      isRenamed ? { ...localized, heading: section.heading } : localized,
    );
  });
  return { ...cv, settings, sections };
}

/** Translates the subject, greeting and sign-off of `letter`, unless the user has reworded them. */
export function localizeLetter<Fields extends LetterFields>(
  letter: Fields,
  jobTitle: string,
  language: Language,
): Fields {
  const languages = Object.values(LANGUAGE_TABLE);
  const target = LANGUAGE_TABLE[language];
  const hasStandardSubject = languages.some(
    ({ formatSubject }) => formatSubject(jobTitle) === letter.subject,
  );
  return {
    ...letter,
    subject: hasStandardSubject ? target.formatSubject(jobTitle) : letter.subject,
    lines: letter.lines.map((line) => {
      const phrase = (['greeting', 'signOff'] as const).find((name) =>
        languages.some((words) => words[name] === line.text.trim()),
      );
      return phrase ? setLineText(line, target[phrase]) : line;
    }),
  };
}
