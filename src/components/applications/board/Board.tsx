import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { moveKind } from '@/domain/applications/statusMoves';
import { useOffline } from '@/hooks/useOffline';
import { space } from '@/styles/metrics';
import { STATUSES, type Application, type Status } from '@/types/application.types';
import { NoResults } from '../list/NoResults';
import { RoleCard } from '../list/RoleCard';
import type { TrackerViewProps } from '../list/trackerView.types';
import { BoardColumn } from './BoardColumn';
import { Draggable } from './dragAndDrop';

export function Board({ search, cardFocus, today, onMove }: TrackerViewProps): ReactElement {
  const offline = useOffline();
  const [draggedApplication, setDraggedApplication] = useState<Application>();
  if (search.matchCount === 0) return <NoResults onReset={() => search.setQuery('')} />;

  const getDropHandler = (to: Status): (() => void) | undefined => {
    const kind = draggedApplication && moveKind(draggedApplication, to);
    if (!kind || draggedApplication.status === to) return undefined;
    return () => {
      setDraggedApplication(undefined);
      onMove({ applicationId: draggedApplication.id, to, kind });
    };
  };

  const renderCard = (application: Application): ReactElement => (
    <Draggable
      enabled={!offline}
      onDragStart={() => setDraggedApplication(application)}
      onDragEnd={() => setDraggedApplication(undefined)}
    >
      <RoleCard
        narrow
        application={application}
        today={today}
        onMove={onMove}
        chipRef={cardFocus.getChipRef(application.id)}
      />
    </Draggable>
  );

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.columns}
    >
      {STATUSES.map((status) => (
        <BoardColumn
          key={status}
          status={status}
          applications={search.groups[status]}
          renderCard={renderCard}
          resetKey={search.order + search.query}
          pinnedKey={draggedApplication?.id ?? cardFocus.targetId}
          onDrop={getDropHandler(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
