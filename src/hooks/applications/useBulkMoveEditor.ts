import { describeBulkMove } from '../../domain/applications/bulkActions';
import { findMoveDateConflict } from '../../domain/applications/dateConflicts';
import {
  createMoveFormSchema,
  type MoveResult,
  type MoveValues,
} from '../../domain/applications/dialogForms';
import type { StatusMove } from '../../domain/applications/statusMoves';
import type { Application } from '../../types/application.types';
import { today } from '../../utils/days';
import type { Editor } from '../useEditor';
import { addDateConfirmation } from './confirmEventDate';
import { prepareChangeGroups, prepareMoveChanges } from '../../sync/applicationChanges';
import { useBulkEditor } from './useBulkEditor';

export function useBulkMoveEditor(
  applications: readonly Application[],
  { to, outcome }: Pick<StatusMove, 'to' | 'outcome'>,
  onSaved: () => void,
): Editor<MoveValues, MoveResult> {
  const editor = useBulkEditor<MoveValues, MoveResult>({
    draftKey: `bulkMove:${outcome ?? to}`,
    schema: createMoveFormSchema(to),
    stored: { date: today(), note: '', outcome },
    buildWrite: async ({ date = today(), ...fields }) => ({
      changeGroups: await prepareChangeGroups(applications, (application) =>
        prepareMoveChanges(application, { ...fields, to, date }),
      ),
      describeResult: (count) => describeBulkMove(count, to),
    }),
    onSaved,
  });
  return addDateConfirmation(editor, ({ date = today() }) =>
    findMoveDateConflict(applications, date),
  );
}
