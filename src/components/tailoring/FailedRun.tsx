import type { ReactElement } from 'react';
import { View } from 'react-native';
import { planBarrier } from '../../domain/plan/allowance';
import { explainAiProblem, type AiProblem } from '../../domain/tailoring/aiProblems';
import { runRemovalChanges } from '../../domain/tailoring/runRemoval';
import { useAllowance } from '../../hooks/tailoring/useAllowance';
import type { TailorRuns } from '../../hooks/tailoring/useTailorRuns';
import { useSave } from '../../hooks/useSave';
import { arrange } from '../../styles/arrange';
import type { TailorMode } from '../../types/ai.types';
import { Button } from '../layout/Button';
import { Notice } from '../layout/Notice';
import { AiButton } from './AiButton';

interface Props {
  mode: TailorMode;
  problem: AiProblem;
  tailoring: TailorRuns;
}

export function FailedRun({
  mode,
  problem,
  tailoring: { runs, start, forgetRequest },
}: Props): ReactElement {
  const { save, blocked } = useSave();
  const canRetry = !planBarrier(useAllowance().value, mode) && problem.reason !== 'missing';

  const dismiss = (): void => {
    const failed = runs.value?.filter(({ state }) => state === 'failed') ?? [];
    if (failed.length === 0) forgetRequest();
    else
      void save(
        failed.flatMap((run) => runRemovalChanges(run, [])),
        forgetRequest,
      );
  };

  const actions = (
    <View style={arrange.actions}>
      <Button onPress={dismiss} disabled={blocked}>
        Dismiss
      </Button>
      {canRetry && (
        <AiButton mode="contained" onPress={() => start(mode)} disabled={blocked}>
          Try again
        </AiButton>
      )}
    </View>
  );
  return (
    <Notice
      tone={
        problem.reason === 'cancelled' || problem.reason === 'nothingToSuggest'
          ? 'neutral'
          : 'error'
      }
      announce
      action={actions}
    >
      {explainAiProblem(problem)}
    </Notice>
  );
}
