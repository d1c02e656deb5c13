import type { AssessmentRow } from '../../types/fit.types';
import type { AiHint } from '../../types/tailoring.types';

function matchKey({
  requirement,
  evidenceIds,
}: Pick<AiHint, 'requirement' | 'evidenceIds'>): string {
  return JSON.stringify([requirement, [...evidenceIds].sort()]);
}

/** Every row but one that is covered, with enough behind it. */
export function wantsHint({ coverage, hint }: AssessmentRow): boolean {
  return coverage !== 'covered' || hint !== undefined;
}

/** By requirement, the AI hints whose rows still want a hint and match the same evidence. */
export function currentAiHints(
  rows: readonly AssessmentRow[],
  stored: readonly AiHint[],
): Map<string, string> {
  const current = new Set(rows.filter(wantsHint).map(matchKey));
  return new Map(
    stored
      .filter((hint) => current.has(matchKey(hint)))
      .map(({ requirement, hint }) => [requirement, hint]),
  );
}
