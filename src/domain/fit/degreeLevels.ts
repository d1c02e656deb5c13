import { fold } from '../../utils/text';

function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})(?![a-z])`, 'g');
}

export const LEVELS = { school: 1, vocational: 2, associate: 3, bachelor: 4, master: 5, doctor: 6 };

/** Each pattern reads folded text, less what the patterns before it matched. */
const LEVEL_PATTERNS: readonly [level: number, pattern: RegExp][] = [
  [
    LEVELS.doctor,
    createPattern(
      'phd|dphil|edd|md|dnp|pharmd|dpt|psyd|jd',
      'doctor(?:ate|al|at|ado| of)|promoviert',
    ),
  ],
  [
    LEVELS.master,
    createPattern(
      'm(?:sc|sci|s|sn|a|eng|ba|com|tech|ed|fa|ph|pa|sw|phil|res|pharm|chem|phys)|emba|llm|pg(?:ce|cert|dip|de)',
      "(?<!scrum )master(?:'?s|e|abschluss|studium)?(?! data)|(?:post-?graduate|(?:graduate|advanced) degree)",
      "bac ?\\+ ?[45]|diplome d'ingenieure?|ecole (?:d'ingenieurs?|de commerce)|maestria|post?grado|staatsexamen|diplom|dipl",
    ),
  ],
  [
    LEVELS.associate,
    createPattern(
      'aa|aas|adn|asn|hnc|hnd',
      "associate(?:'s|s? degree| of)|foundation degree|diphe|diploma of higher education",
      'bac ?\\+ ?2|bts|dut|(?:grado|tecnic[oa]) superior|\\w*meister(?:in|brief)?|techniker(?:in)?|\\w*fachwirt(?:in)?',
    ),
  ],
  [
    LEVELS.vocational,
    createPattern(
      'apprenticeship|time[ -]served|[ns]vq|btec|city (?:and|&) guilds|level [2-5]|(?:trade|vocational|technical) school',
      '\\w*ausbildung|lehre|gesellenbrief|bep|bac pro|grado medio|fp|formacion profesional|ciclo formativo',
    ),
  ],
  [
    LEVELS.bachelor,
    createPattern(
      'b(?:sc|s|sn|a|eng|tech|ba|comm?|ed|fa|sw|arch)|llb|mbbs|mbchb',
      "bachelor\\w*|undergraduate|bac ?\\+ ?3|licence (?:pro\\w*|en)|diplome d'etat|licenciatura|diplomatura|grado|graduad[oa]",
    ),
  ],
  [
    LEVELS.school,
    createPattern(
      '(?:high|secondary) (?:school|education)|ged|gcses?|a[ -]levels?(?! of)|highers',
      '\\w*abitur|matura|(?:real|haupt)?schulabschluss|mittlere reife|baccalaureat|bac|bachillerato|eso',
    ),
  ],
];

/** These state a level only where nothing more exact does, as in "a degree in history". */
const UNSPECIFIC_LEVEL_PATTERNS: readonly [level: number, pattern: RegExp][] = [
  [
    LEVELS.bachelor,
    /(?<!(?:high|\d|some|good)[ -])\bdegrees?\b(?! of)|\bgraduate(?!s)|studium|hochschulabschluss|universitari[oa]|titulacion|formation superieure/,
  ],
  [LEVELS.vocational, /\bdiplom[ae]\b/],
];

/** Abbreviations that are also words or products: "MS Office", "a 24-bed ward", "LLM agents". */
const AMBIGUOUS_ABBREVIATION =
  /\b(?:aa|bed|md|med|ms|ma|llm|mfa|mph|asn|edd)\b(?! ?\/| (?:in|or|degree|required|preferred)\b)(?<!\/..)/g;

function findLevels(foldedText: string): number[] {
  let remainder = foldedText;
  const levels: number[] = [];
  for (const [level, pattern] of LEVEL_PATTERNS) {
    const unmatched = remainder.replace(pattern, ' ');
    if (unmatched !== remainder) levels.push(level);
    remainder = unmatched;
  }
  if (levels.length > 0) return levels;
  return UNSPECIFIC_LEVEL_PATTERNS.filter(([, pattern]) => pattern.test(foldedText)).map(
    ([level]) => level,
  );
}

const normalizeText = (text: string): string => fold(text).replace(/’/g, "'").replace(/\./g, '');

/** Returns the lowest level of education that `requirement` accepts. A higher number is higher. */
export function findRequiredLevel(requirement: string): number | undefined {
  const levels = findLevels(normalizeText(requirement).replace(AMBIGUOUS_ABBREVIATION, ' '));
  return levels.length > 0 ? Math.min(...levels) : undefined;
}

/** Returns the highest level that an education item's `qualification` names. */
export function findHeldLevel(qualification: string): number | undefined {
  const text = normalizeText(qualification)
    .replace(/^licence\b/, 'bachelor')
    .replace(/^cap\b/, 'bep');
  const levels = findLevels(text);
  return levels.length > 0 ? Math.max(...levels) : undefined;
}
