import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../hooks/applications/useApplication';
import { useClock } from '../../hooks/applications/useClock';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import { useWindowClass } from '../../hooks/useWindowClass';
import { space } from '../../styles/metrics';
import { ContactsPanel } from '../applications/detail/ContactsPanel';
import { NotesPanel } from '../applications/detail/NotesPanel';
import { Loaded } from '../display/Loaded';
import { RecordScreen } from '../layout/RecordScreen';
import { Screen } from '../layout/Screen';
import { FormAnswersPanel } from './FormAnswersPanel';
import { NextInterviewPanel } from './NextInterviewPanel';
import { PastInterviewsPanel } from './PastInterviewsPanel';
import { RequirementPanels } from './RequirementPanels';
import { SentDocumentsPanel } from './SentDocumentsPanel';

export function InterviewNotesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationState = useApplication(id);
  const clock = useClock();
  const evidenceState = useEvidence();
  const { twoPanes } = useWindowClass();
  return (
    <RecordScreen
      from={applicationState}
      title="Interview notes"
      noun="application"
      back="/applications"
    >
      {(application) => (
        <Screen
          title="Interview notes"
          subtitle={`${application.title} · ${application.employer}`}
          back={`/applications/${id}`}
          width={twoPanes ? 'wide' : 'readable'}
        >
          <View style={[styles.column, twoPanes && styles.columns]}>
            <View style={[styles.column, twoPanes && styles.narrowColumn]}>
              <NextInterviewPanel application={application} clock={clock} />
              <PastInterviewsPanel application={application} clock={clock} />
              <ContactsPanel application={application} />
              <SentDocumentsPanel application={application} />
              <FormAnswersPanel applicationId={id} />
              <NotesPanel applicationId={id} />
            </View>
            <View style={[styles.column, twoPanes && styles.wideColumn]}>
              <Loaded from={evidenceState}>
                {(evidence) => <RequirementPanels application={application} evidence={evidence} />}
              </Loaded>
            </View>
          </View>
        </Screen>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  columns: { flexDirection: 'row' },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3 },
});
