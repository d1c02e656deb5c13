import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { describeLastExport } from '@/domain/cv/listing';
import { useCvLink } from '@/hooks/applications/useCvLink';
import { useCvSummary } from '@/hooks/cv/useCvSummaries';
import type { Application } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { Row } from '../../controls/Row';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { Menu } from '../../overlays/Menu';
import { ReviewLink } from '../../tailoring/ReviewLink';
import { LinkCvDialog } from './LinkCvDialog';
import { PanelContent } from './PanelContent';

interface Props {
  application: Application;
}

export function LinkedCvPanel({ application }: Props): ReactElement {
  const linkedCv = useCvSummary(application.cvId);
  const cvId = linkedCv.value?.id;
  const { linkCv, unlinkCv, blocked } = useCvLink(application);
  const [isDialogOpen, setDialogOpen] = useState(false);
  const openDialog = (): void => setDialogOpen(true);

  const action = cvId ? (
    <Menu
      label="Linked CV options"
      items={[
        {
          label: 'Record it as sent',
          icon: 'send-check-outline',
          onPress: () => linkCv(cvId, { isSent: true }),
        },
        { label: 'Link another CV', icon: 'file-document-outline', onPress: openDialog },
        { label: 'Unlink', icon: 'close', onPress: () => unlinkCv(cvId) },
      ].map((item) => ({ ...item, disabled: blocked }))}
    />
  ) : (
    <Button disabled={blocked} onPress={openDialog}>
      Link a CV
    </Button>
  );

  return (
    <Panel title="Linked CV" icon="file-document-outline" action={action}>
      <PanelContent from={linkedCv}>
        {(cv) =>
          cv ? (
            <Row
              title={cv.name}
              subtitle={describeLastExport(cv)}
              onPress={() => router.navigate(`/cvs/${cv.id}`)}
            />
          ) : (
            <Muted>None yet. Tailor a CV for this role, or link one that you have.</Muted>
          )
        }
      </PanelContent>
      {cvId && <ReviewLink cvId={cvId} />}
      {isDialogOpen && (
        <LinkCvDialog application={application} onClose={() => setDialogOpen(false)} />
      )}
    </Panel>
  );
}
