import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useMuteRunNotifications } from '../../hooks/tailoring/runNotifications';
import { useReviewRecords } from '../../hooks/tailoring/useReviewRecords';
import { useTailorRuns } from '../../hooks/tailoring/useTailorRuns';
import { RecordScreen } from '../layout/RecordScreen';
import { NewCvRunView } from './NewCvRunView';
import { ReviewView } from './ReviewView';

export function ReviewScreen(): ReactElement {
  const { id, undecided } = useLocalSearchParams<{ id: string; undecided?: string }>();
  const records = useReviewRecords(id);
  const aiRuns = useTailorRuns(id);
  useMuteRunNotifications(id);

  const request = aiRuns.progress?.request;
  if (!records.value && request?.action === 'tailor' && request.copy)
    return <NewCvRunView applicationId={request.copy.applicationId} aiRuns={aiRuns} />;
  return (
    <RecordScreen from={records} title="Suggestions" noun="CV" back="/cvs">
      {(value) => <ReviewView key={id} {...value} exportAttemptId={undecided} />}
    </RecordScreen>
  );
}
