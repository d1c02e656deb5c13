import { useMemo } from 'react';
import { planBarrier } from '../../domain/plan/allowance';
import { collections } from '../../domain/records/collections';
import { currentAiHints, wantsHint } from '../../domain/tailoring/aiHints';
import { explainAiProblem } from '../../domain/tailoring/aiProblems';
import { newId } from '../../services/device/newId';
import type { AssessmentRow } from '../../types/fit.types';
import { useOffline } from '../useOffline';
import { useRecords } from '../useRecords';
import { useAiRequest } from './useAiRequest';
import { useAllowance } from './useAllowance';

export interface AiHints {
  /** By requirement. A row without one shows the keyword rule's own hint. */
  hints: ReadonlyMap<string, string>;
  /** The plan includes refining, and at least one row takes a hint. */
  available: boolean;
  /** The cost of a run, or why the plan refuses one. */
  costMessage: string;
  blocked: boolean;
  refining: boolean;
  problem?: string;
  refineHints: () => void;
}

export function useAiHints(applicationId: string, rows: readonly AssessmentRow[]): AiHints {
  const storedHints = useRecords(collections.aiHints(applicationId)).value;
  const allowance = useAllowance().value;
  const offline = useOffline();
  const { lastRequest, sendRequest } = useAiRequest(`applications/${applicationId}`);
  const planRefusal = planBarrier(allowance, 'assess');
  const refining = lastRequest !== undefined && !lastRequest.problem;

  return {
    hints: useMemo(() => currentAiHints(rows, storedHints ?? []), [rows, storedHints]),
    available: planRefusal?.reason !== 'notInPlan' && rows.some(wantsHint),
    costMessage: planRefusal
      ? explainAiProblem(planRefusal)
      : `Uses one AI run (${allowance?.left} left). The labels do not change.`,
    blocked: offline || refining || planRefusal !== undefined,
    refining,
    problem: lastRequest?.problem && explainAiProblem(lastRequest.problem),
    refineHints: () => void sendRequest({ action: 'refineHints', runId: newId(), applicationId }),
  };
}
