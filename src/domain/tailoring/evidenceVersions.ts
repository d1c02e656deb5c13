import type { Evidence } from '../../types/evidence.types';
import type { EvidenceVersion } from '../../types/suggestion.types';
import { hashText } from '../../utils/hash';
import { getEvidenceSubtitle, getEvidenceTitle } from '../evidence/describe';

const FINGERPRINT_LENGTH = 6;

/** Returns all that `item` states. */
export function getEvidenceText(item: Evidence): string {
  const summary = item.kind === 'experience' ? item.summary : '';
  return [getEvidenceTitle(item), getEvidenceSubtitle(item), summary].join('\n');
}

export function getEvidenceVersion(item: Evidence): EvidenceVersion {
  const jobId = item.kind === 'achievement' ? (item.experienceId ?? '') : '';
  const fingerprint = hashText(getEvidenceText(item) + jobId, FINGERPRINT_LENGTH);
  return { evidenceId: item.id, fingerprint };
}

/** Whether the item still exists, and states what it did when a run read it. */
export function isCurrentVersion(version: EvidenceVersion, evidence: readonly Evidence[]): boolean {
  const item = evidence.find(({ id }) => id === version.evidenceId);
  return item !== undefined && getEvidenceVersion(item).fingerprint === version.fingerprint;
}
