import { wordSet } from '../../fit/stopWords';

export type DegreeLevel =
  'associate' | 'diploma' | 'bachelor' | 'postgraduate' | 'master' | 'doctor';

/** A degree's level, its abbreviations, and what follows `Bachelor of` when it is written out. */
export const DEGREES: readonly (readonly [DegreeLevel, string, string?])[] = [
  ['associate', 'aa', 'arts'],
  ['associate', 'aas', 'applied science'],
  ['associate', 'adn asn', 'nursing'],
  ['associate', 'asc', 'science'],
  ['diploma', 'hnc'],
  ['diploma', 'hnd'],
  ['bachelor', 'bsc bs bsn', 'science'],
  ['bachelor', 'ba', 'arts'],
  ['bachelor', 'beng', 'engineering'],
  ['bachelor', 'btech', 'technology'],
  ['bachelor', 'bba', 'business administration'],
  ['bachelor', 'bcom bcomm', 'commerce'],
  ['bachelor', 'bed', 'education'],
  ['bachelor', 'bfa', 'fine arts'],
  ['bachelor', 'bsw', 'social work'],
  ['bachelor', 'llb', 'laws'],
  ['bachelor', 'mbbs mbchb', 'medicine'],
  ['postgraduate', 'pgce pgcert'],
  ['postgraduate', 'pgdip pgde'],
  ['master', 'msc ms msci msn', 'science'],
  ['master', 'ma', 'arts'],
  ['master', 'meng', 'engineering'],
  ['master', 'mba emba', 'business administration'],
  ['master', 'mcom', 'commerce'],
  ['master', 'mtech', 'technology'],
  ['master', 'med', 'education'],
  ['master', 'mfa', 'fine arts'],
  ['master', 'mph', 'public health'],
  ['master', 'mpa', 'public administration'],
  ['master', 'msw', 'social work'],
  ['master', 'mphil', 'philosophy'],
  ['master', 'mres', 'research'],
  ['master', 'mpharm', 'pharmacy'],
  ['master', 'llm', 'laws'],
  ['doctor', 'phd dphil', 'philosophy'],
  ['doctor', 'edd', 'education'],
  ['doctor', 'md', 'medicine'],
  ['doctor', 'dnp', 'nursing practice'],
  ['doctor', 'pharmd', 'pharmacy'],
  ['doctor', 'dpt', 'physical therapy'],
  ['doctor', 'psyd', 'psychology'],
  ['doctor', 'jd', 'law'],
];

/** Also an illness, a state, a job or a technology, so only its context makes it a degree. */
export const AMBIGUOUS_DEGREES = wordSet(
  'aa ba bs bed ma md ms med mfa mph mpa llm jd edd asc asn',
);

export const LEVEL_WORDS: ReadonlyMap<string, DegreeLevel> = new Map([
  ['associate', 'associate'],
  ['associates', 'associate'],
  ['bachelor', 'bachelor'],
  ['bachelors', 'bachelor'],
  ['undergraduate', 'bachelor'],
  ['postgraduate', 'postgraduate'],
  ['graduate', 'postgraduate'],
  ['advanced', 'postgraduate'],
  ['master', 'master'],
  ['masters', 'master'],
  ['doctor', 'doctor'],
  ['doctorate', 'doctor'],
  ['doctoral', 'doctor'],
  ['postdoctoral', 'doctor'],
]);

/** Level words that mean a degree with no `of` or `degree` after them. */
export const PLAIN_LEVEL_WORDS = wordSet('bachelor bachelors doctorate doctoral postdoctoral');

/** Each class of degree, as people write it. */
export const DEGREE_CLASSES: Readonly<Record<string, RegExp>> = {
  first:
    /\b(?:first|1st)[- ]class(?= (?:hono|hons|degree|graduate|b\.?(?:sc|a|eng)\b|bachelor|\w{1,20} (?:degree|graduate))|[),.]|$)|\b(?:a|grade) (?:first|1st)(?= in\b|[),.]|$)|[,(] ?(?:first|1st)(?=\)|\.?$)/gi,
  upperSecond: /\b2:(?:1|i)\b|\bupper[- ]second\b|\bsecond[- ]class\W{1,2}upper\b|\bgrade 2\.1\b/gi,
  lowerSecond:
    /\b2:(?:2|ii)\b|\blower[- ]second\b|\bsecond[- ]class\W{1,2}lower\b|\bgrade 2\.2\b/gi,
  distinction: /(?:\b(?:with|a|grade) |[,(] ?)distinction\b/gi,
  merit: /(?:\b(?:with|grade) |[,(] ?)merit\b/gi,
  cumLaude: /\bcum laude\b/gi,
  magna: /\bmagna cum\b/gi,
  summa: /\bsumma cum\b/gi,
};
