import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { allLoaded } from '../../domain/records/loadables';
import { useApplication } from '../../hooks/applications/useApplication';
import { useEvidence } from '../../hooks/evidence/useEvidence';
import { useAnswerQueue } from '../../hooks/fit/useAnswerQueue';
import { useFitAnswers } from '../../hooks/fit/useFitAnswers';
import { useFitRows } from '../../hooks/fit/useFitRows';
import { useStoredAssessment } from '../../hooks/fit/useStoredAssessment';
import { useScrollToCard } from '../../hooks/tailoring/useScrollToCard';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Loaded } from '../display/Loaded';
import { Notice } from '../display/Notice';
import { addEvidence } from '../evidence/evidenceRoutes';
import { RecordScreen } from '../layout/RecordScreen';
import { Screen } from '../layout/Screen';
import { StartWithCvNotice } from '../onboarding/StartWithCvNotice';
import { FitResults } from './FitResults';
import { NoRequirements } from './NoRequirements';

const TITLE = 'Fit assessment';

interface Props {
  application: Application;
  evidence: readonly Evidence[];
}

function FitAssessment({ application, evidence }: Props): ReactElement {
  const { id, title, employer } = application;
  const { requirement } = useLocalSearchParams<{ requirement?: string }>();
  const rows = useFitRows(application, evidence);
  const queue = useAnswerQueue(rows, requirement);
  // A row that the evidence form answered cannot be measured until this screen is visible again.
  const isFocused = useIsFocused();
  const scroll = useScrollToCard(isFocused ? queue.scrollRequest?.id.toString() : undefined);
  const isOffline = useOffline();
  useStoredAssessment(id, rows);

  const footer = (
    <View style={arrange.actions}>
      <Button disabled={isOffline} onPress={() => router.push(`/applications/${id}/edit`)}>
        Edit requirements
      </Button>
      <Button mode="contained" onPress={() => router.push(`/applications/${id}/tailor`)}>
        Tailor CV
      </Button>
    </View>
  );
  return (
    <Screen
      title={TITLE}
      subtitle={`${title} · ${employer}`}
      back={`/applications/${id}`}
      scrollRef={scroll.scrollRef}
      actions={
        <IconButton
          icon="plus"
          label="Add other evidence"
          disabled={isOffline}
          onPress={() => addEvidence()}
        />
      }
      banner={
        <Notice tone="info">
          This assessment describes your CV evidence. It is not a hiring prediction.
        </Notice>
      }
      footer={rows.length > 0 && footer}
    >
      {evidence.length === 0 && (
        <StartWithCvNotice applicationId={id}>
          You have no evidence yet to compare with this role.
        </StartWithCvNotice>
      )}
      {rows.length === 0 ? (
        <NoRequirements applicationId={id} />
      ) : (
        <FitResults
          application={application}
          rows={rows}
          queue={queue}
          contentRef={scroll.contentRef}
          targetRef={scroll.cardRef}
        />
      )}
    </Screen>
  );
}

export function FitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationState = useApplication(id);
  const records = allLoaded({ evidence: useEvidence(), answers: useFitAnswers() });
  return (
    <RecordScreen from={applicationState} title={TITLE} noun="application" back="/applications">
      {(application) =>
        records.state === 'ready' ? (
          <FitAssessment
            key={application.id}
            application={application}
            evidence={records.value.evidence}
          />
        ) : (
          <Screen title={TITLE} back={`/applications/${application.id}`}>
            <Loaded from={records}>{() => null}</Loaded>
          </Screen>
        )
      }
    </RecordScreen>
  );
}
