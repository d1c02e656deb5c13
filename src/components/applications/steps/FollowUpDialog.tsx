import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useFollowUpEditor } from '@/hooks/applications/useFollowUpEditor';
import type { Application } from '@/types/application.types';
import { daysAfter, today } from '@/utils/days';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { DeleteButton } from '../detail/DeleteButton';

interface Props {
  application: Application;
  onClose: () => void;
}

const DATE_PRESETS = [
  { label: 'Tomorrow', days: 1 },
  { label: 'In a week', days: 7 },
  { label: 'In two weeks', days: 14 },
];

export function FollowUpDialog({ application, onClose }: Props): ReactElement {
  const { editor, buildDeletion } = useFollowUpEditor(application, onClose);
  const { control } = editor.form;
  const { field } = useController({ control, name: 'followUpDate' });
  const options = DATE_PRESETS.map(({ label, days }) => ({
    label,
    value: daysAfter(today(), days),
  }));

  return (
    <FormDialog
      title="When to follow up"
      editor={editor}
      onClose={onClose}
      secondary={
        buildDeletion && (
          <DeleteButton
            recordLabel="follow-up"
            editor={editor}
            writes={buildDeletion}
            onDeleted={onClose}
          />
        )
      }
    >
      <ChoiceChips
        label="Shortcuts"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <DateField
        control={control}
        name="followUpDate"
        label="Follow-up date"
        onSubmitEditing={editor.submit}
      />
    </FormDialog>
  );
}
