import { collections, MAIN } from '../../domain/records/collections';
import type { Letter } from '../../types/letter.types';
import type { Loadable } from '../../types/records.types';
import { useRecord } from '../useRecords';

export function useLetter(applicationId: string | undefined): Loadable<Letter | undefined> {
  return useRecord(applicationId ? collections.letter(applicationId) : undefined, MAIN);
}
