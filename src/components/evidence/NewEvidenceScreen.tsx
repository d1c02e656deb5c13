import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { useApplication } from '../../hooks/applications/useApplication';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import { useFitAnswers } from '../../hooks/fit/useFitAnswers';
import { EVIDENCE_KINDS } from '../../types/evidence.types';
import { RecordScreen } from '../layout/RecordScreen';
import { EvidenceEditor } from './EvidenceEditor';

export function NewEvidenceScreen(): ReactElement {
  const params = useLocalSearchParams();
  const kind = EVIDENCE_KINDS.find((each) => each === params.kind);
  const records = allLoaded({
    evidence: useEvidence(),
    answerRecords: useFitAnswers(),
    application: useApplication(params.applicationId?.toString()),
  });
  return (
    <RecordScreen from={records} title="Add evidence" noun="item" back="/evidence">
      {({ evidence, application }) => (
        <EvidenceEditor
          key={JSON.stringify(params)}
          evidence={evidence}
          given={{ kind, name: params.name?.toString() }}
          requirement={params.requirement?.toString()}
          application={application}
        />
      )}
    </RecordScreen>
  );
}
