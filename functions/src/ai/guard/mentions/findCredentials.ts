import { groupConsecutiveItems } from '@/utils/arrays';
import type { Comparison } from '../checks/check';
import { hasKey, hasWord, joinKeys, readAfter, readBefore, splitClauses } from '../phrases';
import type { Term } from '../terms';
import * as cues from '../vocabulary/qualifications';
import { COMPOUND_HEAD } from '../vocabulary/terms';
import { isContent, isQualificationWord, splitWords, type Word } from '../words';
import { isJobTitleWord } from './findNames';

/** A qualification that a text mentions, as the `cue` "degree" with the `subject` "history". */
export interface Credential {
  term: Term;
  cue: Word[];
  subject: Word[];
  /** `other` covers other people's qualifications, and other senses of the word. */
  owner: 'writer' | 'other' | 'unknown';
}

const { BEFORE_CREDENTIAL, AFTER_CREDENTIAL } = cues;

const isParticiple = (word: Word): boolean =>
  !!word.term && word.term.kind !== 'award' && cues.PARTICIPLE.test(word.text);

function isInNounPhrase(word: Word): boolean {
  const isVerb = !word.isCapitalised && (word.isGeneric || /[^e]ed$/.test(word.key));
  return !hasKey(word, cues.HOLDING_VERB) && (word.isContent ? !isVerb : /^\d/.test(word.key));
}

/** In French and Spanish, only a final adjective, as in "ingénieur diplômé", follows its subject. */
function readModifiers(cue: Word[], { language }: Comparison): Word[] {
  if (language === 'other' && !cue.every((word) => isParticiple(word) && !word.next)) return [];
  return readBefore(cue, (word) => isInNounPhrase(word) && !isParticiple(word));
}

/** Reads "in History" after `phrase`. "Bachelor of Media in Journalism" has a second link. */
function readLinkedPhrase(phrase: Word[]): Word[] {
  const [link] = readAfter(phrase, (word) => hasKey(word, cues.SUBJECT_LINK));
  const isLink = ({ key }: Word): boolean =>
    /^(?:an?|une?)$/.test(key) || (key === 'in' && link?.key === 'of');
  return link ? readAfter([link], (word) => isInNounPhrase(word) || isLink(word)) : [];
}

function findSubject(cue: Word[], { kind }: Term, comparison: Comparison): Word[] {
  const last = cue.at(-1);
  if (!last || kind === 'grade' || kind === 'credential') return [];
  // "NEBOSH" is the subject of "NEBOSH Diploma", but "degree" is not that of "bachelor's degree".
  const isSubject = (word: Word): boolean =>
    isQualificationWord(word)
      ? kind !== 'award' && word.term?.kind === 'credential'
      : word.isContent && !word.isGeneric && !hasKey(word, cues.NOT_A_SUBJECT);
  const prefix = splitWords(last.key.slice(0, COMPOUND_HEAD.exec(last.key)?.index ?? 0));
  const compoundParts = prefix.map((word) => ({ ...word, start: last.start, end: last.end }));
  // "Excel (certified)" has its subject before the bracket.
  const isBracketed = last.separator === ' (' && isParticiple(last);
  const outside = comparison.words.filter(({ end }) => end === last.start - 2);
  const modifiers = isBracketed ? outside : readModifiers(cue, comparison);
  const before = [...modifiers, ...compoundParts].filter(isSubject);

  // The subject follows in "chartered engineer", but precedes in "AWS-certified engineer".
  const isAdjective = isParticiple(last) && !(last.isCapitalised && last.previous);
  const needsSubject = !last.isContent || (isAdjective && before.length === 0 && !last.next?.term);
  const takesNoun = needsSubject || comparison.language === 'other';
  const isInName = (word: Word): boolean =>
    !!word.term || !word.isContent || (word.isCapitalised && !isAdjective);
  const after = readAfter(cue, (word) => isInNounPhrase(word) && (takesNoun || isInName(word)));
  const hasSubject = after.some((word) => isSubject(word) && !cues.LEVEL.test(word.text));
  const linked = hasSubject ? [] : readLinkedPhrase([...cue, ...after]);
  return [...before, ...after, ...linked].filter(isSubject);
}

function findOwner(cue: Word[], { kind, name }: Term, comparison: Comparison): Credential['owner'] {
  const { language, scopeKind } = comparison;
  const clause = splitClauses(readBefore(cue)).at(-1) ?? [];
  const nouns = readAfter(cue, isInNounPhrase);
  const leadIn = joinKeys(readBefore([...readModifiers(cue, comparison), ...cue]));
  const leadOut = joinKeys(readAfter(cue));
  if (/\b(?:as an?|als)$/.test(leadIn) && cue.some(isParticiple)) return 'writer';
  if (hasWord([...clause, ...nouns], cues.LEARNER)) return 'other';
  if (BEFORE_CREDENTIAL.notHeld.test(joinKeys(clause))) return 'other';
  if (AFTER_CREDENTIAL.notHeld.test(leadOut)) return 'other';
  if (AFTER_CREDENTIAL.held.test(leadOut)) return 'writer';

  const commonNouns = nouns.filter((word) => language === 'en' && !word.isCapitalised);
  if (cue.some(isParticiple) && kind !== 'study') {
    if (BEFORE_CREDENTIAL.otherPerson.test(leadIn)) return 'other';
    const described = [...cue, ...(language === 'other' ? clause : readAfter(cue, isContent))];
    const isTitle = (word: Word): boolean => isJobTitleWord(word, comparison);
    if (described.some(isTitle) || /^(?:in|as) /.test(leadOut)) return 'writer';
    // In "registered 60 suppliers" and "qualified leads", the word is about the work.
    return scopeKind === 'entry' || hasWord(commonNouns, /^\d|[^s]s$/) ? 'other' : 'writer';
  }
  // In "licence renewals" and "first-class service", the word only describes a noun.
  const isModifier = hasWord(commonNouns.filter(isContent), /(?<!ing|level|status)$/);
  if (isModifier && !nouns.some(isQualificationWord))
    return kind === 'award' || kind === 'credential' ? 'unknown' : 'other';
  const isOwn = name === 'graduate' || BEFORE_CREDENTIAL.held.test(leadIn);
  const isHeld = (isOwn && scopeKind !== 'entry') || hasWord(readBefore(cue), cues.HOLDING_VERB);
  return isHeld ? 'writer' : 'unknown';
}

export function findCredentials(words: Word[], comparison: Comparison): Credential[] {
  const startsCue = (word: Word): boolean => word.term !== word.previous?.term;
  return groupConsecutiveItems(words.filter(isQualificationWord), startsCue).flatMap((cue) => {
    const term = cue[0]?.term;
    if (!term) return [];
    const subject = findSubject(cue, term, comparison);
    return { term, cue, subject, owner: findOwner(cue, term, comparison) };
  });
}
