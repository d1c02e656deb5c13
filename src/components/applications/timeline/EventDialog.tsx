import type { ReactElement } from 'react';
import { getEventLabel } from '@/domain/applications/timeline';
import { useEventEditor } from '@/hooks/applications/useEventEditor';
import type { Application, StatusEvent } from '@/types/application.types';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';

interface Props {
  application: Application;
  events: readonly StatusEvent[];
  event: StatusEvent;
  onClose: () => void;
}

export function EventDialog({ application, events, event, onClose }: Props): ReactElement {
  const editor = useEventEditor(application, events, event, onClose);
  const { control } = editor.form;
  return (
    <FormDialog title={`Correct “${getEventLabel(event)}”`} editor={editor} onClose={onClose}>
      <DateField control={control} name="date" label="Date" onSubmitEditing={editor.submit} />
      <TextField control={control} name="note" label="Note" lines={2} />
    </FormDialog>
  );
}
