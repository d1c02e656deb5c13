import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordScreen } from '../../../../src/components/layout/RecordScreen';
import { TailorSetupForm } from '../../../../src/components/tailoring/TailorSetupForm';
import { useSetupRecords } from '../../../../src/hooks/tailoring/useTailorSetup';

export default function TailorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen
      from={useSetupRecords(id)}
      title="Tailor CV"
      noun="application"
      back="/applications"
    >
      {(records) => <TailorSetupForm key={id} records={records} />}
    </RecordScreen>
  );
}
