import { isInAspiration } from '../reading/aspirations';
import type { Sentence, Word } from '../reading/sentences';
import { isContent, runsOn } from '../reading/words';
import type { FindingSpan, Knowledge } from './check';

/** Part of a compound counts only next to another keyword: `conversion optimisation`. */
function isPostingSkill(words: readonly Word[], index: number, { posting }: Knowledge): boolean {
  const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
  const isKeyword = (candidate?: Word): boolean => posting.skillStems.has(candidate?.stem ?? '');
  if (!word || !isKeyword(word) || !isContent(word)) return false;
  return (
    posting.standaloneSkillStems.has(word.stem) ||
    (runsOn(word) && isKeyword(previous)) ||
    (runsOn(next) && isKeyword(next))
  );
}

/** Finds skills that are in the posting's requirements and not in the user's text. */
export function checkSkills({ words }: Sentence, known: Knowledge): FindingSpan[] {
  const findings: FindingSpan[] = [];
  words.forEach((word, index) => {
    if (known.hasStem(word.stem) || !isPostingSkill(words, index, known)) return;
    if (isInAspiration(words, index)) return;
    const previous = findings.at(-1);
    if (previous && previous.end === words[index - 1]?.end && runsOn(word)) previous.end = word.end;
    else findings.push({ kind: 'skill', start: word.start, end: word.end });
  });
  return findings;
}
