import { useMemo } from 'react';
import { indexWordings, type Wordings } from '../../domain/cv/wording';
import { allLoaded } from '../../domain/records/loadables';
import { collections } from '../../domain/records/collections';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useEvidence } from '../evidence/useEvidence';
import { useIsComplete, useRecords } from '../useRecords';

/** What CVs are made from. */
export interface Career {
  profile: Profile | undefined;
  evidence: Evidence[];
  wordings: Wordings;
  /** The server has not confirmed the lists yet, or one of their records is unreadable. */
  isEvidenceUnconfirmed: boolean;
}

export function useCareer(): Loadable<Career> {
  const profiles = useRecords(collections.profile);
  const items = useEvidence();
  const isProfileComplete = useIsComplete(collections.profile);
  const isEvidenceUnconfirmed = !useIsComplete(collections.evidence) || !isProfileComplete;
  const loaded = useMemo((): Loadable<Omit<Career, 'isEvidenceUnconfirmed'>> => {
    const lists = allLoaded({ profiles, evidence: items });
    if (lists.state !== 'ready') return lists;
    const {
      evidence,
      profiles: [profile],
    } = lists.value;
    return {
      state: 'ready',
      value: { profile, evidence, wordings: indexWordings(profile, evidence) },
    };
  }, [profiles, items]);
  return useMemo(
    () =>
      loaded.state === 'ready'
        ? { state: 'ready', value: { ...loaded.value, isEvidenceUnconfirmed } }
        : loaded,
    [loaded, isEvidenceUnconfirmed],
  );
}
