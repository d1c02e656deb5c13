import { fold } from '../../../utils/text';
import { wordSet } from '../../fit/stopWords';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const TWO_LETTER_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

/** Returns the folded English name of every ISO 3166 region or ISO 639-1 language. */
function listDisplayNames(type: 'region' | 'language'): string[] {
  const displayNames = new Intl.DisplayNames('en', { type, fallback: 'none' });
  return TWO_LETTER_CODES.flatMap((code) => displayNames.of(code.toUpperCase()) ?? []).map(fold);
}

/** Regions that have no ISO 3166-1 code. */
const OTHER_REGIONS = `
  europe, asia, africa, america, americas, north america, south america, latin america, middle east,
  asia pacific, gulf, britain, england, scotland, wales, northern ireland, midlands, yorkshire,
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, hawaii,
  idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts,
  michigan, minnesota, mississippi, missouri, montana, nebraska, nevada, new hampshire, new jersey,
  new mexico, new york, north carolina, north dakota, ohio, oklahoma, oregon, pennsylvania,
  rhode island, south carolina, south dakota, tennessee, texas, utah, vermont, virginia, washington,
  west virginia, wisconsin, wyoming, midwest, alberta, british columbia, manitoba, new brunswick,
  newfoundland, nova scotia, ontario, quebec, saskatchewan, new south wales, queensland,
  south australia, tasmania, victoria, western australia`;

export const REGION_NAMES: ReadonlySet<string> = new Set([
  ...listDisplayNames('region'),
  ...OTHER_REGIONS.split(',').map((name) => name.trim()),
]);

export const LANGUAGE_NAMES: ReadonlySet<string> = new Set([
  ...listDisplayNames('language'),
  ...wordSet('mandarin cantonese bengali farsi tagalog'),
]);

/** Adjectives of nationality that are not also in `LANGUAGE_NAMES`. */
export const NATIONALITIES = wordSet(`
  african american asian australian austrian belgian brazilian british canadian caribbean egyptian
  european indian kenyan mediterranean mexican nigerian nordic pakistani scandinavian scottish swiss`);
