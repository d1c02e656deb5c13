import type { ReactElement } from 'react';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';
import { PeriodInputs } from './PeriodInputs';

export function EducationInputs({ form }: InputsProps): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="qualification"
        label="Qualification"
        hint="Such as BSc, NVQ Level 3 or A levels."
      />
      <TextField
        control={control}
        name="field"
        label="Field of study (optional)"
        autoCapitalize="words"
      />
      <TextField control={control} name="institution" label="Institution" autoCapitalize="words" />
      <PeriodInputs form={form} />
      <TextField control={control} name="grade" label="Grade (optional)" />
    </>
  );
}
