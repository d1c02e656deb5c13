import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CATEGORY_LABELS } from '../../domain/evidence/describe';
import { isOngoingWord } from '../../domain/evidence/typedDates';
import { EXPERIENCE_CATEGORIES } from '../../types/evidence.types';
import { ChoiceChips } from '../forms/ChoiceChips';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import { TickBox } from '../forms/TickBox';
import type { InputsProps } from './inputs.types';
import { CATEGORY_WORDING } from './kindLooks';
import { PeriodInputs } from './PeriodInputs';

const CATEGORIES = EXPERIENCE_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function ExperienceInputs({ form }: InputsProps): ReactElement {
  const { control } = form;
  const { field: current } = useController({
    control,
    name: 'current',
    rules: { deps: ['startDate'] },
  });
  const { field: category } = useController({
    control,
    name: 'category',
    rules: { deps: ['employer', 'startDate'] },
  });
  const wording = CATEGORY_WORDING[category.value];

  const tickIfOngoing = (endDate: string): void => {
    if (!isOngoingWord(endDate)) return;
    form.setValue('endDate', '', { shouldDirty: true });
    current.onChange(true);
  };

  return (
    <>
      <ChoiceChips
        label="Category"
        options={CATEGORIES}
        value={category.value}
        onChange={category.onChange}
      />
      <TextField
        control={control}
        name="title"
        label={wording.title}
        {...getNextFieldProps(form, 'employer')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="employer"
        autoCorrect={false}
        label={wording.employer}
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
      <PeriodInputs
        form={form}
        nextName="summary"
        isOngoing={current.value}
        isOptional={category.value === 'project'}
        onChangeEnd={tickIfOngoing}
      />
      <TickBox label={wording.current} checked={current.value} onChange={current.onChange} />
      <TextField
        control={control}
        name="summary"
        label="Summary (optional)"
        hint={`What the ${wording.noun} involved, in a sentence or two.`}
        lines={3}
      />
    </>
  );
}
