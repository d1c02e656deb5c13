import type { ReactElement } from 'react';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useStatusEvents } from '@/hooks/applications/useApplicationRecords';
import { useOffline } from '@/hooks/useOffline';
import type { Application } from '@/types/application.types';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { PanelContent } from '../detail/PanelContent';
import { StatusMenu } from '../status/StatusMenu';
import { Timeline } from './Timeline';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
}

export function TimelinePanel({ application, onMove }: Props): ReactElement {
  const offline = useOffline();
  const renderTrigger = (open: () => void): ReactElement => (
    <Button disabled={offline} onPress={open}>
      Change status
    </Button>
  );
  return (
    <Panel
      title="Timeline"
      icon="history"
      action={<StatusMenu application={application} onMove={onMove} trigger={renderTrigger} />}
    >
      <PanelContent from={useStatusEvents(application.id)}>
        {(events) =>
          events.length === 0 ? (
            <Muted>No status changes yet.</Muted>
          ) : (
            <Timeline application={application} events={events} />
          )
        }
      </PanelContent>
    </Panel>
  );
}
