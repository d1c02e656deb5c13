import type { ReactElement, ReactNode } from 'react';
import { DateField } from '../../forms/DateField';
import { KEYBOARDS } from '../../forms/keyboards';
import { getNextFieldProps } from '../../forms/nextField';
import { TextField } from '../../forms/TextField';
import { FieldPair } from './FieldPair';
import { PostingFields } from './PostingFields';
import type { RoleFormProps } from './roleForm.types';

interface Props extends RoleFormProps {
  onSubmit: () => void;
  autoFocus?: boolean;
  duplicateNotice?: ReactNode;
  statusFields?: ReactNode;
}

export function RoleFields({
  form,
  onSubmit,
  autoFocus,
  duplicateNotice,
  statusFields,
}: Props): ReactElement {
  const { control } = form;
  return (
    <>
      <FieldPair>
        <TextField
          control={control}
          name="title"
          label="Job title"
          autoFocus={autoFocus}
          autoCapitalize="words"
          {...getNextFieldProps(form, 'employer')}
        />
        <TextField
          control={control}
          name="employer"
          label="Employer"
          autoCapitalize="words"
          autoCorrect={false}
          {...getNextFieldProps(form, 'url')}
        />
      </FieldPair>
      {duplicateNotice}
      <FieldPair>
        <TextField
          control={control}
          name="url"
          label="Link"
          {...KEYBOARDS.link}
          {...getNextFieldProps(form, 'location')}
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          autoCapitalize="words"
          {...getNextFieldProps(form, 'postingText')}
        />
      </FieldPair>
      {statusFields}
      <PostingFields form={form} />
      <FieldPair>
        <DateField control={control} name="deadline" label="Deadline" />
        <TextField
          control={control}
          name="salaryNote"
          label="Salary note"
          onSubmitEditing={onSubmit}
        />
      </FieldPair>
    </>
  );
}
