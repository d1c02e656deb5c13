import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import type { AnswerState, AssessmentRow, FitAnswers } from '../../types/fit.types';
import { deduplicateItems } from '../../utils/arrays';
import { memoizeByIdentity, memoizeByText } from '../../utils/memoize';
import { findAnswer, getAnswerState, listDecidedItems } from './answers';
import type { EvidencePassage } from './evidencePassages';
import { getEvidenceSearch, type EvidenceSearch } from './evidenceSearch';
import { getAdvice, type Advice } from './hints';
import type { Word } from './keywords';
import { findLearnedItems } from './learning';
import type { Hit } from './matcher';
import { rankEvidence } from './related/rankEvidence';

/**
 * Why an item is listed. `learned`: confirmed for a like requirement. `strong` and `related`: found
 * by the ranker. `ai`: named by an AI hint. `keyword`: it only shares a keyword.
 */
export type EvidenceSource = 'confirmed' | 'learned' | 'ai' | 'strong' | 'related' | 'keyword';

export interface ListedEvidence {
  item: Evidence;
  source: EvidenceSource;
}

interface Analysis extends AssessmentRow, Advice {
  /** Each place in the requirement where the keyword rule matched. */
  matchedWords: Word[];
  /** Confirmed items first, then suggestions, the most likely first. Never a dismissed item. */
  evidence: ListedEvidence[];
}

/** `coverage`, `evidenceIds` and `hint` come from the keyword rule, and no answer changes them. */
export interface FitRow extends Analysis {
  priority: 'essential' | 'desirable';
  answer: AnswerState | undefined;
  /**
   * What other features may rely on: the confirmed items or, while there is no answer, the learned
   * and strong suggestions. Empty for a gap and for a requirement that does not apply.
   */
  support: Evidence[];
  dismissed: Evidence[];
}

export type FitSubject = Pick<Application, 'id' | 'requirements' | 'desirableRequirements'>;

/** Keeps a stored assessment small, however many items share a common word. */
const MAX_STORED_MATCHES = 20;
const MAX_LISTED_KEYWORD_MATCHES = 2;

function createListings(source: EvidenceSource, items: readonly Evidence[]): ListedEvidence[] {
  return items.map((item) => ({ item, source }));
}

/** Keeps the first listing of each item, and none of an `excluded` one. */
function deduplicateListings(
  listings: readonly ListedEvidence[],
  excluded: readonly Evidence[],
): ListedEvidence[] {
  return deduplicateItems(
    listings,
    ({ item }) => item.id,
    excluded.map(({ id }) => id),
  );
}

/** The requirement has a tool's whole name, but as an everyday word: Teams in "works with teams". */
function isHomonym({ passage: { item }, isExact }: Hit<EvidencePassage>): boolean {
  return item.kind === 'tool' && !isExact && /^\w+$/.test(item.name);
}

function analyseRequirement({ matcher, index }: EvidenceSearch, requirement: string): Analysis {
  const match = matcher.match(requirement);
  const matchedItems = match.hits.slice(0, MAX_STORED_MATCHES).map(({ passage }) => passage.item);
  const namedItems = match.hits.filter(({ isExact }) => isExact).map(({ passage }) => passage.item);
  const homonyms = match.hits.filter(isHomonym).map(({ passage }) => passage.item);
  const rankedItems = rankEvidence(index, requirement)
    .filter(({ item }) => !homonyms.includes(item))
    .map(({ item, isStrong }): ListedEvidence => ({
      item,
      source: isStrong || namedItems.includes(item) ? 'strong' : 'related',
    }));
  return {
    requirement,
    coverage: match.coverage,
    matchedWords: match.matchedWords,
    evidenceIds: matchedItems.map(({ id }) => id),
    ...getAdvice(match, index),
    evidence: [
      ...rankedItems,
      ...createListings('strong', namedItems.slice(0, MAX_STORED_MATCHES)),
      ...createListings('keyword', matchedItems.slice(0, MAX_LISTED_KEYWORD_MATCHES)),
    ],
  };
}

/** The analysis does not depend on the answers, so it is kept until the evidence changes. */
const getAnalyser = memoizeByIdentity((search: EvidenceSearch) =>
  memoizeByText((requirement) => analyseRequirement(search, requirement), 1000),
);

/**
 * Returns one row per requirement, essentials first. This is the only source of fit results.
 * `answerRecords` holds the answers of every application, because the suggestions learn from them.
 */
export function assessFit(
  application: FitSubject,
  evidence: readonly Evidence[],
  answerRecords: readonly FitAnswers[],
): FitRow[] {
  const search = getEvidenceSearch(evidence);
  const { itemsById } = search;
  const record = answerRecords.find(({ id }) => id === application.id);

  const rows = application.requirements.map((requirement): FitRow => {
    const analysis = getAnalyser(search)(requirement);
    const storedAnswer = findAnswer(record, requirement);
    const answer = getAnswerState(storedAnswer, itemsById);
    const confirmed = listDecidedItems(storedAnswer, 'confirmed', itemsById);
    const dismissed = listDecidedItems(storedAnswer, 'dismissed', itemsById);
    const learned = findLearnedItems(requirement, answerRecords, itemsById);
    const listings = deduplicateListings(
      [
        ...createListings('confirmed', confirmed),
        ...createListings('learned', learned),
        ...analysis.evidence,
      ],
      dismissed,
    );
    const likelyItems = listings
      .filter(({ source }) => source === 'learned' || source === 'strong')
      .map(({ item }) => item);
    return {
      ...analysis,
      priority: application.desirableRequirements?.includes(requirement)
        ? 'desirable'
        : 'essential',
      answer,
      evidence: listings,
      support: answer ? confirmed : likelyItems,
      dismissed,
    };
  });
  return [
    ...rows.filter(({ priority }) => priority === 'essential'),
    ...rows.filter(({ priority }) => priority === 'desirable'),
  ];
}

/** Lists the `items` that an AI hint names after the user's own. They stay out of `support`. */
export function addAiSuggestions(row: FitRow, items: readonly Evidence[]): FitRow {
  if (items.length === 0) return row;
  const ownListings = row.evidence.filter(
    ({ source }) => source === 'confirmed' || source === 'learned',
  );
  const listings = [...ownListings, ...createListings('ai', items), ...row.evidence];
  return { ...row, evidence: deduplicateListings(listings, row.dismissed) };
}
