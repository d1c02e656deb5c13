import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { planBarrier } from '../../domain/plan/allowance';
import { explainAiProblem, type AiProblem } from '../../domain/tailoring/aiProblems';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import { useAllowance } from '../../hooks/tailoring/useAllowance';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { TailorMode } from '../../types/ai.types';
import type { Cv } from '../../types/cv.types';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { AiButton } from './AiButton';

interface Props {
  cv: Cv;
  mode: TailorMode;
  problem: AiProblem;
  onRetry: () => void;
  onDismiss: () => void;
}

export function FailedRun({ cv, mode, problem, onRetry, onDismiss }: Props): ReactElement {
  const offline = useOffline();
  const canRetry = !planBarrier(useAllowance().value, mode);
  const isError = problem.reason !== 'cancelled' && problem.reason !== 'nothingToSuggest';
  return (
    <Panel
      title={MODE_LABELS[mode]}
      icon="creation"
      action={<IconButton icon="close" label="Dismiss" onPress={onDismiss} disabled={offline} />}
    >
      <Notice tone={isError ? 'error' : 'neutral'} announce>
        {explainAiProblem(problem)}
      </Notice>
      {cv.applicationId !== undefined && (
        <View style={arrange.actions}>
          <Button onPress={() => router.dismissTo(`/cvs/${cv.id}?view=role`)}>
            Tailor by hand
          </Button>
          {canRetry && (
            <AiButton mode="contained" onPress={onRetry} disabled={offline}>
              Try again
            </AiButton>
          )}
        </View>
      )}
    </Panel>
  );
}
