import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSetupRecords } from '../../hooks/tailoring/useTailorSetup';
import { RecordScreen } from '../layout/RecordScreen';
import { TailorSetupForm } from './TailorSetupForm';

export function TailorSetupScreen(): ReactElement {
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
