import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Clock } from '../../domain/applications/clock';
import { getPastInterviews } from '../../domain/interview/nextInterviews';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { Application } from '../../types/application.types';
import { StepDialog, type EditedStep } from '../applications/steps/StepDialog';
import { StepRow } from '../applications/steps/StepRow';
import { Button } from '../controls/Button';
import { Panel } from '../layout/Panel';

interface Props {
  application: Application;
  clock: Clock;
}

export function PastInterviewsPanel({ application, clock }: Props): ReactNode {
  const isOffline = useOffline();
  const [editedStep, setEditedStep] = useState<EditedStep>();
  const steps = getPastInterviews(application, clock);
  if (steps.length === 0) return null;

  return (
    <Panel title="Earlier interviews" icon="history">
      {steps.map((step) => (
        <View key={step.key} style={arrange.tight}>
          <StepRow step={step} clock={clock} onPress={() => setEditedStep(step)} />
          {step.interview?.debrief ? (
            <Text variant="bodyMedium" selectable>
              {step.interview.debrief}
            </Text>
          ) : (
            <Button
              mode="outlined"
              disabled={isOffline}
              onPress={() => setEditedStep({ kind: 'debrief', interview: step.interview })}
            >
              Write a debrief
            </Button>
          )}
        </View>
      ))}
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
