import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { getEntitlementError } from '../../domain/plan/allowance';
import { explainAiProblem } from '../../domain/tailoring/aiProblems';
import { newId } from '../../services/device/newId';
import type { AutosaveControls } from '../autosave/useAutosave';
import { confirm, notify } from '../feedback';
import { getReviewPath } from '../tailoring/runNotifications';
import { useAllowance } from '../tailoring/useAllowance';
import { useTailorRuns } from '../tailoring/useTailorRuns';

interface LetterImprover {
  isInPlan: boolean;
  isBlocked: boolean;
  /** States the cost, and starts a run if the user agrees. */
  improveLetter: () => Promise<void>;
}

const UNSAVED_MESSAGE = 'No run was started, because your latest changes were not saved.';

export function useImproveLetter(
  applicationId: string,
  { status, readOnly, flush }: AutosaveControls,
): LetterImprover {
  const allowance = useAllowance().value;
  const refusal = getEntitlementError(allowance, 'guided');
  const { isPending, startRun } = useTailorRuns(applicationId, 'improveLetter');
  const [requestedRunId, setRequestedRunId] = useState<string>();
  const handledRunIdRef = useRef<string>(undefined);

  // The server reads the stored letter, so the run waits until the last edit is saved.
  const handleRequest = useEffectEvent((runId: string) => {
    if (handledRunIdRef.current === runId) return;
    handledRunIdRef.current = runId;
    if (status !== 'saved') return notify(UNSAVED_MESSAGE);
    startRun({ action: 'improveLetter', runId, applicationId });
    router.navigate(getReviewPath(applicationId, 'improveLetter'));
  });
  useEffect(() => {
    if (requestedRunId && status !== 'saving') handleRequest(requestedRunId);
  }, [requestedRunId, status]);

  const improveLetter = async (): Promise<void> => {
    if (refusal) return notify(explainAiProblem(refusal));
    if (!flush()) return notify(UNSAVED_MESSAGE);
    const isConfirmed = await confirm({
      title: 'Improve this letter with AI?',
      message: `Its paragraphs are sent with your evidence, and you decide on each suggestion. This uses one AI run (${allowance?.left} left).`,
      confirmLabel: 'Get suggestions',
    });
    if (isConfirmed) setRequestedRunId(newId());
  };

  return {
    isInPlan: refusal?.reason !== 'notInPlan',
    isBlocked: readOnly || isPending,
    improveLetter,
  };
}
