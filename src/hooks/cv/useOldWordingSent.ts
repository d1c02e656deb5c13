import { useEffect, useMemo, useState } from 'react';
import { findOutdatedText } from '../../domain/corrections/findCorrections';
import { getWording } from '../../domain/cv/wording';
import { readSentCvs, type SentCv } from '../../sync/readSentCvs';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import type { Loadable } from '../../types/records.types';
import { useOffline } from '../useOffline';

/** The applications whose CV, as it was sent, says what the item no longer does. */
export function useOldWordingSent(
  item: Evidence,
  applications: readonly Application[],
): Loadable<(SentCv & { wording: string })[]> {
  const offline = useOffline();
  const [attempt, setAttempt] = useState(0);
  const [sent, setSent] = useState<Loadable<SentCv[]>>({ state: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => setAttempt(attempt + 1);
    readSentCvs(applications).then(
      (value) => isCurrent && setSent({ state: 'ready', value }),
      () => isCurrent && setSent(offline ? { state: 'unavailable' } : { state: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [applications, offline, attempt]);

  return useMemo(() => {
    if (sent.state !== 'ready') return sent;
    const value = sent.value.flatMap(({ application, copy }) => {
      const wording =
        copy.snapshot.kind === 'cv' && findOutdatedText(copy.snapshot.sections, getWording(item));
      return wording ? { application, copy, wording } : [];
    });
    return { state: 'ready', value };
  }, [sent, item]);
}
