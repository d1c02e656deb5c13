import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NextStep } from '@/domain/applications/nextSteps';
import { getDetailSteps } from '@/domain/applications/upNext';
import { useClock } from '@/hooks/applications/useClock';
import { useOffline } from '@/hooks/useOffline';
import { arrange } from '@/styles/arrange';
import { APPLICATION_LIMITS, type Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { StepDialog, type EditedStep } from './StepDialog';
import { StepRow } from './StepRow';

interface Props {
  application: Application;
}

export function NextStepsPanel({ application }: Props): ReactElement | null {
  const { id, status, followedUpDate, interviews = [] } = application;
  const clock = useClock();
  const offline = useOffline();
  const [editedStep, setEditedStep] = useState<EditedStep>();
  const steps = getDetailSteps(application, clock);
  const isClosed = status === 'closed';
  const isAtLimit = interviews.length === APPLICATION_LIMITS.interviews;
  if (isClosed && steps.length === 0) return null;

  const editStep = (step: NextStep): void =>
    step.kind === 'deadline' ? router.navigate(`/applications/${id}/edit`) : setEditedStep(step);

  return (
    <Panel title={isClosed ? 'Interviews' : 'Next steps'} icon="calendar-clock">
      <View>
        {steps.length === 0 && !followedUpDate && (
          <Muted>Interviews and follow-ups show under Up next, and can go to your calendar.</Muted>
        )}
        {steps.map((step) => (
          <StepRow
            key={step.kind + step.key}
            step={step}
            clock={clock}
            onPress={() => editStep(step)}
          />
        ))}
        {followedUpDate && !isClosed && (
          <Muted>{`You followed up on ${formatDay(followedUpDate)}.`}</Muted>
        )}
      </View>
      {isAtLimit && (
        <Muted>{`An application holds up to ${APPLICATION_LIMITS.interviews} interviews.`}</Muted>
      )}
      {!isClosed && (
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
      )}
      {editedStep && (
        <StepDialog
          application={application}
          step={editedStep}
          onClose={() => setEditedStep(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
