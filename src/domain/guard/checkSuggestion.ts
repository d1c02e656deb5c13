import type { Evidence } from '../../types/evidence.types';
import type { Finding } from '../../types/tailoring.types';
import { GENERAL_WORDS } from '../fit/generalWords';
import { keywordsOf } from '../fit/keywords';
import type { Check, Doubt, Knowledge } from './checks/check';
import { checkDates } from './checks/dates';
import { checkNames } from './checks/names';
import { checkNumbers } from './checks/numbers';
import { checkQualifications } from './checks/qualifications';
import { checkSeniority } from './checks/seniority';
import { checkSkills } from './checks/skills';
import { factsInEvidence, factsInText, joinFacts } from './facts';
import type { Facts } from './facts';
import { findNamesByUse } from './reading/nameUse';
import { readSentences, wordsIn } from './reading/sentences';
import { buildTerms } from './reading/terms';
import { stemsOf } from './reading/words';

interface GuardSources {
  evidence: readonly Evidence[];
  /** Never a source of facts: it only tells a borrowed skill from an invented employer. */
  posting: { title: string; employer: string; requirements?: readonly string[]; text?: string };
  /** Other text that the user wrote, such as the rest of the CV. */
  ownWords?: readonly string[];
}

interface Judgement {
  verdict: 'drop' | 'flag' | 'keep';
  /** In reading order, and never overlapping. */
  findings: Finding[];
}

export interface Guard {
  check: (rewrite: { original: string; suggested: string }) => Judgement;
}

const CHECKS: readonly Check[] = [
  checkQualifications,
  checkDates,
  checkNames,
  checkNumbers,
  checkSeniority,
  checkSkills,
];

function isFabrication({ kind }: Doubt): boolean {
  return kind === 'employer' || kind === 'date' || kind === 'qualification';
}

function readPosting({
  title,
  employer,
  requirements = [],
  text,
}: GuardSources['posting']): Knowledge['posting'] {
  const requirementWords = wordsIn(...requirements);
  return {
    employer: buildTerms(wordsIn(employer)),
    organisations: requirements
      .flatMap(readSentences)
      .flatMap(({ words }) => findNamesByUse(words, 'employer', 'organisation', 'firm')),
    all: { ...buildTerms([...requirementWords, ...wordsIn(title, text)]), initials: '' },
    skillStems: new Set(
      stemsOf(
        requirementWords.filter((word) =>
          keywordsOf(word.text).some((key) => !GENERAL_WORDS.has(key)),
        ),
      ),
    ),
  };
}

function stemsIn({ passages }: Facts): Set<string> {
  return new Set(passages.flatMap(({ stems }) => [...stems]));
}

/** Where two checks doubt the same words, the graver doubt stands, and then the earlier check's. */
function withoutOverlaps(doubts: readonly Doubt[], textLength: number): Doubt[] {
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
 * Reads the evidence once, and then judges rewrites against it. A new employer, date or
 * qualification drops a rewrite; a new number, a borrowed skill or a grander part flags it.
 */
export function createGuard({ evidence, posting, ownWords = [] }: GuardSources): Guard {
  const career = joinFacts([...evidence.flatMap(factsInEvidence), ...factsInText(...ownWords)]);
  const careerStems = stemsIn(career);
  const role = readPosting(posting);

  return {
    check({ original, suggested }) {
      const section = joinFacts(factsInText(original));
      const sectionStems = stemsIn(section);
      const known: Knowledge = {
        ...joinFacts([section, career]),
        hasStem: (stem) => sectionStems.has(stem) || careerStems.has(stem),
        posting: role,
      };
      const unchanged = new Set(readSentences(original).map(({ text }) => text));
      const doubts = readSentences(suggested)
        .filter(({ text }) => !unchanged.has(text))
        .flatMap((sentence) => CHECKS.flatMap((check) => check(sentence, known)));
      const findings = withoutOverlaps(doubts, suggested.length).map((doubt) => ({
        ...doubt,
        text: suggested.slice(doubt.start, doubt.end),
      }));
      if (findings.some(isFabrication)) return { verdict: 'drop', findings };
      return { verdict: findings.length > 0 ? 'flag' : 'keep', findings };
    },
  };
}
