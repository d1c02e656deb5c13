import type { Cv } from '../../types/cv.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import { getStandardHeading, localizeSections } from '../cv/localization';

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
