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
import { confirmEventDate } from './confirmEventDate';
import { prepareMoveChanges } from './moveChanges';
import { useBulkEditor } from './useBulkEditor';

export function useBulkMoveEditor(
  applications: readonly Application[],
  { to, outcome }: Pick<StatusMove, 'to' | 'outcome'>,
  onSaved: () => void,
): Editor<MoveValues, MoveResult> {
  return useBulkEditor({
    schema: createMoveFormSchema(to),
    defaultValues: { date: today(), note: '', outcome },
    buildWrite: async ({ date = today(), ...fields }) => {
      if (!(await confirmEventDate(findMoveDateConflict(applications, date)))) return undefined;
      const move = { ...fields, to, date };
      const batches = await Promise.all(applications.map((each) => prepareMoveChanges(each, move)));
      return { batches, describeResult: (count) => describeBulkMove(count, to) };
    },
    onSaved,
  });
}
