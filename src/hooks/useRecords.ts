import { useEffect, useEffectEvent, useMemo } from 'react';
import { getCollectionKey } from '../domain/records/collections';
import { useRecordsStore } from '../store/recordsStore';
import { retryFailedCollections, watchCollection } from '../sync/records';
import type { Identified, Loadable, CollectionDefinition } from '../types/records.types';
import { useOffline } from './useOffline';

const NO_RECORDS: never[] = [];

const NOT_READY = {
  loading: { state: 'loading' },
  unavailable: { state: 'unavailable' },
  failed: { state: 'failed', retry: retryFailedCollections },
} as const;

interface Watched<Item> {
  records?: Item[];
  live: boolean;
  /** What to report where the records have no answer. */
  otherwise: Loadable<never>;
}

function useWatched<Item extends Identified>(
  collection: CollectionDefinition<Item> | undefined,
): Watched<Item> {
  const key = collection && getCollectionKey(collection);
  const watch = useEffectEvent(() => collection && watchCollection(collection));
  useEffect(() => watch(), [key]);
  const state = useRecordsStore((all) => (key ? all[key] : undefined));
  const offline = useOffline();

  const waiting = offline && state?.mirrorRead ? NOT_READY.unavailable : NOT_READY.loading;
  return {
    // Whatever is stored under a collection's key has passed that collection's schema.
    records: collection ? (state?.records as Item[] | undefined) : NO_RECORDS,
    live: !collection || state?.live === true,
    otherwise: state?.failed ? NOT_READY.failed : waiting,
  };
}

/** A collection's records, in no particular order and kept current. No collection gives an empty list. */
export function useRecords<Item extends Identified>(
  collection: CollectionDefinition<Item> | undefined,
): Loadable<Item[]> {
  const { records, otherwise } = useWatched(collection);
  const ready = useMemo(() => records && ({ state: 'ready', value: records } as const), [records]);
  return ready && otherwise.state !== 'failed' ? ready : otherwise;
}

/** One record. Once ready, a value of `undefined` means that there is no such record. */
export function useRecord<Item extends Identified>(
  collection: CollectionDefinition<Item> | undefined,
  id: string | undefined,
): Loadable<Item | undefined> {
  const { records, live, otherwise } = useWatched(collection);
  const record = useMemo(() => records?.find((each) => each.id === id), [records, id]);
  const ready = useMemo(() => ({ state: 'ready', value: record }) as const, [record]);
  // The mirror may be older than the record, so it proves an absence only of a collection left empty.
  const absent = !id || live || (otherwise.state === 'unavailable' && records?.length === 0);
  return (record || absent) && otherwise.state !== 'failed' ? ready : otherwise;
}
