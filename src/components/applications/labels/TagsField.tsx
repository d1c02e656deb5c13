import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { formatTags, parseTags, suggestTags } from '@/domain/applications/labels';
import { useApplications } from '@/hooks/applications/useApplication';
import { TextField, type TextFieldProps } from '../../forms/TextField';
import { LabelSuggestions } from './LabelSuggestions';

/** The form holds the tags as one comma-separated string. */
export function TagsField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const applications = useApplications().value ?? [];
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value ?? '';
  return (
    <View>
      <TextField hint="Separate tags with commas." autoCapitalize="none" {...props} />
      <LabelSuggestions
        noun="tag"
        labels={suggestTags(applications, text)}
        onSelect={(tag) => field.onChange(formatTags([...parseTags(text), tag]))}
      />
    </View>
  );
}
