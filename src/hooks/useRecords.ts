import { useEffect, useEffectEvent, useMemo } from 'react';
import { shelfKey } from '../domain/records/shelves';
import { useRecordsStore } from '../store/recordsStore';
import { retryFailedShelves, watchShelf } from '../sync/records';
import type { Identified, Loadable, Shelf } from '../types/records.types';
import { useOffline } from './useOffline';

const NO_RECORDS: never[] = [];

const NOT_READY = {
  loading: { state: 'loading' },
  unavailable: { state: 'unavailable' },
  failed: { state: 'failed', retry: retryFailedShelves },
} as const;

interface Watched<Item> {
  records?: Item[];
  live: boolean;
  /** What to report where the records have no answer. */
  otherwise: Loadable<never>;
}

function useWatched<Item extends Identified>(shelf: Shelf<Item> | undefined): Watched<Item> {
  const key = shelf && shelfKey(shelf);
  const watch = useEffectEvent(() => shelf && watchShelf(shelf));
  useEffect(() => watch(), [key]);
  const state = useRecordsStore((all) => (key ? all[key] : undefined));
  const offline = useOffline();

  const waiting = offline && state?.mirrorRead ? NOT_READY.unavailable : NOT_READY.loading;
  return {
    // Whatever is stored under a shelf's key has passed that shelf's schema.
    records: shelf ? (state?.records as Item[] | undefined) : NO_RECORDS,
    live: !shelf || state?.live === true,
    otherwise: state?.failed ? NOT_READY.failed : waiting,
  };
}

/** A shelf's records, in no particular order and kept current. No shelf gives an empty list. */
export function useRecords<Item extends Identified>(
  shelf: Shelf<Item> | undefined,
): Loadable<Item[]> {
  const { records, otherwise } = useWatched(shelf);
  const ready = useMemo(() => records && ({ state: 'ready', value: records } as const), [records]);
  return ready && otherwise.state !== 'failed' ? ready : otherwise;
}

/** One record. Once ready, a value of `undefined` means that there is no such record. */
export function useRecord<Item extends Identified>(
  shelf: Shelf<Item> | undefined,
  id: string | undefined,
): Loadable<Item | undefined> {
  const { records, live, otherwise } = useWatched(shelf);
  const record = useMemo(() => records?.find((each) => each.id === id), [records, id]);
  const ready = useMemo(() => ({ state: 'ready', value: record }) as const, [record]);
  // The mirror may be older than the record, so it proves an absence only of a shelf left empty.
  const absent = !id || live || (otherwise.state === 'unavailable' && records?.length === 0);
  return (record || absent) && otherwise.state !== 'failed' ? ready : otherwise;
}
