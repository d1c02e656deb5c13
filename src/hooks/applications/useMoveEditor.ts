import {
  createMoveFormSchema,
  getMoveValues,
  type MoveResult,
  type MoveValues,
} from '../../domain/applications/dialogForms';
import { isSending, statusMoveChanges } from '../../domain/applications/statusMoves';
import { collections } from '../../domain/records/collections';
import { newId } from '../../services/device/newId';
import { readCollection } from '../../sync/records';
import type { Application, Status } from '../../types/application.types';
import { today } from '../../utils/days';
import { useEditor, type Editor } from '../useEditor';

export function useMoveEditor(
  application: Application,
  to: Status,
  onSaved: () => void,
): Editor<MoveValues, MoveResult> {
  return useEditor({
    draftKey: `move:${application.id}:${to}`,
    schema: createMoveFormSchema(to),
    stored: getMoveValues(application, to),
    toChanges: async ({ date = today(), ...move }) => {
      // Read at submit time, so that opening the list loads no sent copies.
      const copies = isSending(application, to)
        ? await readCollection(collections.sent(application.id))
        : [];
      return statusMoveChanges(application, { ...move, to, date }, newId(), copies);
    },
    onSaved,
  });
}
