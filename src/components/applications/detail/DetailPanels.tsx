import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasReachedStage } from '@/domain/applications/stages';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import type { Application } from '@/types/application.types';
import { space } from '@/styles/metrics';
import { SentCopies } from '../../sent/SentCopies';
import { OfferPanel } from '../offers/OfferPanel';
import { MoveDialog } from '../status/MoveDialog';
import { NextStepsPanel } from '../steps/NextStepsPanel';
import { TimelinePanel } from '../timeline/TimelinePanel';
import { ContactsPanel } from './ContactsPanel';
import { JobDetails } from './JobDetails';
import { LinkedCvPanel } from './LinkedCvPanel';
import { NotesPanel } from './NotesPanel';
import { PreparePanel } from './PreparePanel';

interface Props {
  application: Application;
  twoPanes: boolean;
}

export function DetailPanels({ application, twoPanes }: Props): ReactElement {
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const moveProps = { application, onMove: setMoveRequest };
  const historyPanels = (
    <>
      <TimelinePanel {...moveProps} />
      <NotesPanel applicationId={application.id} />
    </>
  );
  const preparePanel = <PreparePanel application={application} />;
  // Until the user applies, the documents matter more than interviews and follow-ups.
  const isPrepareFirst = !twoPanes && application.status === 'saved';
  return (
    <View style={[styles.stack, twoPanes && styles.panes]}>
      <View style={[styles.stack, twoPanes && styles.mainPane]}>
        <JobDetails {...moveProps} />
        {hasReachedStage(application, 'offer') && <OfferPanel {...moveProps} />}
        {isPrepareFirst && preparePanel}
        <NextStepsPanel application={application} />
        {twoPanes && historyPanels}
      </View>
      <View style={[styles.stack, twoPanes && styles.sidePane]}>
        {!isPrepareFirst && preparePanel}
        <LinkedCvPanel application={application} />
        <SentCopies application={application} />
        {!twoPanes && historyPanels}
        <ContactsPanel application={application} />
      </View>
      {moveRequest && (
        <MoveDialog request={moveRequest} onClose={() => setMoveRequest(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  panes: { flexDirection: 'row' },
  mainPane: { flex: 3 },
  sidePane: { flex: 2 },
});
