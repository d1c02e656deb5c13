import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getReviewPath } from '@/hooks/tailoring/runNotifications';
import { useReviewGate } from '@/hooks/tailoring/useReviewGate';
import { Button } from '../../controls/Button';
import { SUBSCREENS } from './subscreens';

/** Opens the CV's review while suggestions are undecided, and otherwise its editor. */
export function FinishCvButton({ cvId }: { cvId: string }): ReactElement {
  const { status } = useReviewGate(cvId);
  const path = status?.state === 'undecided' ? getReviewPath(cvId, 'tailor') : `/cvs/${cvId}`;
  return (
    <Button mode="contained" icon={SUBSCREENS.tailor.icon} onPress={() => router.navigate(path)}>
      Finish your CV
    </Button>
  );
}
