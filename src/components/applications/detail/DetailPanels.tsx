import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import type { Application } from '@/types/application.types';
import { space } from '@/styles/metrics';
import { SentCopies } from '../../sent/SentCopies';
import { MoveDialog } from '../status/MoveDialog';
import { NextStepsPanel } from '../steps/NextStepsPanel';
import { ContactsPanel } from './ContactsPanel';
import { JobDetails } from './JobDetails';
import { LinkedCvPanel } from './LinkedCvPanel';
import { NotesPanel } from './NotesPanel';
import { TimelinePanel } from './TimelinePanel';
import { NavigationTiles } from './NavigationTiles';

interface Props {
  application: Application;
  twoPanes: boolean;
}

export function DetailPanels({ application, twoPanes }: Props): ReactElement {
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const { id, cvId } = application;
  return (
    <View style={[styles.stack, twoPanes && styles.panes]}>
      <View style={[styles.stack, twoPanes && styles.mainPane]}>
        <JobDetails application={application} onMove={setMoveRequest} />
        <NavigationTiles applicationId={id} segments={['fit', 'tailor']} />
        <TimelinePanel application={application} onMove={setMoveRequest} />
        <NotesPanel applicationId={id} />
      </View>
      <View style={[styles.stack, twoPanes && styles.sidePane]}>
        <LinkedCvPanel cvId={cvId} />
        <SentCopies application={application} />
        <NavigationTiles applicationId={id} segments={['letter', 'interview']} />
        <NextStepsPanel application={application} onMove={setMoveRequest} />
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
