import { useEffect, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { describeFutureDate, type PreviewRow } from '@/domain/importing/tracker/previewRows';
import {
  getChangedValues,
  getRowFormValues,
  rowFormSchema,
} from '@/domain/importing/tracker/rowForm';
import { STATUS_CODE_OPTIONS } from '@/domain/importing/tracker/statuses/statusCodes';
import { usePreviewForm } from '@/hooks/importing/usePreviewForm';
import { isDay, today } from '@/utils/days';
import { LabelFields } from '../../applications/labels/LabelFields';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { KEYBOARDS } from '../../forms/keyboards';
import { Select } from '../../forms/Select';
import { TextField } from '../../forms/TextField';
import { RowExtras } from './RowExtras';

interface Props {
  row: PreviewRow;
  onSubmit: (changedValues: Record<string, unknown>) => void;
  onClose: () => void;
}

const INFERRED_DATE_HINT =
  'The file has no date for this status, so this is the row’s latest date.';

export function RowDialog({ row, onSubmit, onClose }: Props): ReactElement {
  const initialValues = getRowFormValues(row.application);
  const editor = usePreviewForm(rowFormSchema, initialValues, (submitted) => {
    onSubmit(getChangedValues(submitted, initialValues));
    onClose();
  });
  const { control, trigger } = editor.form;
  const { field: statusCode } = useController({ control, name: 'statusCode' });
  const isApplied = statusCode.value === 'applied';
  const appliedDate = useWatch({ control, name: isApplied ? 'statusDate' : 'appliedDate' }) ?? '';
  const futureHint = isDay(appliedDate) ? describeFutureDate(appliedDate, today()) : undefined;
  const inferredHint = row.isDateBorrowed ? INFERRED_DATE_HINT : undefined;
  const textProps = { control, onSubmitEditing: editor.submit };

  // Validates on open, so that the fields that block the row show their errors.
  useEffect(() => void trigger(), [trigger]);

  return (
    <FormDialog
      title={row.place.replace('Row', 'Edit row')}
      editor={editor}
      onClose={onClose}
      saveLabel="Done"
    >
      <TextField {...textProps} name="title" label="Job title" autoCapitalize="words" />
      <TextField {...textProps} name="employer" label="Employer" autoCapitalize="words" />
      <Select
        label="Status"
        options={STATUS_CODE_OPTIONS}
        value={statusCode.value}
        onChange={statusCode.onChange}
      />
      <DateField
        control={control}
        name="statusDate"
        label={isApplied ? 'Date applied' : 'Status date'}
        hint={(isApplied && futureHint) || inferredHint}
      />
      {!isApplied && statusCode.value !== 'saved' && (
        <DateField control={control} name="appliedDate" label="Date applied" hint={futureHint} />
      )}
      <TextField {...textProps} name="location" label="Location" autoCapitalize="words" />
      <TextField {...textProps} name="url" label="Link" {...KEYBOARDS.link} />
      <DateField control={control} name="deadline" label="Deadline" />
      <TextField {...textProps} name="salaryNote" label="Salary note" />
      <LabelFields control={control} />
      <RowExtras application={row.application} />
    </FormDialog>
  );
}
