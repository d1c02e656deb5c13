import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import { splitSentences } from '@/utils/sentences';
import { compareSentence, type ScopeContext } from './compareSentence';
import { maskApplication } from './maskApplication';
import { runChecks } from './runChecks';
import { selectCitedSources } from './selectSources';
import { createItemSources, createSentenceSources, getJobId } from './sources';
import { indexByStem, isQualification, parseText, type Source } from './sources';

export type Posting = { title: string; employer: string; requirements?: readonly string[] };

/** Where a text stands, which decides what it may rest on. */
export interface GuardScope {
  kind: ScopeContext['scopeKind'];
  /** For an entry: its job or degree first, then any other item that the user put under it. */
  evidenceIds?: readonly string[];
  /** What the user typed there. Text accepted from an earlier run must not be included. */
  ownTexts: readonly string[];
}

export type Citation = { item: Evidence; text: string };

/** Returns the findings in text order. They never overlap. */
export type CheckText = (text: string) => { findings: Finding[]; citations: Citation[] };
export type Guard = (scope: GuardScope) => CheckText;

/** The checks take more than linear time, so a sentence of over 600 characters is checked in parts. */
const SENTENCE_PART = /.{1,600}(?: |$)|.{1,600}/gs;
/** A German sentence can start with a year. */
const BEFORE_OPENING_YEAR = /(?<=\p{Ll}{5}\.) (?=\d{4} \p{Ll})/u;

function isInScope(source: Source, { kind, evidenceIds = [] }: GuardScope): boolean {
  if (kind === 'courses') return isQualification(source);
  if (kind !== 'entry') return true;
  return evidenceIds.includes(source.item?.id ?? '') || evidenceIds[0] === getJobId(source);
}

function checkText(text: string, context: ScopeContext, posting: Posting): ReturnType<CheckText> {
  const maskedMentions = context.scopeKind === 'application' ? 'discussed' : 'cued';
  const parts = splitSentences(text)
    .flatMap((whole) => whole.split(BEFORE_OPENING_YEAR))
    .flatMap((whole) => whole.match(SENTENCE_PART) ?? []);
  const findings: Finding[] = [];
  const sources = new Set<Source>();
  let offset = 0;
  for (const part of parts) {
    offset = text.indexOf(part, offset);
    const sentence = compareSentence(maskApplication(part, posting, maskedMentions), context);
    for (const finding of runChecks(sentence)) {
      const [start, end] = [finding.start + offset, finding.end + offset];
      findings.push({ kind: finding.kind, text: text.slice(start, end), start, end });
    }
    for (const source of selectCitedSources(sentence, sentence.sources)) sources.add(source);
    offset += part.length;
  }
  const citations = [...sources].flatMap(({ item, text }) => (item ? { item, text } : []));
  return { findings, citations };
}

/** The guard compares each suggested sentence with the evidence that it rests on. */
export function createGuard(evidence: readonly Evidence[], posting: Posting): Guard {
  const career = evidence.flatMap(createItemSources);
  const requirements = (posting.requirements ?? []).map(parseText);
  const shared = { career, careerByStem: indexByStem(career), requirements };

  return (scope) => {
    // That the user writes about the advertiser is no evidence that they worked there.
    const ownSources = scope.ownTexts
      .flatMap(splitSentences)
      .map((text) => maskApplication(text, posting, scope.kind === 'application' ? 'all' : 'cued'))
      .flatMap((text) => createSentenceSources(text));
    const candidates = [...career.filter((source) => isInScope(source, scope)), ...ownSources];
    const entry = evidence.find(({ id }) => id === scope.evidenceIds?.[0]);
    const context = { ...shared, candidates, entry, scopeKind: scope.kind };
    return (text) => checkText(text, context, posting);
  };
}
