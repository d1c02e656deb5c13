import type { ReactElement } from 'react';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';
import { MONTH_INPUT } from './PeriodInputs';

export function CourseInputs({ form }: InputsProps): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Course or certificate"
        {...getNextFieldProps(form, 'provider')}
      />
      <TextField
        control={control}
        name="provider"
        label="Provider (optional)"
        {...getNextFieldProps(form, 'completedDate')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="completedDate"
        label="Completed (optional)"
        {...MONTH_INPUT}
      />
    </>
  );
}
