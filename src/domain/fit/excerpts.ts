import type { Evidence } from '../../types/evidence.types';
import { formatMonthSpan } from '../../utils/months';
import { getEvidenceSubtitle, getEvidenceTitle, KIND_LABELS } from '../evidence/describe';
import { listKeywordTerms, parseWords, type Word } from './keywords';
import { findPhrases } from './related/concepts';
import { extractTopics } from './related/topics';

const EXCERPT_LENGTH = 140;
const LEAD_IN = 40;

/** Returns the words of `text` that relate it to `requirement`, for highlighting. */
export function findRelatedWords(text: string, requirement: string): Word[] {
  const words = parseWords(text);
  const stems = new Set(listKeywordTerms(requirement).map(({ stem }) => stem));
  const topics = extractTopics(requirement);
  const phraseWords = findPhrases(words)
    .filter(({ phrase }) => topics.some(({ strengths }) => strengths.has(phrase)))
    .flatMap((match) => match.words);
  return words.filter(
    (word) => (word.isKeyword && stems.has(word.stem)) || phraseWords.includes(word),
  );
}

function shortenSentence(sentence: string, firstMatch: number): string {
  if (sentence.length <= EXCERPT_LENGTH) return sentence;
  const start = sentence.lastIndexOf(' ', Math.max(0, firstMatch - LEAD_IN)) + 1;
  const end = sentence.indexOf(' ', Math.max(start + EXCERPT_LENGTH, firstMatch));
  return (
    (start > 0 ? '…' : '') + (end < 0 ? sentence.slice(start) : `${sentence.slice(start, end)}…`)
  );
}

/** Returns the sentence of a job's summary that relates most to `requirement`. */
export function findExcerpt(item: Evidence, requirement: string): string | undefined {
  if (item.kind !== 'experience') return undefined;
  const [best] = item.summary
    .split(/(?<=[.!?])\s|\n/)
    .map((sentence) => sentence.trim())
    .map((sentence) => ({ sentence, related: findRelatedWords(sentence, requirement) }))
    .sort((first, second) => second.related.length - first.related.length);
  return best?.related[0] && shortenSentence(best.sentence, best.related[0].start);
}

interface ListingContext {
  requirement: string;
  /** The job that an achievement belongs to. */
  job: Evidence | undefined;
  today: string;
}

function formatJobLength(item: Evidence, today: string): string | undefined {
  if (item.kind !== 'experience') return undefined;
  const endDate = item.current ? today : item.endDate;
  return item.startDate && endDate && formatMonthSpan(item.startDate, endDate);
}

/** Returns how an item reads under a requirement. A job shows its own length, and never a total. */
export function describeListedItem(
  item: Evidence,
  { requirement, job, today }: ListingContext,
): { text: string; caption: string } {
  const employer = job?.kind === 'experience' && (job.employer || job.title);
  const details = [formatJobLength(item, today), getEvidenceSubtitle(item), employer].filter(
    Boolean,
  );
  const isSelfEvident = item.kind === 'achievement' || item.kind === 'experience';
  return {
    text: [getEvidenceTitle(item), findExcerpt(item, requirement)].filter(Boolean).join('\n'),
    caption: (isSelfEvident && details.length > 0
      ? details
      : [KIND_LABELS[item.kind].one, ...details]
    ).join(' · '),
  };
}
