import { MAIN, collections } from '../../domain/records/collections';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useIsSyncing, useRecord, useRecords } from '../useRecords';

export function useEvidence(): Loadable<Evidence[]> {
  return useRecords(collections.evidence);
}

export function useEvidenceItem(id: string | undefined): Loadable<Evidence | undefined> {
  return useRecord(collections.evidence, id);
}

export function useProfile(): Loadable<Profile | undefined> {
  return useRecord(collections.profile, MAIN);
}

/** While this is true, the check before sending cannot find corrections. */
export function useIsEvidenceSyncing(isEnabled = true): boolean {
  return useIsSyncing(isEnabled ? collections.evidence : undefined);
}
