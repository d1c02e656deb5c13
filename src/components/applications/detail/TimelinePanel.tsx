import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { timelineOf, type TimelineEntry } from '@/domain/applications/timeline';
import { collections } from '@/domain/records/collections';
import { useOffline } from '@/hooks/useOffline';
import { useRecords } from '@/hooks/useRecords';
import { arrange } from '@/styles/arrange';
import { radius, space } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import type { Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { Panel } from '../../layout/Panel';
import { StatusMenu } from '../status/StatusMenu';
import { PanelContent } from './PanelContent';

interface Props {
  application: Application;
  onMove: (request: MoveRequest) => void;
}

export function TimelinePanel({ application, onMove }: Props): ReactElement {
  const events = useRecords(collections.events(application.id));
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
      <PanelContent from={events}>
        {(loaded) =>
          loaded.length === 0 ? (
            <Muted>No status changes yet.</Muted>
          ) : (
            <View role="list">
              {timelineOf(loaded, application.status).map((entry, index) => (
                <TimelineRow key={entry.id} entry={entry} isLast={index === loaded.length - 1} />
              ))}
            </View>
          )
        }
      </PanelContent>
    </Panel>
  );
}

function TimelineRow({
  entry: { label, date, note, isCurrent },
  isLast,
}: {
  entry: TimelineEntry;
  isLast: boolean;
}): ReactElement {
  const palette = usePalette();
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.marker}>
        <View
          style={[styles.dot, { backgroundColor: isCurrent ? palette.primary : palette.outline }]}
        />
        {!isLast && (
          <View style={[styles.connector, { backgroundColor: palette.outlineVariant }]} />
        )}
      </View>
      <View style={[arrange.fill, !isLast && styles.spaced]}>
        <View style={arrange.row}>
          <Text variant="titleSmall" style={arrange.fill}>
            {label}
            {isCurrent && !isLast && <Muted> (current)</Muted>}
          </Text>
          <Muted variant="labelSmall">{formatDay(date)}</Muted>
        </View>
        {note && (
          <Muted selectable style={styles.note}>
            {note}
          </Muted>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.sm },
  marker: { width: 22, alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  connector: { flex: 1, width: 2 },
  spaced: { paddingBottom: space.lg },
  note: { fontStyle: 'italic' },
});
