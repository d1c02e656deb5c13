import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { listItemsOfKind } from '../../domain/evidence/ordering';
import { Select } from '../forms/Select';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';

export function AchievementInputs({ form: { control }, evidence }: InputsProps): ReactElement {
  const { field: link } = useController({ control, name: 'experienceId' });
  const jobs = listItemsOfKind('experience', evidence).map(({ id, title, employer }) => ({
    value: id,
    label: employer ? `${title}, ${employer}` : title,
  }));
  return (
    <>
      <TextField
        control={control}
        name="text"
        label="What you achieved"
        hint="One sentence, as it should read on a CV."
        lines={3}
      />
      <TextField
        control={control}
        name="metric"
        label="Metric (optional)"
        hint="A figure that shows it, such as “4 hours saved a week”."
      />
      <Select
        label="Experience"
        options={[{ value: '', label: 'Not linked to a job' }, ...jobs]}
        value={link.value}
        onChange={link.onChange}
      />
    </>
  );
}
