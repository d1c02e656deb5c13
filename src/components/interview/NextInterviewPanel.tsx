import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Clock } from '../../domain/applications/clock';
import { getNextInterviews } from '../../domain/interview/nextInterviews';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import {
  APPLICATION_LIMITS,
  type Application,
  type Interview,
} from '../../types/application.types';
import { TextLines } from '../applications/detail/TextLines';
import { InterviewDialog } from '../applications/steps/InterviewDialog';
import { StepRow } from '../applications/steps/StepRow';
import { Button } from '../controls/Button';
import { Heading } from '../display/Heading';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

interface Props {
  application: Application;
  clock: Clock;
}

export function NextInterviewPanel({ application, clock }: Props): ReactElement {
  const isOffline = useOffline();
  const [dialogProps, setDialogProps] = useState<{
    interview?: Interview;
    focusQuestions?: boolean;
  }>();
  const steps = getNextInterviews(application, clock);
  const isClosed = application.status === 'closed';
  const canAdd = !isClosed && (application.interviews?.length ?? 0) < APPLICATION_LIMITS.interviews;

  const renderQuestions = (interview: Interview | undefined): ReactElement =>
    interview?.questions ? (
      <>
        <Heading level={3}>Questions to ask</Heading>
        <TextLines text={interview.questions} />
      </>
    ) : (
      <Button
        mode="outlined"
        disabled={isOffline}
        onPress={() => setDialogProps({ interview, focusQuestions: true })}
      >
        Add questions to ask
      </Button>
    );

  return (
    <Panel
      title="Next interview"
      icon="calendar-clock"
      action={
        canAdd && (
          <Button disabled={isOffline} onPress={() => setDialogProps({})}>
            Add interview
          </Button>
        )
      }
    >
      {steps.length === 0 && (
        <Muted>{isClosed ? 'This application is closed.' : 'None is booked.'}</Muted>
      )}
      {steps.map((step) => (
        <View key={step.key} style={arrange.tight}>
          <StepRow
            step={step}
            clock={clock}
            onPress={() => setDialogProps({ interview: step.interview })}
          />
          {renderQuestions(step.interview)}
        </View>
      ))}
      {dialogProps && (
        <InterviewDialog
          application={application}
          {...dialogProps}
          onClose={() => setDialogProps(undefined)}
        />
      )}
    </Panel>
  );
}
