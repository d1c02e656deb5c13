import { listTerms } from '@/domain/fit/keywords';
import { isPhraseWord } from '@/domain/fit/related/concepts';
import { ACTIONS } from './actions';
import { BUSINESS } from './business';
import { CARE } from './care';
import { COMMERCE } from './commerce';
import { INDUSTRY } from './industry';
import { LANGUAGES } from './languages';
import { PERSONAL_SKILLS } from './personalSkills';
import { PUBLIC_SERVICE } from './publicService';
import { TECHNOLOGY } from './technology';

/**
 * One concept per entry: `names > examples`. An indented line continues the entry above it.
 *
 * - Names mean the same thing, in any of the four languages, and match in both directions.
 * - Examples show the concept, and match in one direction: "Epic" in the evidence answers
 *   "electronic health records", but not the reverse.
 * - An example that is another concept's name brings that concept's names and examples with it.
 * - Phrases compare by stem, without accents, articles or common prepositions.
 * - A phrase in capitals matches only in capitals.
 */
const VOCABULARY = [
  ACTIONS,
  PERSONAL_SKILLS,
  LANGUAGES,
  CARE,
  PUBLIC_SERVICE,
  TECHNOLOGY,
  BUSINESS,
  COMMERCE,
  INDUSTRY,
].join('');

function compilePhrase(phrase: string): string {
  const stems = listTerms(phrase)
    .filter(isPhraseWord)
    .map(({ stem }) => stem);
  return stems.join(' ') + (phrase === phrase.toLowerCase() ? '' : '!');
}

/** Returns one line per concept, in the form that `src/domain/fit/related/concepts.ts` reads. */
export function compileVocabulary(): string[] {
  const compileList = (list: string): string =>
    [...new Set(list.split(',').map(compilePhrase))].join(',');
  return VOCABULARY.trim()
    .split(/\n+(?=\S)/)
    .map((entry) => entry.split('>').map(compileList).join('>'));
}
