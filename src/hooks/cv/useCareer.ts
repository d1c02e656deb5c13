import { useMemo } from 'react';
import { indexWordings, PROFILE_SOURCE_ID, type Wordings } from '../../domain/cv/wording';
import { allLoaded } from '../../domain/records/loadables';
import { collections } from '../../domain/records/collections';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useEvidence } from '../evidence/useEvidence';
import { useRecords, useUnreadableIds } from '../useRecords';

/** What CVs are made from. */
export interface Career {
  profile: Profile | undefined;
  evidence: Evidence[];
  wordings: Wordings;
  /** The server has not confirmed the lists yet. */
  isEvidenceUnconfirmed: boolean;
  unreadableIds: readonly string[];
}

type CareerStatus = Pick<Career, 'isEvidenceUnconfirmed' | 'unreadableIds'>;

function useCareerStatus(): CareerStatus {
  const profileIds = useUnreadableIds(collections.profile);
  const evidenceIds = useUnreadableIds(collections.evidence);
  return useMemo(
    () => ({
      isEvidenceUnconfirmed: !profileIds || !evidenceIds,
      unreadableIds: [...(profileIds?.length ? [PROFILE_SOURCE_ID] : []), ...(evidenceIds ?? [])],
    }),
    [profileIds, evidenceIds],
  );
}

export function useCareer(): Loadable<Career> {
  const profiles = useRecords(collections.profile);
  const items = useEvidence();
  const status = useCareerStatus();
  const loaded = useMemo((): Loadable<Omit<Career, keyof CareerStatus>> => {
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
      loaded.state === 'ready' ? { state: 'ready', value: { ...loaded.value, ...status } } : loaded,
    [loaded, status],
  );
}
