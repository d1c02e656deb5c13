import { isIn } from '../vocabulary/isIn';
import {
  ADEPT_WORDS,
  DATA_NOUNS,
  EMPLOYMENT_WORDS,
  FORMER_WORDS,
  HIRING_VERBS,
  JOINING_VERBS,
  ORGANISATION_KINDS,
  ORGANISATION_WORDS,
  USING_WORDS,
  WORKPLACE_NOUNS,
} from '../vocabulary/organisations';
import { isRoleNoun, LEARNERS, WISHING_WORDS } from '../vocabulary/roles';
import { monthNamed } from './dateMentions';
import { readNameRuns } from './nameRuns';
import type { NameRun } from './nameRuns';
import type { Word } from './sentences';
import { buildTerms } from './terms';
import type { Terms } from './terms';
import { hasCapital, isContent, isPossessive, phraseBefore, phraseFrom, runsOn } from './words';

/** What a sentence makes of a name. */
export type NameUse =
  | 'employer' // worked for X
  | 'organisation' // at X
  | 'firm' // X's accounts
  | 'partner' // with X, which could as well be a product
  | 'tool' // in X
  | 'modifier' // X reports
  | 'unclear';

interface NameContext {
  name: Word[];
  /** The word that introduces the name, past any `the`, and the word before that. */
  lead?: Word;
  beforeLead?: Word;
  next?: Word;
  /** The lower-case words that follow without a break. */
  nouns: Word[];
}

function settingOf(words: readonly Word[], { words: name, first }: NameRun): NameContext {
  const leadAt = first - (words[first - 1]?.key === 'the' && hasCapital(name[0]) ? 2 : 1);
  const beyond = first + name.length;
  return {
    name,
    lead: words[leadAt],
    beforeLead: words[leadAt - 1],
    next: words[beyond],
    nouns: phraseFrom(words, beyond, (word) => runsOn(word) && isContent(word)).slice(0, 2),
  };
}

function isWorker(word: Word | undefined): boolean {
  return (
    word !== undefined && isRoleNoun(word.key) && !isIn(LEARNERS, word) && !isIn(ADEPT_WORDS, word)
  );
}

/** `Analyst, Contoso, 2019`: a name between a job title and a date. */
function isInJobHeading(setting: NameContext): boolean {
  return followsTitle(setting) && hasCapital(setting.lead) && precedesDate(setting);
}

function followsTitle({ name, lead }: NameContext): boolean {
  return isWorker(lead) && !runsOn(name[0]) && !name[0]?.gap.includes(':');
}

function precedesDate({ next }: NameContext): boolean {
  return monthNamed(next) !== undefined || /^(?:19|20)\d\d$/.test(next?.key ?? '');
}

function isEmployer(setting: NameContext): boolean {
  const { name, lead, beforeLead, nouns } = setting;
  if (name[0]?.gap.endsWith('@ ') || isInJobHeading(setting)) return true;
  if (!lead && isIn(HIRING_VERBS, nouns[0]) && !isWorker(name.at(-1))) return true;
  if (!runsOn(name[0])) return false;
  if (isIn(JOINING_VERBS, lead) || lead?.key === 'ex') return true;
  if (isIn(FORMER_WORDS, lead)) return hasCapital(name[0]);
  if (lead?.key === 'by' || lead?.key === 'to') return isIn(HIRING_VERBS, beforeLead);
  if (lead?.key === 'for') return isIn(EMPLOYMENT_WORDS, beforeLead);
  // People also work with colleagues and with tools.
  if (lead?.key === 'with' || lead?.key === 'of')
    return (
      isIn(EMPLOYMENT_WORDS, beforeLead) &&
      !/^(?:work|consult|contract)/.test(beforeLead?.key ?? '')
    );
  return lead?.key === 'at' && (isIn(EMPLOYMENT_WORDS, beforeLead) || isWorker(beforeLead));
}

/** `Contoso Bank` and `Bank of Contoso`, but not `Bank Reconciliations`. */
export function isDesignated(name: readonly Word[]): boolean {
  return name.some(
    (word, place) => isIn(ORGANISATION_WORDS, word) && (place > 0 || name[1]?.key === 'of'),
  );
}

function isOrganisation({ name, lead, beforeLead }: NameContext): boolean {
  if (lead?.key === 'at') return !isIn(ADEPT_WORDS, beforeLead);
  return isDesignated(name);
}

function isFirm(context: NameContext): boolean {
  const { name, lead, next, nouns } = context;
  const headsLine = !lead && /[-–—|] /.test(next?.gap ?? '') && hasCapital(next);
  if (headsLine || name.some(isPossessive)) return true;
  return nouns.length === 0
    ? lead?.key === 'for'
    : nouns.some((noun) => isIn(WORKPLACE_NOUNS, noun));
}

function isPartner(context: NameContext): boolean {
  const { lead, nouns } = context;
  if (followsTitle(context) || precedesDate(context) || isIn(FORMER_WORDS, lead)) return true;
  if (nouns.length === 0) return /^(?:with|by|from|to|within|through|via)$/.test(lead?.key ?? '');
  return nouns.some(({ key }) => isRoleNoun(key) || key === 'trained');
}

function precedesDataNoun(words: readonly Word[], { first }: NameRun): boolean {
  const names = phraseFrom(
    words,
    first,
    (word) => (hasCapital(word) && !isPossessive(word)) || word.key === 'and',
  );
  const [noun, next] = words.slice(first + names.length, first + names.length + 2);
  return isIn(DATA_NOUNS, noun) && !(runsOn(next) && isContent(next));
}

function isExampleOfOrganisation(words: readonly Word[], { first }: NameRun): boolean {
  const lead = phraseBefore(words, first, ({ key }) => /^(?:including|like|such|as)$/.test(key));
  return lead.length > 0 && isIn(ORGANISATION_KINDS, words[first - lead.length - 1]);
}

export function getNameUse(words: readonly Word[], run: NameRun): NameUse {
  const context = settingOf(words, run);
  if (isIn(JOINING_VERBS, context.lead) && precedesDataNoun(words, run)) return 'tool';
  if (isEmployer(context)) return 'employer';
  if (isOrganisation(context)) return 'organisation';
  if (isFirm(context) || isExampleOfOrganisation(words, run)) return 'firm';
  if (isPartner(context)) return 'partner';
  if (isIn(USING_WORDS, context.lead) || context.lead?.key === 'at') return 'tool';
  return context.nouns.length > 0 ? 'modifier' : 'unclear';
}

/** Returns the names in `words` whose `NameUse` is one of `uses`. */
export function findNamesByUse(words: readonly Word[], ...uses: NameUse[]): Terms[] {
  return readNameRuns(words)
    .filter((run) => uses.includes(getNameUse(words, run)))
    .map((run) => buildTerms(run.words));
}

/** Whether the word at `place` is part of a hope, as in `keen to join Contoso`. */
export function isWishedFor(words: readonly Word[], place: number): boolean {
  const isPast = (word: Word): boolean =>
    /^(?:after|having|while|formerly|previously|ex|from|years|\w{3,}ed)$/.test(word.key);
  const isInWish = (word: Word): boolean => isIn(WISHING_WORDS, word) || !isPast(word);
  const near = phraseBefore(words, place, isInWish);
  const further = phraseBefore(words, place - near.length, isInWish);
  return [...further, ...near].some((word) => isIn(WISHING_WORDS, word));
}
