import { createCvSnapshot, createLetterSnapshot } from '../../domain/documents/snapshots';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, collections } from '../../domain/records/collections';
import type { Application } from '../../types/application.types';
import type { DocumentSnapshot } from '../../types/snapshot.types';
import type { Loadable } from '../../types/records.types';
import { useRecord } from '../useRecords';

/**
 * Loads the application's current document of the same kind as `snapshot`. The value is
 * `undefined` if the application no longer has one.
 */
export function useCurrentSnapshot(
  application: Application,
  snapshot: DocumentSnapshot,
): Loadable<DocumentSnapshot | undefined> {
  const records = allLoaded({
    profile: useRecord(collections.profile, MAIN),
    cv: useRecord(collections.cvs, application.cvId),
    letter: useRecord(
      snapshot.kind === 'letter' ? collections.letter(application.id) : undefined,
      MAIN,
    ),
  });
  if (records.state !== 'ready') return records;

  const { profile, cv, letter } = records.value;
  if (snapshot.kind === 'cv') return { state: 'ready', value: cv && createCvSnapshot(cv, profile) };

  const { settings: defaultSettings, date } = snapshot;
  return {
    state: 'ready',
    value:
      letter && createLetterSnapshot({ letter, application, cv, profile, defaultSettings, date }),
  };
}
