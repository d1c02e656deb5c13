import { useCallback, useMemo } from 'react';
import { findOutdatedText } from '../../domain/corrections/findCorrections';
import { getWording } from '../../domain/cv/wording';
import { readSentCvs, type SentCv } from '../../sync/readSentCvs';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import type { Loadable } from '../../types/records.types';
import { useServerRead } from '../useServerRead';

/** The applications whose CV, as it was sent, says what the item no longer does. */
export function useOldWordingSent(
  item: Evidence,
  applications: readonly Application[],
): Loadable<(SentCv & { wording: string })[]> {
  const sent = useServerRead(useCallback(() => readSentCvs(applications), [applications]));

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
