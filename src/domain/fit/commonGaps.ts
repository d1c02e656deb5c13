import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { evidencePassages } from './evidencePassages';
import { GENERAL_WORDS } from './generalWords';
import { keywordTermsOf, wordsOf, type Word } from './keywords';
import { adjoin, phraseText } from './phrases';

export interface Gap {
  /** A word or a phrase, as a posting wrote it. */
  term: string;
  /** Each application that asks for it, with the first requirement that does. */
  askedBy: { application: Application; requirement: string }[];
}

interface Use {
  application: Application;
  requirement: string;
  words: Word[];
  at: number;
}

const MOST_GAPS = 6;
const MOST_WORDS_EACH_SIDE = 2;

// Evidence changes far more often than the requirements of hundreds of applications do.
const wordsByRequirements = new WeakMap<string[], Word[][]>();

function requirementWords({ requirements }: Application): Word[][] {
  const words = wordsByRequirements.get(requirements) ?? requirements.map(wordsOf);
  wordsByRequirements.set(requirements, words);
  return words;
}

/** For each keyword that the evidence lacks in every form, its first use in each application. */
function lackingUses(applications: readonly Application[], evidence: readonly Evidence[]): Use[][] {
  const held = evidencePassages(evidence).flatMap(({ text }) => keywordTermsOf(text));
  const heldStems = new Set(held.map(({ stem }) => stem));
  const usesByKey = new Map<string, Use[]>();
  for (const application of applications) {
    requirementWords(application).forEach((words, line) => {
      words.forEach(({ key, stem, isKeyword }, at) => {
        if (!isKeyword || heldStems.has(stem)) return;
        const uses = usesByKey.get(key) ?? [];
        if (uses.at(-1)?.application === application) return;
        uses.push({ application, requirement: application.requirements[line] ?? '', words, at });
        usesByKey.set(key, uses);
      });
    });
  }
  return [...usesByKey]
    .filter(([key]) => /\D/.test(key) && !GENERAL_WORDS.has(key))
    .map(([, uses]) => uses);
}

/** The word that far from a use, unless punctuation parts it from the one before. */
function neighbour({ requirement, words, at }: Use, offset: number): Word | undefined {
  const leftAt = at + offset - Number(offset > 0);
  const [left, right] = [words[leftAt], words[leftAt + 1]];
  return left && right && adjoin(requirement, left, right) ? words[at + offset] : undefined;
}

/** How far the phrase that every use shares runs that way: from "Power" on to "BI". */
function reach(first: Use, uses: readonly Use[], step: 1 | -1): number {
  let furthest = 0;
  for (let offset = step; Math.abs(offset) <= MOST_WORDS_EACH_SIDE; offset += step) {
    const word = neighbour(first, offset);
    if (!word || !(word.isKeyword || /^(?:to|of)$/.test(word.key))) break;
    if (uses.some((use) => neighbour(use, offset)?.key !== word.key)) break;
    if (word.isKeyword) furthest = offset;
  }
  return furthest;
}

function phraseAround(first: Use, uses: readonly Use[]): Word[] {
  return first.words.slice(first.at + reach(first, uses, -1), first.at + reach(first, uses, 1) + 1);
}

/**
 * What open applications ask for and the evidence never mentions, commonest first. What only one
 * asks for is listed only while no two ask for the same thing.
 */
export function commonGaps(
  applications: readonly Application[],
  evidence: readonly Evidence[],
): Gap[] {
  const open = applications.filter(({ status }) => status !== 'closed');
  const commonestFirst = lackingUses(open, evidence).sort((a, b) => b.length - a.length);
  const fewestUses = Math.min(2, commonestFirst[0]?.length ?? 0);

  const gaps: Gap[] = [];
  const named = new Set<string | undefined>();
  for (const uses of commonestFirst) {
    const [first] = uses;
    if (gaps.length === MOST_GAPS || uses.length < fewestUses) break;
    if (!first || named.has(first.words[first.at]?.key)) continue;
    const phrase = phraseAround(first, uses);
    for (const { key } of phrase) named.add(key);
    gaps.push({
      term: phraseText(first.requirement, phrase),
      askedBy: uses.map(({ application, requirement }) => ({ application, requirement })),
    });
  }
  return gaps;
}
