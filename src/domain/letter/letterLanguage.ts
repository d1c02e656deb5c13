import { LANGUAGES, type Language } from '../../types/documentSettings.types';
import type { Line } from '../../types/line.types';
import { LANGUAGE_TABLE } from '../documents/languages';
import { findLetterParts } from './letterParts';
import { LETTER_PHRASES } from './letterPhrases';

/** The language whose standard sign-off `lines` have. */
export function findSignOffLanguage(lines: readonly Line[]): Language | undefined {
  const signOff = lines[findLetterParts(lines).signOffIndex]?.text.trim() ?? '';
  return LANGUAGES.find((language) =>
    [LANGUAGE_TABLE[language].signOff, LETTER_PHRASES[language].namedSignOff].includes(signOff),
  );
}

function findGreetingLanguage(lines: readonly Line[]): Language | undefined {
  const greeting = lines[findLetterParts(lines).greetingIndex]?.text.trim();
  return LANGUAGES.find((language) => LANGUAGE_TABLE[language].greeting === greeting);
}

/**
 * The language of a letter that inherits its settings. It differs from `inheritedLanguage` if the
 * CV's language changed after the letter was written.
 */
export function getLetterLanguage(lines: readonly Line[], inheritedLanguage: Language): Language {
  const language = findSignOffLanguage(lines) ?? findGreetingLanguage(lines) ?? inheritedLanguage;
  // "Sincerely," does not make a British letter American.
  const isRegionalVariant = language.split('-')[0] === inheritedLanguage.split('-')[0];
  return isRegionalVariant ? inheritedLanguage : language;
}
