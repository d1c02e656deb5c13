import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import type { Cv } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useCv } from '../cv/useCv';
import { useEvidence, useProfile } from '../evidence/useEvidence';
import { useRecords } from '../useRecords';

export interface ReviewRecords {
  cv: Cv;
  profile: Profile | undefined;
  evidence: Evidence[];
}

export function useReviewRecords(cvId: string): Loadable<ReviewRecords | undefined> {
  const loaded = allLoaded({
    cv: useCv(cvId),
    profile: useProfile(),
    evidence: useEvidence(),
    runs: useRecords(collections.tailorRuns),
  });
  if (loaded.state !== 'ready') return loaded;
  const { cv, profile, evidence, runs } = loaded.value;
  // A run and the CV that it created are written together, but arrive through separate listeners.
  if (!cv && runs.some((run) => run.cvId === cvId && run.state === 'ready'))
    return { state: 'loading' };
  return { state: 'ready', value: cv && { cv, profile, evidence } };
}
