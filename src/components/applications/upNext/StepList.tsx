import type { ReactElement } from 'react';
import type { NextStep } from '@/domain/applications/nextSteps';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { UpNextRow } from './UpNextRow';

export interface StepListProps {
  steps: readonly NextStep[];
  today: string;
  isDense?: boolean;
  onMove: (request: MoveRequest) => void;
}

/** A long group grows by this many steps at a time, because its rows are not virtualized. */
export const STEP_PAGE_SIZE = 20;

export function StepList({ steps, ...rowProps }: StepListProps): ReactElement[] {
  return steps.map((step) => <UpNextRow key={step.key} step={step} {...rowProps} />);
}
