import type { ReactElement } from 'react';
import { getNextFieldProps } from '../forms/nextField';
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
        {...getNextFieldProps(form, 'field')}
        hint="Such as BSc, NVQ Level 3 or A levels."
      />
      <TextField
        control={control}
        name="field"
        label="Field of study (optional)"
        {...getNextFieldProps(form, 'institution')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="institution"
        label="Institution"
        {...getNextFieldProps(form, 'startDate')}
        autoCapitalize="words"
      />
      <PeriodInputs
        form={form}
        nextName="grade"
        isOptional
        endHint="Or when you expect to finish"
      />
      <TextField control={control} name="grade" label="Grade (optional)" />
    </>
  );
}
