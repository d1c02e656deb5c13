import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { collections } from '../../domain/records/collections';
import { useFitRows } from '../../hooks/fit/useFitRows';
import { useFitScroll } from '../../hooks/fit/useFitScroll';
import { useOffline } from '../../hooks/useOffline';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { addEvidence } from '../evidence/evidenceRoutes';
import { IconButton } from '../controls/IconButton';
import { Loaded } from '../display/Loaded';
import { Notice } from '../display/Notice';
import { RecordScreen } from '../layout/RecordScreen';
import { Screen } from '../layout/Screen';
import { FitResults } from './FitResults';
import { NoRequirements } from './NoRequirements';

const NO_EVIDENCE: Evidence[] = [];

function FitAssessment({ application }: { application: Application }): ReactElement {
  const { id, title, employer, requirements } = application;
  const evidenceState = useRecords(collections.evidence);
  const rows = useFitRows(application, evidenceState.value ?? NO_EVIDENCE);
  const { scrollRef, ...scroll } = useFitScroll(rows);
  const isOffline = useOffline();
  return (
    <Screen
      title="Fit assessment"
      subtitle={`${title} · ${employer}`}
      back={`/applications/${id}`}
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon="plus"
          label="Add evidence"
          disabled={isOffline}
          onPress={() => addEvidence()}
        />
      }
      banner={
        <Notice tone="info">
          This assessment describes your CV evidence. It is not a hiring prediction.
        </Notice>
      }
    >
      {requirements.length === 0 ? (
        <NoRequirements applicationId={id} />
      ) : (
        <Loaded from={evidenceState}>
          {() => <FitResults applicationId={id} rows={rows} {...scroll} />}
        </Loaded>
      )}
    </Screen>
  );
}

export function FitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationState = useRecord(collections.applications, id);
  return (
    <RecordScreen
      from={applicationState}
      title="Fit assessment"
      noun="application"
      back="/applications"
    >
      {(application) => <FitAssessment key={id} application={application} />}
    </RecordScreen>
  );
}
