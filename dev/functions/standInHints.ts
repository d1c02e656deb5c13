import type { EvidenceInput, HintsInput } from '../../functions/src/ai/model/aiModel';
import { createRelevanceRanker } from './relevance';

function findClosestEvidence(
  requirement: string,
  evidence: readonly EvidenceInput[],
): EvidenceInput | undefined {
  const texts = evidence.map(({ text }) => text);
  const [closestText] = createRelevanceRanker(requirement).findMatches(texts);
  return evidence.find(({ text }) => text === closestText);
}

function writeHint(closest: EvidenceInput | undefined): string {
  if (!closest)
    return 'If you have done this at work, in study or as a volunteer, add it with what came of it.';
  switch (closest.kind) {
    case 'achievement':
      return `One of your achievements${closest.job ? ` as ${closest.job}` : ''} comes close. Say what your own part was, and at what scale.`;
    case 'experience':
      return `Your work as ${closest.text} comes closest. Add an achievement from it that shows this.`;
    default:
      return `You list ${closest.text}. Add one piece of work that it went into, and what changed as a result.`;
  }
}

export function generateHints({ rows, evidence }: HintsInput): object[] {
  return rows.map(({ ref, requirement }) => {
    const closest = findClosestEvidence(requirement, evidence);
    return { ref, hint: writeHint(closest), support: closest ? [closest.ref] : [] };
  });
}
