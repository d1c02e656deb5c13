import { useEffect, useEffectEvent, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getCollectionKey } from '../domain/records/collections';
import { useRecordsStore } from '../store/recordsStore';
import { retryFailedCollections, watchCollection } from '../sync/records';
import type {
  CollectionDefinition,
  CollectionState,
  Identified,
  Loadable,
} from '../types/records.types';
import { useOffline } from './useOffline';

const NO_COLLECTION: CollectionState = { records: [], isLive: true };
const NOT_OPENED: CollectionState = {};

const NOT_READY = {
  loading: { state: 'loading' },
  unavailable: { state: 'unavailable' },
  failed: { state: 'failed', retry: retryFailedCollections },
} as const;

function useCollectionStates(collections: readonly CollectionDefinition[]): CollectionState[] {
  const keys = collections.map(getCollectionKey);
  const joinedKeys = keys.join();
  const watchCollections = useEffectEvent(() => collections.map(watchCollection));
  useEffect(() => {
    const unsubscribers = watchCollections();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [joinedKeys]);
  return useRecordsStore(useShallow((states) => keys.map((key) => states[key] ?? NOT_OPENED)));
}

function useCollectionState(collection: CollectionDefinition | undefined): CollectionState {
  return useCollectionStates(collection ? [collection] : [])[0] ?? NO_COLLECTION;
}

function getNotReadyState(
  { hasFailed, isCacheRead }: CollectionState,
  isOffline: boolean,
): Loadable<never> {
  if (hasFailed) return NOT_READY.failed;
  return isOffline && isCacheRead ? NOT_READY.unavailable : NOT_READY.loading;
}

/** A partial list is shown only while offline, when nothing can be saved on the strength of it. */
function selectRecords<Item>(
  { records, hasFailed, omittedCount }: CollectionState,
  isOffline: boolean,
): Item[] | undefined {
  // Whatever is stored under a collection's key has passed that collection's schema.
  return hasFailed || (omittedCount && !isOffline) ? undefined : (records as Item[] | undefined);
}

/** A collection's records, in no particular order and kept current. No collection gives an empty list. */
export function useRecords<Item extends Identified>(
  collection: CollectionDefinition<Item> | undefined,
): Loadable<Item[]> {
  const state = useCollectionState(collection);
  const isOffline = useOffline();
  const records = selectRecords<Item>(state, isOffline);
  const ready = useMemo(() => records && ({ state: 'ready', value: records } as const), [records]);
  return ready ?? getNotReadyState(state, isOffline);
}

/** `useRecords` for a number of collections that varies between renders. */
export function useRecordLists<Item extends Identified>(
  collections: readonly CollectionDefinition<Item>[],
): Loadable<Item[][]> {
  const states = useCollectionStates(collections);
  const isOffline = useOffline();
  return useMemo(() => {
    const pending = states.find((state) => !selectRecords(state, isOffline));
    if (pending) return getNotReadyState(pending, isOffline);
    return {
      state: 'ready',
      value: states.map((state) => selectRecords<Item>(state, isOffline) ?? []),
    };
  }, [states, isOffline]);
}

/** One record. Once ready, a value of `undefined` means that there is no such record. */
export function useRecord<Item extends Identified>(
  collection: CollectionDefinition<Item> | undefined,
  id: string | undefined,
): Loadable<Item | undefined> {
  const scope = collection?.isReadById ? { ...collection, onlyId: id } : collection;
  const state = useCollectionState(id ? scope : undefined);
  const isOffline = useOffline();
  const records = state.records as Item[] | undefined;
  const record = useMemo(() => records?.find((each) => each.id === id), [records, id]);
  const ready = useMemo(() => ({ state: 'ready', value: record }) as const, [record]);

  const problem = state.problems?.[id ?? ''];
  if (problem) return { ...NOT_READY.failed, problem };
  // The cache may be older than the record, so it proves an absence only in an empty collection.
  const isAbsent = state.isLive || (isOffline && records?.length === 0);
  return (record || isAbsent) && !state.hasFailed ? ready : getNotReadyState(state, isOffline);
}

/** Whether the server has confirmed the list and all of it is readable: only then does absence prove deletion. */
export function useIsComplete(collection: CollectionDefinition | undefined): boolean {
  const { isLive = false, problems = {} } = useCollectionState(collection);
  return isLive && Object.keys(problems).length === 0;
}

/** The ids of the records that exist but cannot be read. `undefined` until the server confirms the list. */
export function useUnreadableIds(collection: CollectionDefinition): string[] | undefined {
  const { isLive, problems = {} } = useCollectionState(collection);
  // Joined, so that the list keeps its identity. A document id cannot contain a slash.
  const joinedIds = isLive ? Object.keys(problems).join('/') : undefined;
  return useMemo(() => joinedIds?.split('/').filter(Boolean), [joinedIds]);
}

/** Whether the server has yet to send the list, which until then is absent or from the cache. */
export function useIsSyncing(collection: CollectionDefinition | undefined): boolean {
  const { isLive, hasFailed } = useCollectionState(collection);
  return !useOffline() && !isLive && !hasFailed;
}

/** Whether any of `collections` may still lack what changed while the app was closed or offline. */
export function useIsCatchingUp(collections: readonly CollectionDefinition[]): boolean {
  const states = useCollectionStates(collections);
  return !useOffline() && states.some(({ isCaughtUp, hasFailed }) => !isCaughtUp && !hasFailed);
}
