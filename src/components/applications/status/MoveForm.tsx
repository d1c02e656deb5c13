import type { ReactElement } from 'react';
import { formatRole } from '@/domain/applications/formatRole';
import { getMoveWording } from '@/domain/applications/moveWording';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { getMoveKind, type MoveRequest } from '@/domain/applications/statusMoves';
import { useMoveEditor } from '@/hooks/applications/useMoveEditor';
import type { Application, Outcome } from '@/types/application.types';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { FormDialog } from '../../forms/FormDialog';
import { MoveFields } from './MoveFields';

interface Props {
  application: Application;
  request: MoveRequest;
  onSaved: (outcome: Outcome | undefined) => void;
  onClose: () => void;
}

export function MoveForm({ application, request, onSaved, onClose }: Props): ReactElement {
  const { to, kind } = request;
  const editor = useMoveEditor(application, request, onSaved);
  const { title, confirm: confirmLabel } = getMoveWording(kind, to, request.outcome);
  const currentLabel = STATUS_LABELS[application.status];
  const isStale = !editor.blocked && getMoveKind(application, to) !== kind;

  return (
    <FormDialog
      title={title}
      saveLabel={confirmLabel}
      editor={{ ...editor, blocked: editor.blocked || isStale }}
      onClose={onClose}
    >
      <Muted numberOfLines={2}>{formatRole(application)}</Muted>
      {isStale && (
        <Notice
          tone="warning"
          announce
        >{`It was just moved to ${currentLabel} on another device.`}</Notice>
      )}
      {!isStale && kind === 'backward' && (
        <Notice tone="warning">{`It will no longer count as having reached ${currentLabel}. The timeline keeps both moves.`}</Notice>
      )}
      <MoveFields
        control={editor.form.control}
        hasOutcome={to === 'closed' && !request.outcome}
        onSubmit={isStale ? undefined : editor.submit}
      />
    </FormDialog>
  );
}
