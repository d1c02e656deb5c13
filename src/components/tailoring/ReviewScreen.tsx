import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useMuteRunNotifications } from '../../hooks/tailoring/runNotifications';
import { useReviewRecords } from '../../hooks/tailoring/useReviewRecords';
import { RecordScreen } from '../layout/RecordScreen';
import { ReviewView } from './ReviewView';

export function ReviewScreen(): ReactElement {
  const { id, undecided } = useLocalSearchParams<{ id: string; undecided?: string }>();
  useMuteRunNotifications(id);
  return (
    <RecordScreen from={useReviewRecords(id)} title="Suggestions" noun="CV" back="/cvs">
      {(records) => <ReviewView key={id} {...records} exportAttemptId={undecided} />}
    </RecordScreen>
  );
}
