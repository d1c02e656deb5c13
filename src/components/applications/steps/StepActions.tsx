import type { ReactElement } from 'react';
import type { NextStep } from '@/domain/applications/nextSteps';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useStepActions } from '@/hooks/applications/useStepActions';
import { IconButton } from '../../controls/IconButton';
import { Menu } from '../../overlays/Menu';

interface Props {
  step: NextStep;
  /** Identifies the step in accessible names. */
  stepLabel: string;
  onMove?: (request: MoveRequest) => void;
}

/** Renders a step's only action as a button, and several actions as a menu. */
export function StepActions({ step, stepLabel, onMove }: Props): ReactElement {
  const actions = useStepActions(step, onMove);
  const [onlyAction] = actions.length === 1 ? actions : [];
  return onlyAction ? (
    <IconButton {...onlyAction} label={`${onlyAction.label}: ${stepLabel}`} />
  ) : (
    <Menu label={`Options: ${stepLabel}`} items={actions} />
  );
}
