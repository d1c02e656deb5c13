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
export const VOCABULARY = [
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
