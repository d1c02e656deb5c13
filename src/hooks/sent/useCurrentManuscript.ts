import { cvManuscript, letterManuscript } from '../../domain/documents/manuscripts';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, shelves } from '../../domain/records/shelves';
import type { Application } from '../../types/application.types';
import type { Manuscript } from '../../types/manuscript.types';
import type { Loadable } from '../../types/records.types';
import { useRecord } from '../useRecords';

/**
 * Loads the application's current document of the same kind as `snapshot`. The value is
 * `undefined` if the application no longer has one.
 */
export function useCurrentManuscript(
  application: Application,
  snapshot: Manuscript,
): Loadable<Manuscript | undefined> {
  const records = allLoaded({
    profile: useRecord(shelves.profile, MAIN),
    cv: useRecord(shelves.cvs, application.cvId),
    letter: useRecord(
      snapshot.kind === 'letter' ? shelves.letter(application.id) : undefined,
      MAIN,
    ),
  });
  if (records.state !== 'ready') return records;

  const { profile, cv, letter } = records.value;
  if (snapshot.kind === 'cv') return { state: 'ready', value: cv && cvManuscript(cv, profile) };

  const { paper, date } = snapshot;
  return {
    state: 'ready',
    value: letter && letterManuscript({ letter, application, cv, profile, paper, date }),
  };
}
