import type { CvSummary } from '../../types/cv.types';
import { LANGUAGES, type Language } from '../../types/documentSettings.types';
import type { Evidence } from '../../types/evidence.types';
import { compareByLastUpdate } from '../../utils/instants';

const ENGLISH_WORDS = 'across and at by for from into of on the through to with';
const FUNCTION_WORDS: Record<Language, string> = {
  'en-GB': ENGLISH_WORDS,
  'en-US': ENGLISH_WORDS,
  de: 'auf aus bei beim bis das dem den der des die durch ein eine einem einen einer eines für im mit nach über um und vom von zu zum zur',
  fr: 'à au avec de des du en et la le les pour sur un une',
  es: 'al con de del el en la las los para por un una y',
  it: 'con dei del della di e gli ho il la le per un una',
  nl: 'bij de een en het ik met naar op van voor',
  pt: 'ao com da das de do dos e em na os para por um uma',
};

/** A few foreign names in the evidence must not change the language. */
const MIN_LEAD_IN_WORDS = 2;

/** The CV whose settings a letter takes if its application has none: the newest, a base CV first. */
export function selectDefaultCv(cvs: readonly CvSummary[]): CvSummary | undefined {
  const newestFirst = [...cvs].sort(compareByLastUpdate);
  return newestFirst.find(({ kind }) => kind === 'base') ?? newestFirst[0];
}

/** The language of the user's own prose, for a user who has no CV to take it from. */
export function detectLanguage(evidence: readonly Evidence[], defaultLanguage: Language): Language {
  const words = evidence.flatMap((item) => {
    if (item.kind === 'achievement') return item.text.toLowerCase().split(' ');
    return item.kind === 'experience' ? item.summary.toLowerCase().split(' ') : [];
  });
  const getScore = (language: Language): number => {
    const functionWords = new Set(FUNCTION_WORDS[language].split(' '));
    const count = words.filter((word) => functionWords.has(word)).length;
    return language === defaultLanguage ? count + MIN_LEAD_IN_WORDS : count;
  };
  return LANGUAGES.reduce(
    (best, language) => (getScore(language) > getScore(best) ? language : best),
    defaultLanguage,
  );
}
