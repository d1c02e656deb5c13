import type { ReactElement, ReactNode } from 'react';
import { moveWording } from '@/domain/applications/moveWording';
import { STATUS_LABELS } from '@/domain/applications/statuses';
import { moveKind, type MoveRequest } from '@/domain/applications/statusMoves';
import { useApplication } from '@/hooks/applications/useApplication';
import { useMoveEditor } from '@/hooks/applications/useMoveEditor';
import { notify } from '@/hooks/feedback';
import type { Application } from '@/types/application.types';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { OutcomeField } from './OutcomeField';

interface Props {
  request: MoveRequest;
  onMoved?: (applicationId: string) => void;
  onClose: () => void;
}

/** Confirms and saves a status change requested from the list, the board or the detail screen. */
export function MoveDialog(props: Props): ReactNode {
  const application = useApplication(props.request.applicationId).value;
  return application && <MoveForm {...props} application={application} />;
}

function MoveForm({
  application,
  request: { to, kind },
  onMoved,
  onClose,
}: Props & { application: Application }): ReactElement {
  const editor = useMoveEditor(application, to, () => {
    onClose();
    onMoved?.(application.id);
    notify(kind === 'changeReason' ? 'Reason changed.' : `Moved to ${STATUS_LABELS[to]}.`);
  });
  const { control } = editor.form;
  const { title, confirm: confirmLabel } = moveWording(kind, to);
  const currentLabel = STATUS_LABELS[application.status];
  const isStale = !editor.blocked && moveKind(application, to) !== kind;

  return (
    <FormDialog
      title={title}
      saveLabel={confirmLabel}
      editor={{ ...editor, blocked: editor.blocked || isStale }}
      onClose={onClose}
    >
      <Muted numberOfLines={2}>{`${application.title} at ${application.employer}`}</Muted>
      {isStale ? (
        <Notice
          tone="warning"
          announce
        >{`It was just moved to ${currentLabel} on another device.`}</Notice>
      ) : (
        kind === 'backward' && (
          <Notice tone="warning">{`It will no longer count as having reached ${currentLabel}. The timeline keeps both moves.`}</Notice>
        )
      )}
      {to === 'closed' && <OutcomeField control={control} name="outcome" />}
      <DateField
        control={control}
        name="date"
        label="Date"
        onSubmitEditing={isStale ? undefined : editor.submit}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="Optional. It shows on the timeline."
        lines={2}
      />
    </FormDialog>
  );
}
