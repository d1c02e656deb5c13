import { isWishedFor } from '../reading/nameUse';
import type { Sentence, Word } from '../reading/sentences';
import { anyCovers } from '../reading/terms';
import {
  isContent,
  isHyphenated,
  isPossessive,
  phraseBefore,
  phraseFrom,
  runsOn,
  spanOf,
  stemsOf,
} from '../reading/words';
import { DETERMINERS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import { isRoleNoun, LEADING_VERBS, RANK_PREFIXES, RANK_TITLES } from '../vocabulary/roles';
import type { Doubt, Knowledge } from './check';

/** `Senior Data Analyst`, `Head of Sales` or `director`, if one starts at `place`. */
function rankedTitleAt(words: readonly Word[], place: number, word: Word): Word[] {
  if (isIn(RANK_TITLES, word)) return isPossessive(word) ? [] : [word];
  if (!isIn(RANK_PREFIXES, word)) return [];
  if (word.key === 'head' && words[place + 1]?.key === 'of') return words.slice(place, place + 3);
  const rest = phraseFrom(words, place + 1, (next) => runsOn(next) && isContent(next)).slice(0, 3);
  const length = rest.findIndex(({ key }) => isRoleNoun(key)) + 1;
  return length > 0 ? [word, ...rest.slice(0, length)] : [];
}

/** `Reported to the Finance Director` gives the title to somebody else. */
function isSomebodyElse(words: readonly Word[], place: number): boolean {
  const describing = phraseBefore(
    words,
    place,
    (word, at) => isContent(word) && runsOn(words[at + 1]),
  );
  const lead = words[place - describing.length - 1]?.key ?? '';
  const beforeLead = words[place - describing.length - 2]?.key ?? 'as';
  return (
    /^(?:to|for|with|by|my|our)$/.test(lead) ||
    (/^(?:the|an?)$/.test(lead) && !/^(?:as|am|was)$/.test(beforeLead))
  );
}

function hasHeld(title: readonly Word[], known: Knowledge): boolean {
  const isModest = title.every(({ key }) => key === 'leader' || key === 'supervisor');
  return (
    anyCovers(known.passages, title) ||
    (isModest && known.titles.some(({ stems }) => stems.has('manag')))
  );
}

function isLeadingVerb(words: readonly Word[], index: number): boolean {
  if (!isIn(LEADING_VERBS, words[index])) return false;
  const hasObject = runsOn(words[index + 1]) && words[index + 1]?.key !== 'to';
  const isAdjective = isHyphenated(words[index]) || isIn(DETERMINERS, words[index - 1]);
  return hasObject && !isAdjective;
}

/** Whether the user's own sentence about the same work also says that they led it. */
function hasLeadershipEvidence(work: readonly string[], known: Knowledge): boolean {
  const overlapCounts = known.sentences.map(({ terms }) =>
    work.reduce((count, stem) => count + Number(terms.stems.has(stem)), 0),
  );
  const maxOverlap = overlapCounts.reduce((a, b) => Math.max(a, b), 1);
  return known.sentences.some(
    ({ words }, index) =>
      overlapCounts[index] === maxOverlap &&
      words.some((word, index) => isLeadingVerb(words, index) || isIn(RANK_TITLES, word)),
  );
}

/** A grander title than any the user has held, or a leading part in work that they only shared. */
export function checkSeniority({ words }: Sentence, known: Knowledge): Doubt[] {
  return words.flatMap((word, index): Doubt[] => {
    const title = rankedTitleAt(words, index, word);
    if (title.length === 0 && !isLeadingVerb(words, index)) return [];
    const isSupported =
      isWishedFor(words, index) ||
      (title.length > 0
        ? isSomebodyElse(words, index) || hasHeld(title, known)
        : hasLeadershipEvidence(stemsOf(phraseFrom(words, index, () => true)), known));
    return isSupported ? [] : [{ kind: 'seniority', ...spanOf([word, ...title]) }];
  });
}
