import type { ReactElement } from 'react';
import { interviewFormSchema } from '@/domain/applications/dialogForms';
import { buildFieldChanges, upsertItem, removeItem } from '@/domain/applications/edits';
import { useEditor } from '@/hooks/useEditor';
import { useNewRecord } from '@/hooks/useNewRecord';
import type { Application } from '@/types/application.types';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';
import { TimeField } from '../../forms/TimeField';
import { DeleteButton } from '../detail/DeleteButton';

interface Props {
  application: Application;
  /** Undefined for a new interview. */
  interviewId?: string;
  onClose: () => void;
}

export function InterviewDialog({ application, interviewId, onClose }: Props): ReactElement {
  const draftKey = `interview:${application.id}:${interviewId ?? 'new'}`;
  const newRecord = useNewRecord(draftKey);
  const id = interviewId ?? newRecord.id;
  const {
    date = '',
    time = '',
    place = '',
  } = application.interviews?.find((interview) => interview.id === id) ?? {};
  const editor = useEditor({
    draftKey,
    newRecord,
    schema: interviewFormSchema,
    stored: { date, time, place },
    toChanges: (fields) =>
      buildFieldChanges(application, {
        interviews: upsertItem(application.interviews, { id, ...fields }),
      }),
    onSaved: onClose,
  });
  const { control } = editor.form;

  return (
    <FormDialog
      title={interviewId ? 'Edit interview' : 'Add an interview'}
      editor={editor}
      onClose={onClose}
      secondary={
        interviewId && (
          <DeleteButton
            recordLabel="interview"
            editor={editor}
            writes={() =>
              buildFieldChanges(application, { interviews: removeItem(application.interviews, id) })
            }
            onDeleted={onClose}
          />
        )
      }
    >
      <DateField control={control} name="date" label="Date" />
      <TimeField
        control={control}
        name="time"
        label="Time"
        hint="Optional. In your own time zone."
      />
      <TextField
        control={control}
        name="place"
        label="Place or link"
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}
