import { useState } from 'react';
import { getLetterSections } from '../../domain/letter/letterSections';
import { selectLetterCandidates } from '../../domain/letter/reuseLetter';
import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import type { Application } from '../../types/application.types';
import type { Letter } from '../../types/letter.types';
import type { Loadable } from '../../types/records.types';
import { compareByLastUpdate } from '../../utils/instants';
import { useApplications } from '../applications/useApplication';
import { useRecordLists } from '../useRecords';

export interface EarlierLetter {
  application: Application;
  letter: Letter;
}

interface EarlierLetters {
  /** The newest first. */
  letters: Loadable<EarlierLetter[]>;
  /** Absent once every application that matches has been read. */
  loadMore?: () => void;
}

/** Each application's letter takes one request. */
const PAGE_SIZE = 15;

/** The letters of the most recent applications that match `query`, apart from `excludedId`'s. */
export function useEarlierLetters(excludedId?: string, query = ''): EarlierLetters {
  const [count, setCount] = useState(PAGE_SIZE);
  const applications = useApplications();
  const { candidates, hasMore } = selectLetterCandidates(
    applications.value?.filter(({ id }) => id !== excludedId) ?? [],
    query,
    count,
  );
  const loaded = allLoaded({
    applications,
    lists: useRecordLists(candidates.map(({ id }) => collections.letter(id))),
  });
  if (loaded.state !== 'ready') return { letters: loaded };

  const value = candidates
    .flatMap((application, index) =>
      (loaded.value.lists[index] ?? []).map((letter) => ({ application, letter })),
    )
    .filter(({ letter }) => getLetterSections(letter.lines).length > 0)
    .sort((first, second) => compareByLastUpdate(first.letter, second.letter));
  return {
    letters: { state: 'ready', value },
    loadMore: hasMore ? () => setCount(count + PAGE_SIZE) : undefined,
  };
}
