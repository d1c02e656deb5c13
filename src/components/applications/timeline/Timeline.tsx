import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { buildTimeline, type TimelineEntry } from '@/domain/applications/timeline';
import { findUndoableEvent } from '@/domain/applications/timelineEdits';
import { useUndoMove } from '@/hooks/applications/useUndoMove';
import type { Application, StatusEvent } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { IconButton } from '../../controls/IconButton';
import { Menu } from '../../overlays/Menu';
import { EventDialog } from './EventDialog';
import { TimelineRow } from './TimelineRow';

interface Props {
  application: Application;
  events: readonly StatusEvent[];
}

export function Timeline({ application, events }: Props): ReactElement {
  const { undoLastMove, blocked } = useUndoMove(application, events);
  const [editedId, setEditedId] = useState<string>();
  const editedEvent = events.find(({ id }) => id === editedId);
  const undoableId = findUndoableEvent(application, events)?.id;

  const renderAction = ({ id, label, date }: TimelineEntry): ReactElement => {
    const actionLabel = `Correct: ${label}, ${formatDay(date)}`;
    const editEvent = (): void => setEditedId(id);
    const renderButton = (onPress: () => void): ReactElement => (
      <IconButton icon="pencil-outline" label={actionLabel} disabled={blocked} onPress={onPress} />
    );
    if (id !== undoableId) return renderButton(editEvent);
    const items = [
      { label: 'Edit date or note', icon: 'pencil-outline', onPress: editEvent },
      { label: 'Undo this move', icon: 'undo', onPress: undoLastMove },
    ];
    return <Menu label={actionLabel} items={items} trigger={renderButton} />;
  };

  return (
    <>
      <View role="list">
        {buildTimeline(events, application.status).map((entry, index) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            isLast={index === events.length - 1}
            action={renderAction(entry)}
          />
        ))}
      </View>
      {editedEvent && (
        <EventDialog
          application={application}
          events={events}
          event={editedEvent}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
