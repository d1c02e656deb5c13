// One stemmer serves English, German, French and Spanish, because a requirement is too short for
// its language to be detected, and often mixes two. Stems never affect a coverage label.
import { wordSet } from './stopWords';

const IRREGULAR_FORMS = new Map(
  Object.entries({
    bought: 'buy',
    brought: 'bring',
    built: 'build',
    caught: 'catch',
    chose: 'choose',
    dealt: 'deal',
    drew: 'draw',
    drove: 'drive',
    found: 'find',
    gave: 'give',
    grew: 'grow',
    growth: 'grow',
    kept: 'keep',
    laid: 'lay',
    led: 'lead',
    made: 'make',
    met: 'meet',
    oversaw: 'oversee',
    ran: 'run',
    rebuilt: 'rebuild',
    rewrote: 'rewrite',
    safety: 'safe',
    sold: 'sell',
    spoke: 'speak',
    spoken: 'speak',
    taught: 'teach',
    took: 'take',
    won: 'win',
    written: 'write',
    wrote: 'write',
  }),
);

/**
 * A word that starts with one of these has it as its stem. That joins forms which no suffix rule
 * would (analyst, analysis), and separates words which one would join (mental, mentor).
 */
const FIXED_STEMS = wordSet(`
  accountab analy animal assessor authenticat authorit committee communit confidential customer
  customs deci(?=[ds]) desarrollador developer developpeu diagnos engineer entwickler executive
  hospitality informati(?=[ckq]) initial integrity internal international maint marketing media$
  medicat mental nursery officer organic ownership patience personal personnel physical physician
  police positiv prescri production productiv publicat resol responsib responsiv securit server
  servic statement station statisti surger trustee`);
const FIXED_STEM = new RegExp(`^(?:${[...FIXED_STEMS].join('|')})`);

/** Variant spellings, and forms that need more than a suffix removed. A final `_` keeps the rest. */
const REWRITES: readonly [RegExp, string][] = [
  [/(?<=\D{3})(?:js|\d\d?)$/, ''],
  [/(?<=.{3}[iy])z(?=[aeio])/, 's'],
  [/(?<=^(?:behavi|col|lab|neighb|hon|fav|flav))our/, 'or'],
  [/ae(?=[cdms])/, 'e'],
  [/(?<=.{3})el[nt]$/, 'l'],
  [/(?<=.{4}er)n$/, ''],
  [/^programm(?:ing|er|ier|ation).*/, 'programm_'],
  [/^licen[cs]/, 'licens'],
  [/^account(?:ing|an).*/, 'accountan'],
  [/^form(?:ee?r?|ar|a[ct]ion|at(?:eur|rice)|adora?)$/, 'formation_'],
  [/^(a[bn]|au[fs]|durch|ein|mit|um|vor|weiter)?ge(?!ner|st[ai]|ran)(.{4,}?)e?t$/, '$1$2'],
];

const INFLECTIONS = 'ing|ed|en|er|or|ar|ir|e?ment|ung(?:en)?|eur|euse|erin|(?<![bp])ly|[aeioy]';
/** These must leave five letters, or "appraisal" and "apprentice" would share a stem. */
const DERIVATIONS =
  'ship|ness|[ai]miento|[hk]eit|ion|i[vf]|it[ye]|idad|itat|rice|ist|ian|al|ic|iqu|isch|lich|' +
  '[ae]n[ct]|[ai]bl|ur|[ai]d|[ai]e?ndo|iert?|is|a[ct]';
const SUFFIX = new RegExp(`(?<=[a-z]{4})(?:${INFLECTIONS})$|(?<=[a-z]{5})(?:${DERIVATIONS})$`);

/** "caring" and "cared" restore the "e" of "care". "fixing" and "buyer" have none to restore. */
const SHORT_VERB_WITH_E = /^([^aeiou][aeiou][^aeiouwxy])(?:ing|ed|er)$/;
const SHORT_VERB = /^(.[aeiou][wxy])(?:ing|ed|er)$/;
const DOUBLED_CONSONANT = /([bgmnprtl])\1$|(m)m/;

function stripSuffixes(word: string): string {
  const stripped = word.replace(SUFFIX, '');
  return stripped === word ? word : stripSuffixes(stripped);
}

/** Returns what the forms of a word have in common. `key` is folded and singular. */
export function getStem(key: string): string {
  const fixedStem = FIXED_STEM.exec(key)?.[0];
  if (fixedStem) return fixedStem;
  const word = REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    IRREGULAR_FORMS.get(key) ?? key,
  );
  const base = word.replace(SHORT_VERB_WITH_E, '$1e').replace(SHORT_VERB, '$1');
  return stripSuffixes(base).replace(DOUBLED_CONSONANT, '$1$2');
}
