import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { collections } from '@/domain/records/collections';
import { forgetEdits } from '@/hooks/autosave/autosavers';
import { useCareer } from '@/hooks/cv/useCareer';
import { useRecord } from '@/hooks/useRecords';
import { RecordScreen } from '../../layout/RecordScreen';
import { CvEditor } from './CvEditor';

const FALLBACK_PROPS = { title: 'Edit CV', noun: 'CV', back: '/cvs' } as const;

export function CvEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cv = useRecord(collections.cvs, id);
  const career = useCareer();

  // The draft of a CV that another device deleted can never be saved.
  const isDeleted = cv.state === 'ready' && cv.value === undefined;
  useEffect(() => {
    if (isDeleted) forgetEdits(collections.cvs, id);
  }, [isDeleted, id]);

  return (
    <RecordScreen from={cv} {...FALLBACK_PROPS}>
      {(stored) => (
        <RecordScreen from={career} {...FALLBACK_PROPS}>
          {(loaded) => <CvEditor key={id} stored={stored} career={loaded} />}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}
