import { useCareer } from '@/hooks/cv/useCareer';
import { useCv } from '@/hooks/cv/useCv';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { RecordScreen } from '../../layout/RecordScreen';
import { CvEditor } from './CvEditor';

const FALLBACK_PROPS = { title: 'Edit CV', noun: 'CV', back: '/cvs' } as const;

export function CvEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const cv = useCv(id);
  const career = useCareer();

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
