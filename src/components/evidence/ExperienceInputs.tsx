import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../forms/TextField';
import { TickBox } from '../forms/TickBox';
import type { InputsProps } from './inputs.types';
import { PeriodInputs } from './PeriodInputs';

export function ExperienceInputs({ form }: InputsProps): ReactElement {
  const { control } = form;
  const { field: current } = useController({ control, name: 'current' });
  return (
    <>
      <TextField control={control} name="title" label="Job title" autoCapitalize="words" />
      <TextField control={control} name="employer" label="Employer" autoCapitalize="words" />
      <TextField
        control={control}
        name="location"
        label="Location (optional)"
        autoCapitalize="words"
      />
      <PeriodInputs form={form} isOngoing={current.value} />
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
