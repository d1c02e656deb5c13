import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { shelves } from '../../domain/records/shelves';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { Loaded } from '../layout/Loaded';
import { Notice } from '../layout/Notice';
import { RecordScreen } from '../layout/RecordScreen';
import { Screen } from '../layout/Screen';
import { useOffline } from '../../hooks/useOffline';
import { addEvidence } from '../evidence/evidenceRoutes';
import { FitResults } from './FitResults';
import { NoRequirements } from './NoRequirements';

export function FitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useRecord(shelves.applications, id);
  const evidence = useRecords(shelves.evidence);
  const fab = { label: 'Add evidence', onPress: () => addEvidence(), disabled: useOffline() };
  return (
    <RecordScreen from={loaded} title="Fit assessment" noun="application" back="/applications">
      {(application) => (
        <Screen
          title="Fit assessment"
          subtitle={`${application.title} · ${application.employer}`}
          back={`/applications/${id}`}
          banner={
            <Notice tone="info">
              This assessment describes your CV evidence. It is not a hiring prediction.
            </Notice>
          }
          fab={application.requirements.length > 0 ? fab : undefined}
        >
          {application.requirements.length === 0 ? (
            <NoRequirements applicationId={id} />
          ) : (
            <Loaded from={evidence}>
              {(items) => <FitResults key={id} application={application} evidence={items} />}
            </Loaded>
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}
