// Readers for the records that are stored under one application.
import { MAIN, collections } from '../../domain/records/collections';
import type { Note, Posting, StatusEvent } from '../../types/application.types';
import type { Loadable } from '../../types/records.types';
import type { SentCopy } from '../../types/snapshot.types';
import { useRecord, useRecords } from '../useRecords';

export function useStatusEvents(applicationId: string): Loadable<StatusEvent[]> {
  return useRecords(collections.events(applicationId));
}

export function useNotes(applicationId: string): Loadable<Note[]> {
  return useRecords(collections.notes(applicationId));
}

export function useSentCopies(applicationId: string): Loadable<SentCopy[]> {
  return useRecords(collections.sent(applicationId));
}

export function usePosting(applicationId: string | undefined): Loadable<Posting | undefined> {
  return useRecord(applicationId ? collections.posting(applicationId) : undefined, MAIN);
}

/**
 * Loads the collapsed posting into the offline cache. Firestore sends listen requests in sequence,
 * so it waits for the timeline in order not to delay the visible panels.
 */
export function usePostingPrefetch(applicationId: string): void {
  const events = useStatusEvents(applicationId);
  useRecords(events.state === 'ready' ? collections.posting(applicationId) : undefined);
}
