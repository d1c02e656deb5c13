import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { datedSteps, type NextStep } from '@/domain/applications/nextSteps';
import { moveKind, type MoveRequest } from '@/domain/applications/statusMoves';
import { useToday } from '@/hooks/applications/useToday';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import { APPLICATION_LIMITS, type Application } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { FollowUpDialog } from './FollowUpDialog';
import { InterviewDialog } from './InterviewDialog';
import { StepRow } from './StepRow';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
}

export function NextStepsPanel({ application, onMove }: Props): ReactElement {
  const today = useToday();
  const offline = useOffline();
  const [editedStep, setEditedStep] = useState<Pick<NextStep, 'kind' | 'interview'>>();
  const steps = datedSteps(application);
  const isAtLimit = application.interviews?.length === APPLICATION_LIMITS.interviews;
  const shouldSuggestMove =
    Boolean(application.interviews?.length) && moveKind(application, 'interviewing') === 'forward';

  const editStep = (step: NextStep): void =>
    step.kind === 'deadline'
      ? router.navigate(`/applications/${application.id}/edit`)
      : setEditedStep(step);
  const closeDialog = (): void => setEditedStep(undefined);

  return (
    <Panel title="Next steps" icon="calendar-clock">
      <View>
        {steps.length === 0 && (
          <Muted>Interviews and follow-ups show under Up next, and can go to your calendar.</Muted>
        )}
        {steps.map((step) => (
          <StepRow key={step.key} step={step} today={today} onPress={() => editStep(step)} />
        ))}
      </View>
      {isAtLimit && (
        <Muted>{`An application holds up to ${APPLICATION_LIMITS.interviews} interviews.`}</Muted>
      )}
      <View style={arrange.wrap}>
        <Button
          mode="outlined"
          style={styles.button}
          disabled={offline || isAtLimit}
          onPress={() => setEditedStep({ kind: 'interview' })}
        >
          Add interview
        </Button>
        <Button
          mode="outlined"
          style={styles.button}
          disabled={offline}
          onPress={() => setEditedStep({ kind: 'followUp' })}
        >
          Set follow-up
        </Button>
      </View>
      {shouldSuggestMove && (
        <Button
          disabled={offline}
          onPress={() =>
            onMove({ applicationId: application.id, to: 'interviewing', kind: 'forward' })
          }
        >
          Move to Interviewing
        </Button>
      )}
      {editedStep?.kind === 'interview' && (
        <InterviewDialog
          application={application}
          interviewId={editedStep.interview?.id}
          onClose={closeDialog}
        />
      )}
      {editedStep?.kind === 'followUp' && (
        <FollowUpDialog application={application} onClose={closeDialog} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
