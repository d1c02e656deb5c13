import { useMemo } from 'react';
import { indexWordings, type Wordings } from '../../domain/cv/wording';
import { allLoaded } from '../../domain/records/loadables';
import { collections } from '../../domain/records/collections';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useRecords } from '../useRecords';

/** What CVs are made from. */
export interface Career {
  profile: Profile | undefined;
  evidence: Evidence[];
  wordings: Wordings;
}

export function useCareer(): Loadable<Career> {
  const profiles = useRecords(collections.profile);
  const items = useRecords(collections.evidence);
  return useMemo(() => {
    const loaded = allLoaded({ profiles, evidence: items });
    if (loaded.state !== 'ready') return loaded;
    const {
      evidence,
      profiles: [profile],
    } = loaded.value;
    return {
      state: 'ready',
      value: { profile, evidence, wordings: indexWordings(profile, evidence) },
    };
  }, [profiles, items]);
}
