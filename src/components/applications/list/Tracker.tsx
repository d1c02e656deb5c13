import { useState, type ReactElement } from 'react';
import { findAdjacentId } from '@/domain/applications/groups';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { useApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import { useCardFocus } from '@/hooks/applications/useCardFocus';
import { useToday } from '@/hooks/applications/useToday';
import type { Application } from '@/types/application.types';
import { Board } from '../board/Board';
import { MoveDialog } from '../status/MoveDialog';
import { GroupedList } from './GroupedList';
import { SearchToolbar } from './SearchToolbar';

interface Props {
  applications: readonly Application[];
  isBoardView: boolean;
}

export function Tracker({ applications, isBoardView }: Props): ReactElement {
  const today = useToday();
  const search = useApplicationSearch(applications, today);
  const cardFocus = useCardFocus();
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const viewProps = { search, cardFocus, today, onMove: setMoveRequest };

  // On the board the focus follows the card. The list keeps its scroll position, so the focus goes
  // to the card that was adjacent when the move was submitted.
  const restoreFocus = (movedId: string): void => {
    const adjacentId = isBoardView ? undefined : findAdjacentId(search.groups, movedId);
    cardFocus.focusCard(adjacentId ?? movedId);
  };

  return (
    <>
      <SearchToolbar search={search} />
      {isBoardView ? (
        <Board {...viewProps} />
      ) : (
        <GroupedList {...viewProps} applications={applications} />
      )}
      {moveRequest && (
        <MoveDialog
          request={moveRequest}
          onMoved={restoreFocus}
          onClose={() => setMoveRequest(undefined)}
        />
      )}
    </>
  );
}
