import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { BulkRequest } from '@/domain/applications/bulkActions';
import { findAdjacentId } from '@/domain/applications/groups';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import { getUpNextGroups, hasUpNextSteps } from '@/domain/applications/upNext';
import { useApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import { useCardFocus } from '@/hooks/applications/useCardFocus';
import { useClock } from '@/hooks/applications/useClock';
import { useSelection } from '@/hooks/applications/useSelection';
import { useOffline } from '@/hooks/useOffline';
import { usePreference } from '@/hooks/usePreference';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Application } from '@/types/application.types';
import { Screen } from '../../layout/Screen';
import { Board } from '../board/Board';
import { BulkDialog } from '../bulk/BulkDialog';
import { SelectionBar } from '../bulk/SelectionBar';
import { MoveDialog } from '../status/MoveDialog';
import { ApplicationTable } from '../table/ApplicationTable';
import { UpNext } from '../upNext/UpNext';
import { GroupedList } from './GroupedList';
import { SearchToolbar } from './SearchToolbar';
import { TrackerActions } from './TrackerActions';
import { openEditor } from './trackerRoutes';
import { ViewControls } from './ViewControls';

interface Props {
  applications: readonly Application[];
}

export function Tracker({ applications }: Props): ReactElement {
  const clock = useClock();
  const offline = useOffline();
  const { wide, twoPanes } = useWindowClass();
  const [preferredView, setView] = usePreference('applicationsView');
  const view = wide ? preferredView : 'list';
  // The table starts without Up next, which would displace several of its rows.
  const [isUpNextShown, setUpNextShown] = useState({ list: true, board: true, table: false });
  const search = useApplicationSearch(applications, clock, { ignoresStatus: view === 'board' });
  const selection = useSelection(applications);
  const cardFocus = useCardFocus();
  const [moveRequest, setMoveRequest] = useState<MoveRequest>();
  const [bulkRequest, setBulkRequest] = useState<BulkRequest>();
  const stepGroups = useMemo(() => getUpNextGroups(applications, clock), [applications, clock]);

  const closeSilent = useCallback(() => {
    const applicationIds = stepGroups.silent.map(({ application }) => application.id);
    setBulkRequest({ action: 'move', to: 'closed', outcome: 'noReply', applicationIds });
  }, [stepGroups]);

  // The focus follows the application, unless that leaves the viewport or the results. It then goes
  // to the application that was adjacent when the move was submitted.
  const restoreFocus = (movedId: string): void => {
    const leavesView = view === 'list' || search.status !== 'all';
    const adjacentId = leavesView ? findAdjacentId(search.groups, movedId) : undefined;
    cardFocus.focusCard(adjacentId ?? movedId);
  };

  const listPlacement = twoPanes ? 'besideList' : 'aboveList';
  const hasSteps = hasUpNextSteps(stepGroups);
  const upNext = hasSteps && isUpNextShown[view] && (
    <UpNext
      groups={stepGroups}
      today={clock.today}
      placement={view === 'list' ? listPlacement : 'band'}
      onMove={setMoveRequest}
      onCloseSilent={closeSilent}
    />
  );
  const viewProps = { search, selection, cardFocus, clock, onMove: setMoveRequest };
  const canAdd = wide || !selection.isActive;

  return (
    <Screen
      title="Applications"
      actions={
        <TrackerActions
          onSelect={selection.start}
          onCloseSilent={stepGroups.silent.length > 0 ? closeSilent : undefined}
        />
      }
      width={view === 'list' ? 'wide' : 'full'}
      scroll={false}
      addAction={
        canAdd ? { label: 'Add application', onPress: openEditor, disabled: offline } : undefined
      }
      footer={
        selection.isActive && (
          <SelectionBar selection={selection} results={search.results} onRequest={setBulkRequest} />
        )
      }
    >
      <SearchToolbar applications={applications} search={search}>
        {wide && (
          <ViewControls
            view={view}
            onViewChange={setView}
            isUpNextShown={hasSteps && view !== 'list' ? isUpNextShown[view] : undefined}
            onUpNextToggle={(isShown) => setUpNextShown({ ...isUpNextShown, [view]: isShown })}
          />
        )}
      </SearchToolbar>
      {view === 'list' ? <GroupedList {...viewProps} upNext={upNext} /> : upNext}
      {view === 'board' && <Board {...viewProps} />}
      {view === 'table' && <ApplicationTable {...viewProps} />}
      {moveRequest && (
        <MoveDialog
          request={moveRequest}
          onMoved={restoreFocus}
          onClose={() => setMoveRequest(undefined)}
        />
      )}
      {bulkRequest && (
        <BulkDialog
          request={bulkRequest}
          applications={applications}
          onSaved={selection.stop}
          onClose={() => setBulkRequest(undefined)}
        />
      )}
    </Screen>
  );
}
