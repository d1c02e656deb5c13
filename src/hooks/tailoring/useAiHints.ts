import { useMemo } from 'react';
import type { FitRow } from '../../domain/fit/assessFit';
import { getEntitlementError } from '../../domain/plan/allowance';
import { collections } from '../../domain/records/collections';
import { getCurrentHints, needsHint, type CurrentHint } from '../../domain/tailoring/aiHints';
import { explainAiProblem, isAiError } from '../../domain/tailoring/aiProblems';
import { newId } from '../../services/device/newId';
import { useEvidence } from '../evidence/useEvidence';
import { useOffline } from '../useOffline';
import { useRecords } from '../useRecords';
import { useAiRuns } from './useAiRuns';
import { useAllowance } from './useAllowance';

export interface AiHints {
  /** By requirement. A row without one shows the keyword rule's own hint. */
  hints: ReadonlyMap<string, CurrentHint>;
  /** How many hints of the last run the server did not store. */
  leftOutCount: number;
  /** The plan includes refining, and at least one row takes a hint. */
  available: boolean;
  /** The cost of a run, or why the plan refuses one. */
  costMessage: string;
  blocked: boolean;
  refining: boolean;
  problem?: { message: string; isError: boolean };
  refineHints: () => void;
  cancelRun: () => Promise<void>;
}

export function useAiHints(applicationId: string, rows: readonly FitRow[]): AiHints {
  const storedHints = useRecords(collections.aiHints(applicationId)).value;
  const evidence = useEvidence().value;
  const allowance = useAllowance().value;
  const offline = useOffline();
  const { runs, progress, isPending, startRun, cancelRun } = useAiRuns(
    'refineHints',
    applicationId,
  );
  const refusal = getEntitlementError(allowance, 'assess');
  const problem = progress?.problem;

  return {
    hints: useMemo(
      () => getCurrentHints(rows, storedHints ?? [], evidence ?? []),
      [rows, storedHints, evidence],
    ),
    leftOutCount: isPending ? 0 : (runs.value?.[0]?.leftOut?.length ?? 0),
    available: isPending || (refusal?.reason !== 'notInPlan' && rows.some(needsHint)),
    costMessage: refusal
      ? explainAiProblem(refusal)
      : `Uses one AI run (${allowance?.left} left). The labels do not change.`,
    blocked: offline || isPending || refusal !== undefined,
    refining: isPending,
    problem: problem && { message: explainAiProblem(problem), isError: isAiError(problem) },
    refineHints: () => startRun({ action: 'refineHints', runId: newId(), applicationId }),
    cancelRun,
  };
}
