import type { Evidence } from '../../types/evidence.types';
import type { AiHint } from '../../types/tailoring.types';
import type { FitRow } from '../fit/assessFit';
import { isCurrentVersion } from './evidenceVersions';

export interface CurrentHint {
  hint: string;
  /** The items that the model takes for support. */
  support: Evidence[];
}

function getMatchKey({
  requirement,
  evidenceIds,
}: Pick<AiHint, 'requirement' | 'evidenceIds'>): string {
  return JSON.stringify([requirement, [...evidenceIds].sort()]);
}

/** A row needs no hint once the user has answered it, or if it is covered in enough detail. */
export function needsHint({ answer, coverage, hint }: FitRow): boolean {
  return !answer && (coverage !== 'covered' || hint !== undefined);
}

/** Returns, by requirement, the hints that are still needed and whose evidence has not changed. */
export function getCurrentHints(
  rows: readonly FitRow[],
  storedHints: readonly AiHint[],
  evidence: readonly Evidence[],
): Map<string, CurrentHint> {
  const matchKeys = new Set(rows.filter(needsHint).map(getMatchKey));
  return new Map(
    storedHints
      .filter((stored) => matchKeys.has(getMatchKey(stored)))
      .filter(({ versions = [] }) =>
        versions.every((version) => isCurrentVersion(version, evidence)),
      )
      .map(({ requirement, hint, supportIds = [] }) => [
        requirement,
        {
          hint,
          support: supportIds.flatMap((id) => evidence.find((item) => item.id === id) ?? []),
        },
      ]),
  );
}
