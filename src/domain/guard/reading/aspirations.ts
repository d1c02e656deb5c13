import { isIn } from '../vocabulary/isIn';
import { APPLICATION_WORDS, ASPIRATION_WORDS } from '../vocabulary/roles';
import type { Word } from './sentences';
import { isContent } from './words';

const PAST_MARKER = /^(?:after|having|while|whilst|former|formerly|previously|ex|from|years|time)$/;
const PAST_MARKER_DISTANCE = 3;
const VACANCY_REFERENCE =
  /(?<!held |in )\b(?:the|this) (?:\w+ ){0,4}(?:role|position|post) (?:at|with)$/;

function isProspective(word: Word): boolean {
  return isIn(ASPIRATION_WORDS, word) || isIn(APPLICATION_WORDS, word);
}

/** Matches `having` and `worked at`, but not the adjective in `advanced skills`. */
function isPastMarker(word: Word, next: Word | undefined): boolean {
  const isPastVerb = /^\w{3,}ed$/.test(word.key) && !isContent(next) && !isProspective(word);
  return isPastVerb || PAST_MARKER.test(word.key);
}

/** Matches `seeking` and `applying for`, but not `applying machine learning`. */
function isAspirationCue(word: Word | undefined, next: Word | undefined): boolean {
  return isIn(ASPIRATION_WORDS, word) || (word?.key === 'applying' && next?.key === 'for');
}

/** Whether the word at `index` is part of a goal, as in `seeking a Senior Analyst role`. */
export function isInAspiration(words: readonly Word[], index: number): boolean {
  const cueIndex = words.slice(0, index).findLastIndex((word, wordIndex) => {
    const next = words[wordIndex + 1];
    return isAspirationCue(word, next) || isPastMarker(word, next);
  });
  return isAspirationCue(words[cueIndex], words[cueIndex + 1]);
}

/** Whether the name at `index` is addressed as a future employer, not claimed as a past one. */
export function isProspectiveEmployer(words: readonly Word[], index: number): boolean {
  const startIndex = Math.max(0, index - PAST_MARKER_DISTANCE);
  const followsPastMarker = words
    .slice(startIndex, index)
    .some((word, offset) => isPastMarker(word, words[startIndex + offset + 1]));
  if (followsPastMarker) return false;
  const preceding = words.slice(0, index);
  if (preceding.some(isProspective)) return true;
  if (VACANCY_REFERENCE.test(preceding.map(({ key }) => key).join(' '))) return true;
  // `Contoso’s mission matches mine`, but not `Analyst at Contoso, keen to grow`.
  return index <= 1 && words.some((word) => isIn(APPLICATION_WORDS, word));
}
