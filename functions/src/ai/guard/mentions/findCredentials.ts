import { groupConsecutiveItems } from '@/utils/arrays';
import type { Sentence } from '../compareSentence';
import { getLeadIn, getLeadOut, hasWord, joinKeys } from '../phrases';
import { readAfter, readBefore, splitClauses } from '../phrases';
import type { Term } from '../terms';
import { BEFORE_CUE, FOR_WORKPLACE, HOLDING_VERB, LEARNER } from '../vocabulary/qualifications';
import { isContent, isQualificationWord, type Word } from '../words';
import { isJobTitleWord } from './classifyName';
import { findSubject, isInNounPhrase, isParticiple, readModifiers } from './findSubject';

/** `other` covers other people's qualifications, and other senses of the word. */
type Owner = 'writer' | 'other' | 'unknown';

/** A qualification that a text mentions, as the `cue` "degree" with the `subject` "history". */
export interface Credential {
  term: Term;
  cue: Word[];
  subject: Word[];
  owner: Owner;
}

const COUNT_OR_PLURAL = /^\d|[^s]s$/;
/** "Degree level" and "course covering" are still about the qualification. */
const HEAD_NOUN = /(?<!ing|level|status)$/;

const readClauseBefore = (cue: Word[]): Word[] => splitClauses(readBefore(cue)).at(-1) ?? [];

function readCommonNounsAfter(cue: Word[], { language }: Sentence): Word[] {
  if (language !== 'en') return [];
  return readAfter(cue, isInNounPhrase).filter((word) => !word.isCapitalised);
}

/** "Qualified accountant" is about the writer, and "qualified leads" about the work. */
function describesWriter(cue: Word[], sentence: Sentence): boolean {
  const nouns = sentence.language === 'romance' ? readClauseBefore(cue) : readAfter(cue, isContent);
  if ([...cue, ...nouns].some((word) => isJobTitleWord(word, sentence))) return true;
  if (sentence.scopeKind === 'entry') return false;
  return !hasWord(readCommonNounsAfter(cue, sentence), COUNT_OR_PLURAL);
}

/** Whether the qualification is denied, or is a learner's or the workplace's. */
function isDisclaimed(cue: Word[]): boolean {
  const clause = readClauseBefore(cue);
  if (hasWord([...clause, ...readAfter(cue, isInNounPhrase)], LEARNER)) return true;
  return BEFORE_CUE.notHeld.test(joinKeys(clause)) || FOR_WORKPLACE.test(getLeadOut(cue));
}

function findOwner(cue: Word[], { kind, name }: Term, sentence: Sentence): Owner {
  const leadIn = getLeadIn([...readModifiers(cue, sentence), ...cue]);
  const isAdjective = cue.some(isParticiple) && kind !== 'study';
  if (isAdjective && BEFORE_CUE.role.test(leadIn)) return 'writer';
  if (isDisclaimed(cue) || (isAdjective && BEFORE_CUE.otherPerson.test(leadIn))) return 'other';
  if (isAdjective) return describesWriter(cue, sentence) ? 'writer' : 'other';

  const nouns = readAfter(cue, isInNounPhrase);
  // In "le diplôme DELF", only the name is checked.
  if (kind === 'category' && nouns[0]?.term?.kind === 'credential') return 'other';
  // In "licence renewals" and "first-class service", the word only describes a noun.
  const isModifier = hasWord(readCommonNounsAfter(cue, sentence).filter(isContent), HEAD_NOUN);
  if (isModifier && !nouns.some(isQualificationWord))
    return kind === 'award' || kind === 'credential' ? 'unknown' : 'other';
  if (hasWord(readBefore(cue), HOLDING_VERB)) return 'writer';
  const isHeld = name === 'graduate' || BEFORE_CUE.held.test(leadIn);
  return isHeld && sentence.scopeKind !== 'entry' ? 'writer' : 'unknown';
}

export function findCredentials(words: Word[], sentence: Sentence): Credential[] {
  const startsCue = (word: Word): boolean => word.term !== word.previous?.term;
  return groupConsecutiveItems(words.filter(isQualificationWord), startsCue).flatMap((cue) => {
    const term = cue[0]?.term;
    if (!term) return [];
    const subject = findSubject(cue, sentence);
    return { term, cue, subject, owner: findOwner(cue, term, sentence) };
  });
}
