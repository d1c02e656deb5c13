import type { ReactElement } from 'react';
import { getDefaultableFields } from '@/domain/importing/tracker/previewRows';
import { defaultsFormSchema } from '@/domain/importing/tracker/rowForm';
import { usePreviewForm } from '@/hooks/importing/usePreviewForm';
import type { TrackerPreviewState } from '@/hooks/importing/useTrackerPreview';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';
import { Muted } from '../../display/Muted';

interface Props {
  preview: TrackerPreviewState;
  onClose: () => void;
}

/** Sets one value for every row that lacks a required field. */
export function DefaultsDialog({ preview, onClose }: Props): ReactElement {
  const { title = '', employer = '', statusDate = '' } = preview.draft.defaults;
  const fields = getDefaultableFields(preview.rows, preview.draft.defaults);
  const editor = usePreviewForm(defaultsFormSchema, { title, employer, statusDate }, (defaults) => {
    preview.updateDraft((draft) => ({ ...draft, defaults }));
    onClose();
  });
  const { control } = editor.form;
  const textProps = { control, onSubmitEditing: editor.submit, autoCapitalize: 'words' } as const;

  return (
    <FormDialog title="Fill in what is missing" editor={editor} onClose={onClose} saveLabel="Done">
      <Muted>
        What you enter goes into every row that has none. Leave a field empty to edit those rows one
        by one.
      </Muted>
      {fields.includes('title') && <TextField {...textProps} name="title" label="Job title" />}
      {fields.includes('employer') && <TextField {...textProps} name="employer" label="Employer" />}
      {fields.includes('statusDate') && (
        <DateField control={control} name="statusDate" label="Status date" />
      )}
    </FormDialog>
  );
}
