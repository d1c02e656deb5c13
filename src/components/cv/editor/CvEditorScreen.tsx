import type { ReactElement } from 'react';
import { shelves } from '../../../domain/records/shelves';
import { useCareer } from '../../../hooks/cv/useCareer';
import { useRecord } from '../../../hooks/useRecords';
import { RecordScreen } from '../../layout/RecordScreen';
import { CvEditor } from './CvEditor';

interface Props {
  id: string;
}

const WHILE_MISSING = { title: 'Edit CV', noun: 'CV', back: '/cvs' } as const;

export function CvEditorScreen({ id }: Props): ReactElement {
  const cv = useRecord(shelves.cvs, id);
  const career = useCareer();
  return (
    <RecordScreen from={cv} {...WHILE_MISSING}>
      {(stored) => (
        <RecordScreen from={career} {...WHILE_MISSING}>
          {(loaded) => <CvEditor key={id} stored={stored} career={loaded} />}
        </RecordScreen>
      )}
    </RecordScreen>
  );
}
