import { useMemo } from 'react';
import { listEarlierAnswers, type EarlierAnswer } from '../../domain/formAnswers/earlierAnswers';
import { collections } from '../../domain/records/collections';
import type { FormAnswers } from '../../types/formAnswer.types';
import type { Loadable } from '../../types/records.types';
import { useApplications } from '../applications/useApplication';
import { useDebouncedValue } from '../useDebouncedValue';
import { useRecord, useRecords } from '../useRecords';

/** Reads only the answers of `applicationId`, however many other applications have some. */
export function useFormAnswers(
  applicationId: string | undefined,
): Loadable<FormAnswers | undefined> {
  return useRecord({ ...collections.formAnswers, onlyId: applicationId }, applicationId);
}

export function useAllFormAnswers(): Loadable<FormAnswers[]> {
  return useRecords(collections.formAnswers);
}

/** Empty until they have loaded. */
export function useEarlierAnswers(applicationId: string): EarlierAnswer[] {
  // The list holds the answer that is being typed, so it changes with every keystroke.
  const records = useDebouncedValue(useAllFormAnswers()).value;
  const applications = useApplications().value;
  return useMemo(
    () => listEarlierAnswers(records ?? [], applications ?? [], applicationId),
    [records, applications, applicationId],
  );
}
