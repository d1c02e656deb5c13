import { collections } from '@/domain/records/collections';
import { useRecord } from '@/hooks/useRecords';
import { dayOf, formatDay } from '@/utils/days';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '../../controls/Row';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { ReviewLink } from '../../tailoring/ReviewLink';
import { PanelContent } from './PanelContent';

interface Props {
  cvId?: string;
}

export function LinkedCvPanel({ cvId }: Props): ReactElement {
  const linkedCv = useRecord(cvId ? collections.cvSummaries : undefined, cvId);
  return (
    <Panel title="Linked CV" icon="file-document-outline">
      <PanelContent from={linkedCv}>
        {(cv) =>
          cv ? (
            <Row
              title={cv.name}
              subtitle={
                cv.lastExportedAt
                  ? `Exported ${formatDay(dayOf(cv.lastExportedAt))}`
                  : 'Not exported yet'
              }
              onPress={() => router.navigate(`/cvs/${cv.id}`)}
            />
          ) : (
            <Muted>None yet. Tailoring a CV for this role links it here.</Muted>
          )
        }
      </PanelContent>
      {linkedCv.value && <ReviewLink cvId={linkedCv.value.id} />}
    </Panel>
  );
}
