import { buildUndoMoveChanges } from '../../domain/applications/timelineEdits';
import type { Application, StatusEvent } from '../../types/application.types';
import { useSave } from '../useSave';

interface MoveUndoer {
  undoLastMove: () => void;
  blocked: boolean;
}

export function useUndoMove(application: Application, events: readonly StatusEvent[]): MoveUndoer {
  const { save, blocked } = useSave();
  return {
    blocked,
    undoLastMove: () =>
      void save(buildUndoMoveChanges(application, events), {
        undoMessage: 'The last move was removed.',
      }),
  };
}
