import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { collections } from '../../domain/records/collections';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { EvidenceEditor } from './EvidenceEditor';

export function EditEvidenceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useRecord(collections.evidence, id);
  const evidence = useRecords(collections.evidence).value ?? [];
  return (
    <RecordScreen from={loaded} title="Evidence" noun="item" back="/evidence">
      {(item) => <EvidenceEditor key={item.id} evidence={evidence} item={item} />}
    </RecordScreen>
  );
}
