import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DESIGN_TABLE } from '../../domain/documents/designs';
import { getCopyTitle } from '../../domain/sent/describeCopy';
import { wasSent } from '../../domain/sent/markSent';
import type { SentCopyRecords } from '../../hooks/sent/useSentCopy';
import { formatInstant } from '../../utils/instants';
import { Row } from '../controls/Row';

export function SentCopyRow({ application, copy }: SentCopyRecords): ReactElement {
  const isSent = wasSent(application, copy);
  return (
    <Row
      icon={isSent ? 'send-check-outline' : 'file-lock-outline'}
      tone={isSent ? 'success' : 'neutral'}
      title={getCopyTitle(copy, isSent)}
      subtitle={`${formatInstant(copy.exportedAt)} · ${DESIGN_TABLE[copy.snapshot.settings.design].label}`}
      onPress={() => router.push(`/applications/${application.id}/sent/${copy.id}`)}
    />
  );
}
