import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReviewGate } from '../../hooks/tailoring/useReviewGate';
import { Button } from '../layout/Button';
import { Notice } from '../layout/Notice';

interface Props {
  cvId: string;
}

/** The way back to a CV's suggestions. It draws nothing for a CV that has had no run. */
export function ReviewLink({ cvId }: Props): ReactNode {
  const { open, reason, hasRuns } = useReviewGate(cvId);
  if (!hasRuns || (!open && !reason)) return null;
  return (
    <Notice
      tone={reason ? 'warning' : 'neutral'}
      icon="creation"
      action={
        <Button onPress={() => router.navigate(`/cvs/${cvId}/review`)}>Review suggestions</Button>
      }
    >
      {reason ?? 'No suggestion is waiting for a decision.'}
    </Notice>
  );
}
