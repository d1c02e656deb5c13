import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '../../../../src/components/layout/RecordScreen';
import { ReviewScreen } from '../../../../src/components/tailoring/ReviewScreen';
import { useReviewRecords } from '../../../../src/hooks/tailoring/useReviewRecords';

export default function ReviewRoute(): ReactElement {
  const { id, undecided } = useLocalSearchParams<{ id: string; undecided?: string }>();
  return (
    <RecordScreen from={useReviewRecords(id)} title="Suggestions" noun="CV" back="/cvs">
      {(records) => <ReviewScreen {...records} gateVisit={undecided} />}
    </RecordScreen>
  );
}
