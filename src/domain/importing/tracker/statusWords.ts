import { STATUSES, type Outcome } from '@/types/application.types';
import { memoizeByText } from '@/utils/memoize';
import { toPlainWords } from './plainWords';
import { parseStatusClauses, splitEvents } from './statuses/statusClauses';
import { STATUS_RULES, type StatusMeaning } from './statuses/statusRules';
import type { StatusFields } from './tracker';
import type { StatusTerm } from './vocabulary/statusTerms';

interface StatusReading {
  /** What the known words mean. Unless `isUnderstood`, `guessStatus` is more often right. */
  statusFields?: StatusFields;
  /** Every word is known, and together they have one meaning. */
  isUnderstood: boolean;
  isAmbiguous: boolean;
  isVague: boolean;
  mayBeUnsent: boolean;
}

const MAX_CACHED_PHRASES = 500;
const RULES = STATUS_RULES.map(([terms, meaning]) => ({
  slots: terms.map((slot) => [slot].flat()),
  meaning,
}));

/** The same for one status word, however it was typed. */
export function getStatusKey(word: string): string {
  const words = toPlainWords(word);
  return words && word.includes('?') ? `${words}?` : words || word;
}

function interpretClause(terms: readonly StatusTerm[]): StatusMeaning[] {
  if (terms.length === 0) return [];
  const findTerm = (slot: StatusTerm[]): StatusTerm | undefined =>
    slot.find((term) => terms.includes(term));
  const rule = RULES.find(({ slots }) => slots.every(findTerm));
  if (!rule) return [{ isAmbiguous: true }];
  const consumed = rule.slots.map(findTerm);
  const rest = terms.filter(
    (term, index) => !consumed.includes(term) || terms.indexOf(term) < index,
  );
  return [rule.meaning, ...interpretClause(rest)];
}

/** Cached, as a sheet repeats a few phrases over thousands of rows. */
const interpretPhrase = memoizeByText((phrase) => {
  const { clauses, hasUnknownWord } = parseStatusClauses(phrase);
  return { meanings: clauses.flatMap(interpretClause), hasUnknownWord };
}, MAX_CACHED_PHRASES);

/** Any other outcome ends a silence. */
export function chooseOutcome(outcomes: readonly Outcome[]): Outcome | undefined {
  return outcomes.find((outcome) => outcome !== 'noReply') ?? outcomes[0];
}

function combineMeanings(meanings: readonly StatusMeaning[]): StatusFields | undefined {
  const staged = meanings.filter(({ stage }) => stage);
  const definite = staged.filter(({ isVague }) => !isVague);
  const stages = (definite.length > 0 ? definite : staged).map(({ stage }) => stage);
  const stage = STATUSES.findLast((status) => stages.includes(status));
  const endings = meanings.flatMap(({ ending }) => ending ?? []);
  if (endings.length === 0) return stage && { status: stage };
  const outcome = chooseOutcome(endings.filter((ending) => ending !== 'closed'));
  return { status: 'closed', outcome, previousStatus: stage };
}

export function readStatusPhrase(phrase: string): StatusReading {
  const { meanings, hasUnknownWord } = interpretPhrase(phrase);
  const outcomes = new Set(meanings.flatMap(({ ending }) => ending ?? []));
  outcomes.delete('closed');
  const isAmbiguous = meanings.some((meaning) => meaning.isAmbiguous);
  const isDoubtful =
    hasUnknownWord ||
    phrase.includes('?') ||
    outcomes.size > 1 ||
    // In a diary, the silence may have ended.
    (outcomes.has('noReply') && splitEvents(phrase).length > 2) ||
    isAmbiguous;
  const statusFields = combineMeanings(meanings);
  return {
    statusFields,
    isUnderstood: statusFields !== undefined && !isDoubtful,
    isAmbiguous,
    isVague: meanings.length > 0 && meanings.every(({ isVague }) => isVague),
    mayBeUnsent: meanings.length > 0 && meanings.every(({ mayBeUnsent }) => mayBeUnsent),
  };
}

/** Returns what the known words of `phrase` mean, whether or not it is wholly understood. */
export function recogniseStatus(phrase: string): StatusFields | undefined {
  return combineMeanings(interpretPhrase(phrase).meanings);
}

/** Like `recogniseStatus`, but a heading with any unknown word, as in `Offers visa`, has no status. */
export function recogniseLabel(label: string): StatusFields | undefined {
  return interpretPhrase(label).hasUnknownWord ? undefined : recogniseStatus(label);
}
