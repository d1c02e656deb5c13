import type { ReactElement } from 'react';
import { MODE_LABELS } from '../../domain/tailoring/wording';
import { useTailorRuns } from '../../hooks/tailoring/useTailorRuns';
import type { TailorRun } from '../../types/tailoring.types';
import { PendingRun } from './PendingRun';

interface Props {
  run: TailorRun;
}

/** The pending run that keeps the Tailor setup screen from starting another. */
export function ApplicationRun({ run }: Props): ReactElement {
  return (
    <PendingRun
      title={`${MODE_LABELS[run.mode]} is running`}
      message="Wait for its suggestions, or cancel it to tailor another way."
      onCancel={useTailorRuns(run.cvId).cancelRun}
    />
  );
}
