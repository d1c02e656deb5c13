import { wordSet } from '../../fit/stopWords';

const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...SMALL.map((word, value) => [word, value] as const),
  ...TENS.map((word, place) => [word, 20 + place * 10] as const),
]);

export const SCALES: ReadonlyMap<string, number> = new Map(
  Object.entries({
    dozen: 12,
    hundred: 100,
    k: 1e3,
    thousand: 1e3,
    lakh: 1e5,
    lakhs: 1e5,
    crore: 1e7,
    crores: 1e7,
    cr: 1e7,
    m: 1e6,
    mn: 1e6,
    mm: 1e6,
    million: 1e6,
    b: 1e9,
    bn: 1e9,
    billion: 1e9,
  }),
);

export type Unit = 'count' | 'percent' | 'money' | 'times' | 'years' | 'magnitude';

export const UNIT_WORDS: ReadonlyMap<string, Unit> = new Map(
  Object.entries<Unit>({
    percent: 'percent',
    pct: 'percent',
    percentage: 'percent',
    x: 'times',
    fold: 'times',
    year: 'years',
    years: 'years',
    yr: 'years',
    yrs: 'years',
    pounds: 'money',
    dollars: 'money',
    dollar: 'money',
    euros: 'money',
    gbp: 'money',
    usd: 'money',
    eur: 'money',
  }),
);

/** Words that state an amount without a number. */
export const AMOUNT_WORDS = [
  { words: wordSet('double doubled doubling twice twofold'), value: 2, unit: 'times' },
  { words: wordSet('triple tripled tripling trebled threefold'), value: 3, unit: 'times' },
  { words: wordSet('quadrupled quadrupling fourfold'), value: 4, unit: 'times' },
  { words: wordSet('fivefold'), value: 5, unit: 'times' },
  { words: wordSet('tenfold'), value: 10, unit: 'times' },
  { words: wordSet('half halved halving'), value: 50, unit: 'percent' },
  { words: wordSet('decade'), value: 10, unit: 'years' },
  { words: wordSet('decades'), value: 20, unit: 'years' },
  { words: wordSet('dozens'), value: 12, unit: 'magnitude' },
  { words: wordSet('hundreds'), value: 100, unit: 'magnitude' },
  { words: wordSet('thousands'), value: 1e3, unit: 'magnitude' },
  { words: wordSet('millions multimillion'), value: 1e6, unit: 'magnitude' },
  { words: wordSet('billions multibillion'), value: 1e9, unit: 'magnitude' },
] as const;

/** The percentage in `by a third`. */
export const FRACTIONS: ReadonlyMap<string, number> = new Map(
  Object.entries({ third: 33, quarter: 25, fifth: 20, tenth: 10 }),
);

export const MONTHS = [
  'jan january',
  'feb february',
  'mar march',
  'apr april',
  'may',
  'jun june',
  'jul july',
  'aug august',
  'sep sept september',
  'oct october',
  'nov november',
  'dec december',
].map((names) => wordSet(names));

/** Words after which four digits are a year, whatever follows. */
export const YEAR_LEADS = wordSet(`
  in since until till during a an the early mid late spring summer autumn fall winter q1 q2 q3 q4
  circa fy`);

export const ONGOING_WORDS = wordSet('present current now today date ongoing');

/** Currency codes and letter symbols that precede an amount: `AED 40,000`, `R2.4m`. */
export const CURRENCY_PREFIXES = wordSet(`
  usd gbp eur cad aud nzd sgd hkd chf sek nok dkk pln aed sar qar inr pkr ngn kes zar brl mxn jpy
  cny rmb myr r rs rm ksh`);

/**
 * German, French, Spanish and Portuguese. Some are also names, so they count only before a year.
 */
export const NON_ENGLISH_MONTHS = [
  'januar janvier enero janeiro',
  'februar fevrier febrero fevereiro',
  'marz mars marzo marco',
  'avril abril',
  'mai mayo maio',
  'juni juin junio junho',
  'juli juillet julio julho',
  'aout agosto',
  'septembre septiembre setembro',
  'oktober octobre octubre outubro',
  'novembre noviembre novembro',
  'dezember decembre diciembre dezembro',
].map((names) => wordSet(names));

/** The intervals of a rate, as in `a month` or `monthly`. */
export const RATE_INTERVALS = [
  /\b(?:(?:an|per|each|every) hour|hourly)\b/,
  /\b(?:(?:a|per|each|every) (?:day|night|shift)|daily|nightly)\b/,
  /\b(?:(?:a|per|each|every) week|weekly)\b/,
  /\b(?:(?:a|per|each|every) month|monthly)\b/,
  /\b(?:(?:a|per|each|every) (?:year|annum)|yearly|annual|annually)\b/,
];
