import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getEntitlementError } from '../../domain/plan/allowance';
import { explainAiProblem, isAiError } from '../../domain/tailoring/aiProblems';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import type { AiRuns } from '../../hooks/tailoring/useAiRuns';
import { useAllowance } from '../../hooks/tailoring/useAllowance';
import { useOffline } from '../../hooks/useOffline';
import { arrange } from '../../styles/arrange';
import type { CvSection } from '../../types/cv.types';
import { IconButton } from '../controls/IconButton';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { AiButton } from './AiButton';
import { LeftOutNotice } from './LeftOutNotice';
import { PendingRun } from './PendingRun';

interface Props {
  aiRuns: AiRuns;
  /** Absent if the run was to create the document. */
  sections?: readonly CvSection[];
  /** A button that stands before Try again. */
  alternative?: ReactNode;
  onDismiss?: () => void;
}

/** Shows the pending or failed run of `aiRuns`, if there is one. */
export function RunStatus({ aiRuns, sections, alternative, onDismiss }: Props): ReactNode {
  const { progress, retryRun, cancelRun, clearFailures } = aiRuns;
  const offline = useOffline();
  const allowance = useAllowance().value;
  if (!progress) return null;
  if (!progress.problem) return <PendingRun onCancel={cancelRun} />;

  const mode = 'mode' in progress.request ? progress.request.mode : 'guided';
  const refusal = getEntitlementError(allowance, mode);
  const problem = progress.problem.reason === 'notStarted' && refusal ? refusal : progress.problem;
  return (
    <>
      <Panel
        title={MODE_LABELS[mode]}
        icon="creation"
        action={
          <IconButton
            icon="close"
            label="Dismiss"
            onPress={onDismiss ?? clearFailures}
            disabled={offline}
          />
        }
      >
        <Notice tone={isAiError(problem) ? 'error' : 'neutral'} announce>
          {explainAiProblem(problem)}
        </Notice>
        <View style={arrange.actions}>
          {alternative}
          {!refusal && problem.reason !== 'missing' && (
            <AiButton mode="contained" onPress={retryRun} disabled={offline}>
              Try again
            </AiButton>
          )}
        </View>
      </Panel>
      <LeftOutNotice sections={sections} leftOut={progress.leftOut} />
    </>
  );
}
