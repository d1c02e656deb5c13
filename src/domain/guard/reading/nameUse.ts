import { isIn } from '../vocabulary/isIn';
import {
  ADEPT_WORDS,
  COLLABORATION_WORDS,
  CONFORMANCE_WORDS,
  DATA_NOUNS,
  EMPLOYMENT_WORDS,
  ENGAGEMENT_NOUNS,
  EXPERIENCE_NOUNS,
  FORMER_WORDS,
  HIRING_VERBS,
  JOINING_VERBS,
  ORGANISATION_KINDS,
  ORGANISATION_WORDS,
  USING_WORDS,
  WORKPLACE_NOUNS,
} from '../vocabulary/organisations';
import { isRoleNoun, LEARNERS } from '../vocabulary/roles';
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
  return isWorker(lead) && !runsOn(name[0]) && !/[:(]/.test(name[0]?.gap ?? '');
}

function precedesDate({ next }: NameContext): boolean {
  return monthNamed(next) !== undefined || /^(?:19|20)\d\d$/.test(next?.key ?? '');
}

function isEmployerUse(setting: NameContext): boolean {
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
  if (lead?.key === 'from' && isIn(EXPERIENCE_NOUNS, beforeLead)) return true;
  return isDesignated(name);
}

function isCompanyUse({ name, lead, beforeLead, next, nouns }: NameContext): boolean {
  const startsHeading = !lead && /[-–—|] /.test(next?.gap ?? '') && hasCapital(next);
  if (startsHeading || name.some(isPossessive)) return true;
  if (nouns.length > 0) return nouns.some((noun) => isIn(WORKPLACE_NOUNS, noun));
  return lead?.key === 'for' || (lead?.key === 'with' && isIn(COLLABORATION_WORDS, beforeLead));
}

function isPartnerUse(context: NameContext): boolean {
  const { lead, nouns } = context;
  if (followsTitle(context) || precedesDate(context) || isIn(FORMER_WORDS, lead)) return true;
  if (nouns.length === 0) return /^(?:with|by|from|to|within|through|via)$/.test(lead?.key ?? '');
  return nouns.some((noun) => isRoleNoun(noun.key) || isIn(ENGAGEMENT_NOUNS, noun));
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
  if (isEmployerUse(context)) return 'employer';
  if (isOrganisation(context)) return 'organisation';
  if (isCompanyUse(context) || isExampleOfOrganisation(words, run)) return 'firm';
  if (isPartnerUse(context))
    return isIn(CONFORMANCE_WORDS, context.beforeLead) ? 'tool' : 'partner';
  // Product names take no article: `in the NHS` is an organisation, and `in Excel` is a tool.
  const hasArticle = words[run.first - 1]?.key === 'the' && context.nouns.length === 0;
  if (isIn(USING_WORDS, context.lead) || context.lead?.key === 'at')
    return hasArticle ? 'partner' : 'tool';
  return context.nouns.length > 0 ? 'modifier' : 'unclear';
}

export interface Name extends NameRun {
  use: NameUse;
}

function isConjunction(word: Word | undefined): boolean {
  return /^(?:and|or|then)$/.test(word?.key ?? '');
}

/** Returns the use that `run` inherits as a list item: `at Contoso and Fabrikam`, `SQL, Looker`. */
function getInheritedUse(words: readonly Word[], run: NameRun, previous: Name): NameUse {
  const distance = run.first - previous.first - previous.words.length;
  if (distance === 1 && isConjunction(words[run.first - 1])) return previous.use;
  if (distance > 0) return 'unclear';
  // After `at Contoso,` comes a location, unless the list continues.
  const listContinues = isConjunction(words[run.first + run.words.length]);
  return listContinues || previous.use === 'tool' ? previous.use : 'unclear';
}

/** Returns each capitalised name with its use. `getKnownUse` gives a name's use in the evidence. */
export function readNames(
  words: readonly Word[],
  getKnownUse?: (name: readonly Word[]) => NameUse | undefined,
): Name[] {
  const names: Name[] = [];
  for (const run of readNameRuns(words)) {
    const previous = names.at(-1);
    let use = getNameUse(words, run);
    if (previous && use === 'unclear') {
      const isExplicit = previous.use === 'employer' || previous.use === 'organisation';
      const previousUse = isExplicit
        ? previous.use
        : (getKnownUse?.(previous.words) ?? previous.use);
      use = getInheritedUse(words, run, { ...previous, use: previousUse });
    }
    names.push({ ...run, use });
  }
  return names;
}

/** Returns the terms of the `names` whose use is one of `uses`. */
export function findNamesByUse(names: readonly Name[], ...uses: NameUse[]): Terms[] {
  return names.filter(({ use }) => uses.includes(use)).map(({ words }) => buildTerms(words));
}
