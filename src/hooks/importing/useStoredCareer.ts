import type { StoredCareer } from '../../domain/importing/career/preview/careerPreview';
import { allLoaded } from '../../domain/records/loadables';
import type { Loadable } from '../../types/records.types';
import { useEvidence, useProfile } from '../evidence/useEvidence';

export function useStoredCareer(): Loadable<StoredCareer> {
  return allLoaded({
    profile: useProfile(),
    evidence: useEvidence(),
  });
}
