import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useEvidence, useEvidenceItem } from '../../hooks/evidence/useEvidence';
import { RecordScreen } from '../layout/RecordScreen';
import { EvidenceEditor } from './EvidenceEditor';

export function EditEvidenceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useEvidenceItem(id);
  const evidence = useEvidence().value ?? [];
  return (
    <RecordScreen from={loaded} title="Evidence" noun="item" back="/evidence">
      {(item) => <EvidenceEditor key={item.id} evidence={evidence} item={item} />}
    </RecordScreen>
  );
}
