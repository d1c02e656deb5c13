import type { ReactElement } from 'react';
import { useController, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { PRIORITY_LABELS, suggestSources, type LabelValues } from '@/domain/applications/labels';
import { useApplications } from '@/hooks/applications/useApplication';
import { PRIORITIES } from '@/types/application.types';
import { Muted } from '../../display/Muted';
import type { Bound } from '../../forms/bound.types';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { TextField } from '../../forms/TextField';
import { LabelSuggestions } from './LabelSuggestions';
import { TagsField } from './TagsField';

const PRIORITY_OPTIONS = [
  { value: '', label: 'None' },
  ...PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] })),
];

/** The fields of `labelFormEntries`. */
export function LabelFields<Values extends LabelValues, Output>({
  control,
}: Pick<Bound<Values, Output>, 'control'>): ReactElement {
  const bindField = (name: keyof LabelValues): Bound<Values, Output> => ({
    control,
    name: name as Path<Values>,
  });
  const applications = useApplications().value ?? [];
  const source = useController(bindField('source')).field;
  const priority = useController(bindField('priority')).field;
  return (
    <>
      <View>
        <TextField {...bindField('source')} label="Source" hint="Where you found this role." />
        <LabelSuggestions
          noun="source"
          labels={suggestSources(applications)}
          onSelect={source.onChange}
        />
      </View>
      <TagsField {...bindField('tags')} label="Tags" />
      <View>
        <Muted variant="labelLarge">Priority</Muted>
        <ChoiceChips
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={priority.value ?? ''}
          onChange={priority.onChange}
        />
      </View>
    </>
  );
}
