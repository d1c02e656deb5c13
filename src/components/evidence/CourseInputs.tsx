import type { ReactElement } from 'react';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';
import { MONTH_INPUT } from './PeriodInputs';

export function CourseInputs({ form: { control } }: InputsProps): ReactElement {
  return (
    <>
      <TextField control={control} name="name" label="Course or certificate" />
      <TextField
        control={control}
        name="provider"
        label="Provider (optional)"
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
