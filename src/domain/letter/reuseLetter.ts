import type { Application } from '../../types/application.types';
import type { Language } from '../../types/documentSettings.types';
import type { Letter, LetterFields } from '../../types/letter.types';
import { compareByLastUpdate } from '../../utils/instants';
import { createSearch } from '../../utils/search';
import { setLineText } from '../lines/textEdits';
import { adaptLines, type Adaptation } from './adaptLines';
import { getLetterFrame } from './letterFrame';
import { findSignOffLanguage } from './letterLanguage';
import { findLetterParts } from './letterParts';

const searchApplications = createSearch<Application>(({ title, employer }) => [title, employer]);

/**
 * Selects the applications whose letters are worth a read: of those that match `query`, the `count`
 * most recent, and the `count` most recent that are known to have sent one.
 */
export function selectLetterCandidates(
  applications: readonly Application[],
  query: string,
  count: number,
): { candidates: Application[]; hasMore: boolean } {
  const matches = [...searchApplications(applications, query)].sort(compareByLastUpdate);
  const withSentLetter = matches.filter(({ sentLetterId }) => sentLetterId);
  const candidates = [...new Set([...matches.slice(0, count), ...withSentLetter.slice(0, count)])];
  return { candidates, hasMore: candidates.length < matches.length };
}

/**
 * Readdresses `letter`. Its recipient and subject are replaced whole, because they may hold the
 * earlier employer's address or reference. The result's language is that of its standard sign-off,
 * or else `defaultLanguage`.
 */
export function reuseLetter(
  { lines }: Pick<Letter, 'lines'>,
  adaptation: Adaptation,
  defaultLanguage: Language,
): LetterFields & { earlierNames: string[]; language: Language } {
  const { greetingIndex, signOffIndex } = findLetterParts(lines);
  const signOffLanguage = findSignOffLanguage(lines);
  const language = signOffLanguage ?? defaultLanguage;
  const { recipient, subject, greeting, signOff } = getLetterFrame(adaptation.to, language);
  const readdressedLines = lines.map((line, index) => {
    if (index === greetingIndex) return setLineText(line, greeting);
    return index === signOffIndex && signOffLanguage ? setLineText(line, signOff) : line;
  });
  return { recipient, subject, language, ...adaptLines(readdressedLines, adaptation) };
}
