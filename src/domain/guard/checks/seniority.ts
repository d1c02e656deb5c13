import { isInAspiration } from '../reading/aspirations';
import type { Sentence, Word } from '../reading/sentences';
import type { Terms } from '../reading/terms';
import {
  isContent,
  isHyphenated,
  isPeopleNoun,
  isPossessive,
  phraseBefore,
  phraseFrom,
  runsOn,
  spanOf,
  stemsOf,
} from '../reading/words';
import { DETERMINERS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import {
  INITIATIVE_WORDS,
  isRoleNoun,
  LEADING_VERBS,
  OWNERSHIP_VERBS,
  RANK_PREFIXES,
  RANK_TITLES,
  SUPPORTING_WORDS,
} from '../vocabulary/roles';
import type { FindingSpan, Knowledge } from './check';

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

function hasHeldTitle(title: readonly Word[], known: Knowledge): boolean {
  const isModest = title.every(({ key }) => key === 'leader' || key === 'supervisor');
  return (
    known.hasPhrase(title) || (isModest && known.titles.some(({ stems }) => stems.has('manag')))
  );
}

function isLeadingVerb(words: readonly Word[], index: number): boolean {
  if (!isIn(LEADING_VERBS, words[index])) return false;
  const hasObject =
    runsOn(words[index + 1]) &&
    !/^(?:to|into|for|from|in|by|per|through)$/.test(words[index + 1]?.key ?? '');
  const isAdjective = isHyphenated(words[index]) || isIn(DETERMINERS, words[index - 1]);
  return hasObject && !isAdjective;
}

/** Returns the evidence passages that share the most stems with `phrase`, and at least one. */
function findClosestPassages(phrase: readonly Word[], known: Knowledge): Terms[] {
  const overlapCounts = new Map<Terms, number>();
  for (const passage of [...new Set(stemsOf(phrase))].flatMap(known.findPassages))
    overlapCounts.set(passage, (overlapCounts.get(passage) ?? 0) + 1);
  const maxOverlap = [...overlapCounts.values()].reduce((a, b) => Math.max(a, b), 0);
  return [...overlapCounts.keys()].filter((passage) => overlapCounts.get(passage) === maxOverlap);
}

function statesSupportingRole({ words }: Terms): boolean {
  return words.slice(0, 3).some((word) => isIn(SUPPORTING_WORDS, word));
}

function statesLeadership(passage: Terms): boolean {
  if (statesSupportingRole(passage)) return false;
  const { words } = passage;
  return words.some(
    (word, index) =>
      isLeadingVerb(words, index) || isIn(RANK_TITLES, word) || isIn(INITIATIVE_WORDS, word),
  );
}

/** Whether the evidence supports `phrase`, which starts with a leadership verb. */
function hasLeadershipEvidence(phrase: readonly Word[], known: Knowledge): boolean {
  const sources = findClosestPassages(phrase, known);
  if (sources.some(statesLeadership)) return true;
  const isIndividualWork =
    isIn(OWNERSHIP_VERBS, phrase[0]) && !phrase.slice(1, 5).some(isPeopleNoun);
  return isIndividualWork && sources.length > 0 && !sources.some(statesSupportingRole);
}

/** Finds job titles and leadership verbs that claim more seniority than the evidence shows. */
export function checkSeniority({ words }: Sentence, known: Knowledge): FindingSpan[] {
  return words.flatMap((word, index): FindingSpan[] => {
    const title = rankedTitleAt(words, index, word);
    if (title.length === 0 && !isLeadingVerb(words, index)) return [];
    const isSupported =
      isInAspiration(words, index) ||
      (title.length > 0
        ? isSomebodyElse(words, index) || hasHeldTitle(title, known)
        : hasLeadershipEvidence(
            phraseFrom(words, index, () => true),
            known,
          ));
    return isSupported ? [] : [{ kind: 'seniority', ...spanOf([word, ...title]) }];
  });
}
