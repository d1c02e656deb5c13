import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { shelves } from '../../domain/records/shelves';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { EvidenceEditor } from './EvidenceEditor';

export function EditEvidenceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useRecord(shelves.evidence, id);
  const evidence = useRecords(shelves.evidence).value ?? [];
  return (
    <RecordScreen from={loaded} title="Evidence" noun="item" back="/evidence">
      {(item) => <EvidenceEditor key={item.id} evidence={evidence} item={item} />}
    </RecordScreen>
  );
}
