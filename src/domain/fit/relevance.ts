import { createMatcher, type Hit, type Passage } from './matcher';
import { isSpecificKey, isSpecificWord } from './generalWords';

/** Returns false for a hit whose only shared keyword is a general word, such as "basic". */
export function isRelevantHit({ keys, isExact }: Hit<unknown>): boolean {
  return isExact || keys.length > 1 || keys.some(isSpecificKey);
}

/**
 * Returns a function that lists the `passages` relevant to a requirement, most relevant first.
 * Unlike a coverage label, it accepts another form of a word: "Mentored" for "mentoring".
 */
export function createRelevanceRanker<Source extends Passage>(
  passages: readonly Source[],
): (requirement: string) => Hit<Source>[] {
  const matchRequirement = createMatcher(passages).match;
  return (requirement) => {
    const match = matchRequirement(requirement);
    const otherForms = match.missingWords
      .filter(isSpecificWord)
      .flatMap(({ otherForm }) => otherForm ?? []);
    const { hits } =
      otherForms.length > 0 ? matchRequirement([requirement, ...otherForms].join(', ')) : match;
    return hits.filter(isRelevantHit);
  };
}
