import type { ReactElement } from 'react';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import { EntryList } from './EntryList';
import type { StepProps } from './steps.types';

export function EducationStep({ form }: StepProps): ReactElement {
  const { control } = form;
  return (
    <EntryList form={form} name="studies" noun="Qualification">
      {(index) => (
        <>
          <TextField
            control={control}
            name={`studies.${index}.qualification`}
            label="Qualification"
            hint="Such as “8 GCSEs” or “BSc Nursing”."
            {...getNextFieldProps(form, `studies.${index}.institution`)}
          />
          <TextField
            control={control}
            name={`studies.${index}.institution`}
            label="School, college or university"
            autoCapitalize="words"
            {...getNextFieldProps(form, `studies.${index}.endDate`)}
          />
          <TextField
            control={control}
            name={`studies.${index}.endDate`}
            label="Year finished (optional)"
            inputMode="numeric"
          />
        </>
      )}
    </EntryList>
  );
}
