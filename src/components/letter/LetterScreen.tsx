import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, collections } from '../../domain/records/collections';
import { useCareer } from '../../hooks/cv/useCareer';
import { useRecord } from '../../hooks/useRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { LetterEditor } from './LetterEditor';

export function LetterScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationState = useRecord(collections.applications, id);
  const recordsState = allLoaded({
    letter: useRecord(applicationState.value && collections.letter(id), MAIN),
    cv: useRecord(collections.cvs, applicationState.value?.cvId),
    career: useCareer(),
  });
  return (
    <RecordScreen
      from={applicationState}
      title="Cover letter"
      noun="application"
      back="/applications"
    >
      {(application) => (
        <RecordScreen
          from={recordsState}
          title="Cover letter"
          noun="letter"
          back={`/applications/${id}`}
        >
          {(records) => <LetterEditor key={id} application={application} {...records} />}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}
