import { findMoveDateConflict } from '../../domain/applications/dateConflicts';
import {
  createMoveFormSchema,
  getMoveValues,
  type MoveResult,
  type MoveValues,
} from '../../domain/applications/dialogForms';
import { STATUS_LABELS } from '../../domain/applications/statuses';
import type { MoveRequest } from '../../domain/applications/statusMoves';
import type { Application, Outcome } from '../../types/application.types';
import { today } from '../../utils/days';
import { useEditor, type Editor } from '../useEditor';
import { addDateConfirmation } from './confirmEventDate';
import { prepareMoveChanges } from '../../sync/applicationChanges';

export function useMoveEditor(
  application: Application,
  { to, kind, outcome }: MoveRequest,
  onSaved: (newOutcome: Outcome | undefined) => void,
): Editor<MoveValues, MoveResult> {
  const editor = useEditor<MoveValues, MoveResult>({
    draftKey: `move:${application.id}:${outcome ?? to}`,
    schema: createMoveFormSchema(to),
    stored: { outcome, ...getMoveValues(application, to) },
    toChanges: ({ date = today(), ...move }) =>
      prepareMoveChanges(application, { ...move, to, date }),
    onSaved: (move) => onSaved(move.outcome === application.outcome ? undefined : move.outcome),
    undoMessage: kind === 'changeReason' ? undefined : `Moved to ${STATUS_LABELS[to]}.`,
  });
  return addDateConfirmation(editor, ({ date = today(), outcome: newOutcome }) => {
    const isCorrection = kind === 'changeReason' && newOutcome === application.outcome;
    return isCorrection ? undefined : findMoveDateConflict([application], date);
  });
}
