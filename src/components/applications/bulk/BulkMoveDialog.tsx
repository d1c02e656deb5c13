import type { ReactElement } from 'react';
import {
  formatApplicationCount,
  listEmployers,
  planBulkMove,
} from '@/domain/applications/bulkActions';
import { OUTCOME_LABELS, STATUS_LABELS } from '@/domain/applications/statuses';
import type { StatusMove } from '@/domain/applications/statusMoves';
import { useBulkMoveEditor } from '@/hooks/applications/useBulkMoveEditor';
import { formatCount } from '@/utils/text';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { FormDialog } from '../../forms/FormDialog';
import { MoveFields } from '../status/MoveFields';
import type { BulkDialogProps } from './bulkDialog.types';

type Props = BulkDialogProps & Pick<StatusMove, 'to' | 'outcome'>;

export function BulkMoveDialog({
  applications,
  to,
  outcome,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { movable, backwardCount, unchangedCount, blockedCount } = planBulkMove(applications, to);
  const editor = useBulkMoveEditor(movable, { to, outcome }, onSaved);
  const isClosing = to === 'closed';
  const countLabel = formatApplicationCount(movable.length);
  const statusLabel = STATUS_LABELS[to];
  const closingTitle = outcome
    ? `Close ${countLabel} as “${OUTCOME_LABELS[outcome]}”?`
    : `Close ${countLabel}`;

  return (
    <FormDialog
      title={isClosing ? closingTitle : `Move ${countLabel} to ${statusLabel}`}
      saveLabel={`${isClosing ? 'Close' : 'Move'} ${formatCount(movable.length)}`}
      editor={{ ...editor, blocked: editor.blocked || movable.length === 0 }}
      onClose={onClose}
    >
      <Muted numberOfLines={3}>{listEmployers(movable)}</Muted>
      {backwardCount > 0 && (
        <Notice tone="warning">
          {`${formatApplicationCount(backwardCount)} will move back, and no longer count as having got further.`}
        </Notice>
      )}
      {blockedCount > 0 && (
        <Notice>
          {`${formatApplicationCount(blockedCount)} will stay closed. A closed application reopens only to the status that it had.`}
        </Notice>
      )}
      {unchangedCount > 0 && (
        <Notice>{`Left out: ${formatApplicationCount(unchangedCount)} already in ${statusLabel}.`}</Notice>
      )}
      <MoveFields
        control={editor.form.control}
        hasOutcome={isClosing && !outcome}
        onSubmit={editor.submit}
      />
    </FormDialog>
  );
}
