import { useState, type ReactElement } from 'react';
import { getNextInterviews } from '../../domain/interview/nextInterviews';
import { useToday } from '../../hooks/applications/useToday';
import { useOffline } from '../../hooks/useOffline';
import { APPLICATION_LIMITS, type Application } from '../../types/application.types';
import { InterviewDialog } from '../applications/steps/InterviewDialog';
import { StepRow } from '../applications/steps/StepRow';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';

interface Props {
  application: Application;
}

export function NextInterviewPanel({ application }: Props): ReactElement {
  const today = useToday();
  const isOffline = useOffline();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const interviews = getNextInterviews(application, today);
  const isClosed = application.status === 'closed';
  const canAdd = !isClosed && (application.interviews?.length ?? 0) < APPLICATION_LIMITS.interviews;

  return (
    <Panel
      title="Next interview"
      icon="calendar-clock"
      action={
        canAdd && (
          <Button disabled={isOffline} onPress={() => setDialogOpen(true)}>
            Add interview
          </Button>
        )
      }
    >
      {interviews.length === 0 && (
        <Muted>{isClosed ? 'This application is closed.' : 'None is booked.'}</Muted>
      )}
      {interviews.map((step) => (
        <StepRow key={step.key} step={step} today={today} />
      ))}
      {isDialogOpen && (
        <InterviewDialog application={application} onClose={() => setDialogOpen(false)} />
      )}
    </Panel>
  );
}
