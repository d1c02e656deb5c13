import { isWishedFor } from '../reading/nameUse';
import type { Sentence } from '../reading/sentences';
import { isContent, runsOn } from '../reading/words';
import type { Doubt, Knowledge } from './check';

/** Words that come from the role's requirements and from nothing that the user wrote. */
export function checkSkills({ words }: Sentence, known: Knowledge): Doubt[] {
  const doubts: Doubt[] = [];
  words.forEach((word, place) => {
    const isBorrowed = known.posting.skillStems.has(word.stem) && !known.hasStem(word.stem);
    if (!isBorrowed || !isContent(word) || isWishedFor(words, place)) return;
    const open = doubts.at(-1);
    if (open && open.end === words[place - 1]?.end && runsOn(word)) open.end = word.end;
    else doubts.push({ kind: 'skill', start: word.start, end: word.end });
  });
  return doubts;
}
