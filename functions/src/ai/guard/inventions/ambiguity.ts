import type { Sentence } from '../compareSentence';
import { findExpandedWords } from '../matching';
import { hasKey, hasTag } from '../phrases';
import { classifyWord } from '../tagging/tagWords';
import { classifyTerm } from '../terms';
import { THIRD_PARTY_ROLE } from '../vocabulary/records';
import type { Word } from '../words';
import type { Suspect } from './suspects';

const MODEL_NUMBER = /^(?:[A-Z]+\d|\d+[A-Z])/;
const PLURAL_ACRONYM = /^[A-Z]{2,}s$/;
const ROLE_NOUN_ENDING = /(?:[eo]r|ist|ian|ant|nurse)$/;

/** As in "Airbus A320", "a BMW supplier" and "SMBs". */
function namesThirdParty({ word, span }: Suspect, { careerByStem }: Sentence): boolean {
  const { text, stem, next } = word;
  if (next && MODEL_NUMBER.test(next.text) && careerByStem.has(next.stem)) return true;
  const hasRole = hasKey(span.at(-1)?.next, THIRD_PARTY_ROLE) && careerByStem.has(stem);
  return hasRole || PLURAL_ACRONYM.test(text);
}

const speaksOfStudy = (word: Word): boolean =>
  !!classifyTerm(word) ||
  hasTag(word, ['credential', 'issuer', 'grade', 'cue']) ||
  classifyWord(word).includes('acquisition');

/** Whether `word` is in a clause like that of "licensed nurse managing telemetry". */
function isInParticipleClause({ key, previous, next }: Word): boolean {
  if (!previous?.isContent || !previous.previous) return false;
  const followsRole =
    classifyWord(previous).includes('title') && hasKey(previous, ROLE_NOUN_ENDING);
  const isParticiple = key.endsWith('ing') && !!next && !next.term;
  return (followsRole && isParticiple) || isInParticipleClause(previous);
}

/** The tagger can mistake a field of work for a subject of study. */
function describesWork({ word }: Suspect, { words }: Sentence): boolean {
  if (word.isName || word.term || word.tag !== 'subject') return false;
  return isInParticipleClause(word) || !words.some(speaksOfStudy);
}

/** As in "infrastructure as code (IaC)". */
function abbreviatesCommonNoun({ word }: Suspect, { words }: Sentence): boolean {
  const expansion = word.separator === ' (' ? findExpandedWords(words, [word]) : [];
  return (
    expansion.length > 0 && !expansion.some((part) => part.isCapitalised || classifyTerm(part))
  );
}

/** Whether `suspect` has a plain honest reading, so that it is at most warned of. */
export function isAmbiguous(suspect: Suspect, sentence: Sentence): boolean {
  if (abbreviatesCommonNoun(suspect, sentence)) return true;
  return suspect.kind === 'employer'
    ? namesThirdParty(suspect, sentence)
    : describesWork(suspect, sentence);
}
