import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { getMoveKind } from '@/domain/applications/statusMoves';
import { notify } from '@/hooks/feedback';
import { useOffline } from '@/hooks/useOffline';
import { space } from '@/styles/metrics';
import { STATUSES, type Application, type Status } from '@/types/application.types';
import { getItemProps } from '../list/itemProps';
import { NoResults } from '../list/NoResults';
import { RoleCard } from '../list/RoleCard';
import type { TrackerViewProps } from '../list/trackerView.types';
import { BoardColumn, type DropTarget } from './BoardColumn';
import { Draggable } from './dragAndDrop';

export function Board(viewProps: TrackerViewProps): ReactElement {
  const { search, selection, cardFocus, onMove } = viewProps;
  const offline = useOffline();
  const [draggedApplication, setDraggedApplication] = useState<Application>();
  if (search.matchCount === 0) return <NoResults onReset={search.clearFilters} />;

  const dropCard = (application: Application, to: Status): void => {
    setDraggedApplication(undefined);
    const kind = getMoveKind(application, to);
    if (kind) return onMove({ applicationId: application.id, to, kind });
    const { previousStatus = 'saved' } = application;
    notify(`A closed application reopens to where it was: ${STATUS_LABELS[previousStatus]}.`, {
      label: 'Reopen',
      onPress: () => onMove({ applicationId: application.id, to: previousStatus, kind: 'reopen' }),
    });
  };

  const getDropTarget = (to: Status): DropTarget | undefined => {
    if (!draggedApplication || draggedApplication.status === to) return undefined;
    return {
      isAllowed: getMoveKind(draggedApplication, to) !== undefined,
      onDrop: () => dropCard(draggedApplication, to),
    };
  };

  const renderCard = (application: Application): ReactElement => (
    <Draggable
      enabled={!offline && !selection.isActive}
      onDragStart={() => setDraggedApplication(application)}
      onDragEnd={() => setDraggedApplication(undefined)}
    >
      <RoleCard narrow {...getItemProps(application, viewProps)} />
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
          resetKey={search.resultsKey}
          pinnedKey={draggedApplication?.id ?? cardFocus.targetId}
          dropTarget={getDropTarget(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
