import { useEffect, useMemo, useState } from 'react';
import { findOutdatedText } from '../../domain/corrections/findCorrections';
import { getWording } from '../../domain/cv/wording';
import { collections } from '../../domain/records/collections';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import type { SentCopy } from '../../types/snapshot.types';
import type { Loadable } from '../../types/records.types';
import { useOffline } from '../useOffline';

interface SentCv {
  application: Application;
  copy: SentCopy;
}

// A sent copy never changes, so it is fetched again only when its application does.
const fetched = new WeakMap<Application, SentCopy[]>();

async function sentCvOf(application: Application): Promise<SentCv[]> {
  const collection = { ...collections.sent(application.id), onlyId: application.sentCvId };
  const copies = fetched.get(application) ?? (await readCollection(collection));
  fetched.set(application, copies);
  return copies.map((copy) => ({ application, copy }));
}

/** The applications whose CV, as it was sent, says what the item no longer does. */
export function useOldWordingSent(
  item: Evidence,
  applications: readonly Application[],
): Loadable<(SentCv & { wording: string })[]> {
  const offline = useOffline();
  const [attempt, setAttempt] = useState(0);
  const [sent, setSent] = useState<Loadable<SentCv[]>>({ state: 'loading' });

  useEffect(() => {
    let wanted = true;
    const retry = (): void => setAttempt(attempt + 1);
    Promise.all(applications.filter(({ sentCvId }) => sentCvId).map(sentCvOf)).then(
      (found) => wanted && setSent({ state: 'ready', value: found.flat() }),
      () => wanted && setSent(offline ? { state: 'unavailable' } : { state: 'failed', retry }),
    );
    return () => {
      wanted = false;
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
