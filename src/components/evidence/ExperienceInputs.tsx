import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import { TickBox } from '../forms/TickBox';
import type { InputsProps } from './inputs.types';
import { PeriodInputs } from './PeriodInputs';

export function ExperienceInputs({ form }: InputsProps): ReactElement {
  const { control } = form;
  const { field: current } = useController({ control, name: 'current' });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Job title"
        {...getNextFieldProps(form, 'employer')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="employer"
        autoCorrect={false}
        label="Employer"
        {...getNextFieldProps(form, 'location')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="location"
        label="Location (optional)"
        {...getNextFieldProps(form, 'startDate')}
        autoCapitalize="words"
      />
      <PeriodInputs form={form} nextName="summary" isOngoing={current.value} />
      <TickBox label="I currently work here" checked={current.value} onChange={current.onChange} />
      <TextField
        control={control}
        name="summary"
        label="Summary (optional)"
        hint="What the job involved, in a sentence or two."
        lines={3}
      />
    </>
  );
}
