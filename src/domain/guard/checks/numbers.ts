import { readDegreeClasses } from '../reading/degreeMentions';
import { readQuantities } from '../reading/quantities';
import type { Quantity } from '../reading/quantities';
import type { Sentence } from '../reading/sentences';
import type { FindingSpan, Knowledge } from './check';

function overlap(these: readonly string[], those: readonly string[]): boolean {
  return these.some((stem) => those.includes(stem));
}

function isSameAmount(claim: Quantity, fact: Quantity): boolean {
  if (claim.unit === fact.unit) return claim.value === fact.value;
  return claim.unit === 'magnitude' && fact.unit !== 'percent' && fact.value >= claim.value * 2;
}

const MAX_SMALL_COUNT = 100;

/** Small counts recur by chance, so `28 beds` does not support `28 students`. */
function hasSameSubject(claim: Quantity, fact: Quantity): boolean {
  const claimContext = [...claim.before, ...claim.after];
  const factContext = [...fact.before, ...fact.after];
  if (claimContext.length === 0 || factContext.length === 0) return true;
  const isSmallCount = claim.unit === 'count' && claim.value <= MAX_SMALL_COUNT;
  if (!isSmallCount || claim.nouns.length === 0) return overlap(claimContext, factContext);
  const getSubjectStems = ({ before, nouns }: Quantity): string[] => [
    ...before.slice(0, 1),
    ...nouns,
  ];
  return overlap(getSubjectStems(claim), getSubjectStems(fact));
}

function isSupported(claim: Quantity, known: Knowledge): boolean {
  const facts = known.quantities.filter(
    (fact) => isSameAmount(claim, fact) && hasSameSubject(claim, fact),
  );
  const intervals = facts.flatMap(({ rateInterval }) => rateInterval ?? []);
  // `$900 a year` does not support `$900 a month`.
  if (claim.rateInterval && intervals.length > 0) return intervals.includes(claim.rateInterval);
  return facts.length > 0;
}

/** Whether `claim` restates a negation: `zero injuries` for `no injuries`. */
function isRestatedNegation(claim: Quantity, known: Knowledge): boolean {
  if (claim.value !== 0) return false;
  return claim.after
    .slice(0, 2)
    .flatMap(known.findPassages)
    .some(({ words }) => words.some(({ key }) => /^(?:no|without|never)$/.test(key)));
}

/** Finds amounts that the evidence lacks, or that it states of something else. */
export function checkNumbers(sentence: Sentence, known: Knowledge): FindingSpan[] {
  const degreeClasses = new Set(readDegreeClasses(sentence).map(({ start }) => start));
  return readQuantities(sentence)
    .filter((claim) => !degreeClasses.has(claim.start) && !isRestatedNegation(claim, known))
    .filter((claim) => !isSupported(claim, known))
    .map(({ start, end }) => ({ kind: 'number', start, end }));
}
