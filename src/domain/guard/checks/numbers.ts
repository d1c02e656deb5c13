import { readDegreeClasses } from '../reading/degreeMentions';
import { readQuantities } from '../reading/quantities';
import type { Quantity } from '../reading/quantities';
import type { Sentence } from '../reading/sentences';
import type { FindingSpan, Knowledge } from './check';

function overlap(these: readonly string[], those: readonly string[]): boolean {
  return these.some((stem) => those.includes(stem));
}

function isSameAmount(claim: Quantity, fact: Quantity): boolean {
  if (claim.rateInterval && fact.rateInterval && claim.rateInterval !== fact.rateInterval)
    return false;
  if (claim.unit === fact.unit) return claim.value === fact.value;
  return claim.unit === 'magnitude' && fact.unit !== 'percent' && fact.value >= claim.value * 2;
}

/** Small counts recur by chance, so `28 beds` must not vouch for `28 students`. */
function isSameThing(claim: Quantity, fact: Quantity): boolean {
  const [around, aroundFact] = [
    [...claim.before, ...claim.after],
    [...fact.before, ...fact.after],
  ];
  if (around.length === 0 || aroundFact.length === 0) return true;
  if (claim.unit !== 'count' || claim.value > 100) return overlap(around, aroundFact);
  const nearest = ({ before, after }: Quantity): string[] => [
    ...before.slice(0, 1),
    ...after.slice(0, 1),
  ];
  return (
    overlap(nearest(claim), nearest(fact)) ||
    overlap(claim.after.slice(0, 2), fact.after.slice(0, 2))
  );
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
    .filter(
      (claim) =>
        !known.quantities.some((fact) => isSameAmount(claim, fact) && isSameThing(claim, fact)),
    )
    .map(({ start, end }) => ({ kind: 'number', start, end }));
}
