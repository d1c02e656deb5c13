import type { Clock } from '@/domain/applications/clock';
import type { MoveRequest } from '@/domain/applications/statusMoves';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import type { CardFocus } from '@/hooks/applications/useCardFocus';
import type { Selection } from '@/hooks/applications/useSelection';

/** The props shared by the list, the board and the table. */
export interface TrackerViewProps {
  search: ApplicationSearch;
  selection: Selection;
  cardFocus: CardFocus;
  clock: Clock;
  onMove: (request: MoveRequest) => void;
}
