import type { HintsBrief } from '../../functions/src/ai/model/aiModel';
import { relevanceTo } from './relevance';

function hintFor(requirement: string, evidence: HintsBrief['evidence']): string {
  const [closestText] = relevanceTo(requirement).pick(evidence.map(({ text }) => text));
  const closest = evidence.find(({ text }) => text === closestText);
  if (!closest)
    return 'If you have done this at work, in study or as a volunteer, add it with what came of it.';
  if (closest.kind === 'achievement') {
    const which = closest.job ? `your achievements as ${closest.job}` : 'your achievements';
    return `One of ${which} comes close. Say what your own part was, and at what scale.`;
  }
  return `You list ${closest.text}. Add one piece of work that it went into, and what changed as a result.`;
}

export function standInHints({ rows, evidence }: HintsBrief): { ref: string; hint: string }[] {
  return rows.map(({ ref, requirement }) => ({ ref, hint: hintFor(requirement, evidence) }));
}
