import { useMemo } from 'react';
import { planBarrier } from '../../domain/plan/allowance';
import { shelves } from '../../domain/records/shelves';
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
  /** The plan includes refining, and some row has a use for it. */
  offered: boolean;
  /** What a run costs, or why there can be none. */
  terms: string;
  blocked: boolean;
  refining: boolean;
  problem?: string;
  refine: () => void;
}

export function useAiHints(applicationId: string, rows: readonly AssessmentRow[]): AiHints {
  const stored = useRecords(shelves.aiHints(applicationId)).value;
  const allowance = useAllowance().value;
  const offline = useOffline();
  const { sent, send } = useAiRequest(`applications/${applicationId}`);
  const barrier = planBarrier(allowance, 'assess');
  const refining = sent !== undefined && !sent.problem;

  return {
    hints: useMemo(() => currentAiHints(rows, stored ?? []), [rows, stored]),
    offered: barrier?.reason !== 'notInPlan' && rows.some(wantsHint),
    terms: barrier
      ? explainAiProblem(barrier)
      : `Uses one AI run (${allowance?.left} left). The labels do not change.`,
    blocked: offline || refining || barrier !== undefined,
    refining,
    problem: sent?.problem && explainAiProblem(sent.problem),
    refine: () => void send({ action: 'refineHints', runId: newId(), applicationId }),
  };
}
