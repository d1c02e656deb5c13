import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSentCopy } from '../../hooks/sent/useSentCopy';
import { RecordScreen } from '../layout/RecordScreen';
import { SentCopyView } from './SentCopyView';

export function SentCopyScreen(): ReactElement {
  const { id: applicationId, copyId } = useLocalSearchParams<{ id: string; copyId: string }>();
  const records = useSentCopy(applicationId, copyId);
  return (
    <RecordScreen
      from={records}
      title="Sent copy"
      noun="copy"
      back={`/applications/${applicationId}`}
    >
      {({ application, copy }) => <SentCopyView application={application} copy={copy} />}
    </RecordScreen>
  );
}
