import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { collections } from '../../domain/records/collections';
import { useRecords } from '../../hooks/useRecords';
import { EVIDENCE_KINDS } from '../../types/evidence.types';
import { RecordScreen } from '../layout/RecordScreen';
import { EvidenceEditor } from './EvidenceEditor';

export function NewEvidenceScreen(): ReactElement {
  const params = useLocalSearchParams();
  const kind = EVIDENCE_KINDS.find((each) => each === params.kind);
  const loaded = useRecords(collections.evidence);
  return (
    <RecordScreen from={loaded} title="Add evidence" noun="item" back="/evidence">
      {(evidence) => (
        <EvidenceEditor
          key={kind}
          evidence={evidence}
          given={{ kind, name: params.name?.toString() }}
          requirement={params.requirement?.toString()}
        />
      )}
    </RecordScreen>
  );
}
