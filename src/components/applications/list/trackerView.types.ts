import type { MoveRequest } from '@/domain/applications/statusMoves';
import type { ApplicationSearch } from '@/hooks/applications/useApplicationSearch';
import type { CardFocus } from '@/hooks/applications/useCardFocus';

/** The props shared by the list view and the board view. */
export interface TrackerViewProps {
  search: ApplicationSearch;
  cardFocus: CardFocus;
  today: string;
  onMove: (request: MoveRequest) => void;
}
