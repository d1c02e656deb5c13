import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { EXPERIENCE_CATEGORIES } from '../../types/evidence.types';
import { ChoiceChips } from '../forms/ChoiceChips';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import { TickBox } from '../forms/TickBox';
import type { StepProps } from './steps.types';

interface Props extends StepProps {
  index: number;
}

const LABELS = {
  work: { category: 'Job', title: 'Job title', employer: 'Employer' },
  volunteering: { category: 'Volunteering', title: 'Your role', employer: 'Organisation' },
  project: { category: 'Project', title: 'Project name', employer: 'Who was it for? (optional)' },
};
const CATEGORY_OPTIONS = EXPERIENCE_CATEGORIES.map((value) => ({
  value,
  label: LABELS[value].category,
}));

export function JobInputs({ form, index }: Props): ReactElement {
  const { control } = form;
  const path = `jobs.${index}` as const;
  const { field: category } = useController({ control, name: `${path}.category` });
  const { field: current } = useController({ control, name: `${path}.current` });
  const labels = LABELS[category.value];
  return (
    <>
      <ChoiceChips
        label="Kind of experience"
        options={CATEGORY_OPTIONS}
        value={category.value}
        onChange={category.onChange}
      />
      <TextField
        control={control}
        name={`${path}.title`}
        label={labels.title}
        autoCapitalize="words"
        {...getNextFieldProps(form, `${path}.employer`)}
      />
      <TextField
        control={control}
        name={`${path}.employer`}
        label={labels.employer}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, `${path}.startDate`)}
      />
      <View style={styles.dates}>
        <View style={arrange.fill}>
          <TextField
            control={control}
            name={`${path}.startDate`}
            label="Start date"
            hint="May 2022, or 2022"
            {...getNextFieldProps(form, `${path}.${current.value ? 'duties' : 'endDate'}`)}
          />
        </View>
        {!current.value && (
          <View style={arrange.fill}>
            <TextField
              control={control}
              name={`${path}.endDate`}
              label="End date"
              {...getNextFieldProps(form, `${path}.duties`)}
            />
          </View>
        )}
      </View>
      <TickBox label="I still do this" checked={current.value} onChange={current.onChange} />
      <TextField
        control={control}
        name={`${path}.duties`}
        label="What did you do?"
        hint="One a line, such as “Trained new staff”."
        lines={3}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: space.md },
});
