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
import { notify } from '../feedback';
import { useEditor, type Editor } from '../useEditor';
import { prepareMoveChanges } from './moveChanges';

export function useMoveEditor(
  application: Application,
  { to, kind, outcome }: MoveRequest,
  onSaved: (outcome: Outcome | undefined) => void,
): Editor<MoveValues, MoveResult> {
  return useEditor({
    draftKey: `move:${application.id}:${outcome ?? to}`,
    schema: createMoveFormSchema(to),
    stored: { outcome, ...getMoveValues(application, to) },
    toChanges: ({ date = today(), ...move }) =>
      prepareMoveChanges(application, { ...move, to, date }),
    onSaved: (move) => {
      notify(kind === 'changeReason' ? 'Reason changed.' : `Moved to ${STATUS_LABELS[to]}.`);
      onSaved(move.outcome);
    },
  });
}
