import type { Evidence } from '../../types/evidence.types';
import type { Finding } from '../../types/tailoring.types';
import type { Check, FindingSpan, Knowledge } from './checks/check';
import { checkDates } from './checks/dates';
import { checkListEntries } from './checks/listEntries';
import { checkNames } from './checks/names';
import { checkNumbers } from './checks/numbers';
import { checkQualifications } from './checks/qualifications';
import { checkSeniority } from './checks/seniority';
import { checkSkills } from './checks/skills';
import { extractEvidenceFacts, factsInText, joinFacts } from './facts';
import { createPassageIndex } from './passageIndex';
import { readPosting } from './postingTerms';
import type { Posting } from './postingTerms';
import { readSentences } from './reading/sentences';
import { isEnglishText } from './reading/words';

interface GuardSources {
  evidence: readonly Evidence[];
  /** Never a source of facts: it only tells a borrowed skill from an invented employer. */
  posting: Posting;
  /** Other text that the user wrote, such as the rest of the CV. */
  ownWords?: readonly string[];
}

interface Judgement {
  verdict: 'drop' | 'flag' | 'keep';
  /** In reading order, and never overlapping. */
  findings: Finding[];
}

interface Rewrite {
  original: string;
  suggested: string;
  /** Determines whether a new list entry is a qualification or a skill. */
  sectionKind?: string;
}

export interface Guard {
  check: (rewrite: Rewrite) => Judgement;
}

const CHECKS: readonly Check[] = [
  checkQualifications,
  checkDates,
  checkNames,
  checkListEntries,
  checkNumbers,
  checkSeniority,
  checkSkills,
];

const LIST_TYPES = new Map<string, Knowledge['listType']>([
  ['courses', 'qualifications'],
  ['education', 'qualifications'],
  ['skills', 'skills'],
  ['tools', 'skills'],
]);

const LANGUAGE_SAMPLE_SENTENCES = 100;

function isFabrication({ kind }: FindingSpan): boolean {
  return kind === 'employer' || kind === 'date' || kind === 'qualification';
}

/** Where two checks doubt the same words, the graver doubt stands, and then the earlier check's. */
function withoutOverlaps(doubts: readonly FindingSpan[], textLength: number): FindingSpan[] {
  const taken = new Uint8Array(textLength);
  return [...doubts.filter(isFabrication), ...doubts.filter((doubt) => !isFabrication(doubt))]
    .filter(({ start, end }) => {
      const isFree = !taken.subarray(start, end).includes(1);
      if (isFree) taken.fill(1, start, end);
      return isFree;
    })
    .sort((a, b) => a.start - b.start);
}

/**
 * Parses `evidence` once and returns a checker for rewrites. A new employer, date or qualification
 * drops a rewrite; a new number, a skill from `posting` or higher seniority flags it.
 */
export function createGuard({ evidence, posting, ownWords = [] }: GuardSources): Guard {
  const career = joinFacts([
    ...evidence.flatMap(extractEvidenceFacts),
    ...factsInText(...ownWords),
  ]);
  const careerIndex = createPassageIndex(career.passages);
  const isEnglishCareer = isEnglishText(
    career.passages.slice(0, LANGUAGE_SAMPLE_SENTENCES).flatMap(({ words }) => words),
  );
  const postingTerms = readPosting(posting);

  return {
    check({ original, suggested, sectionKind }) {
      const section = joinFacts(factsInText(original));

      const known: Knowledge = {
        ...joinFacts([section, career]),
        ...createPassageIndex(section.passages, careerIndex),
        posting: postingTerms,
        isEnglishCareer,
        listType: LIST_TYPES.get(sectionKind ?? ''),
      };
      const unchanged = new Set(readSentences(original).map(({ text }) => text));
      const spans = readSentences(suggested)
        .filter(({ text }) => !unchanged.has(text))
        .flatMap((sentence) => CHECKS.flatMap((check) => check(sentence, known)));
      const findings = withoutOverlaps(spans, suggested.length).map((span) => ({
        ...span,
        text: suggested.slice(span.start, span.end),
      }));
      if (findings.some(isFabrication)) return { verdict: 'drop', findings };
      return { verdict: findings.length > 0 ? 'flag' : 'keep', findings };
    },
  };
}
