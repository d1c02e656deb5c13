import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { listGroups } from '../../domain/evidence/groups';
import { listItemsOfKind } from '../../domain/evidence/ordering';
import { ChoiceChips } from '../forms/ChoiceChips';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';

/** A skill's or a tool's group, typed or picked from those in use. */
export function GroupInput({ form: { control }, evidence }: InputsProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  const { field: group } = useController({ control, name: 'group' });
  const options = listGroups(listItemsOfKind(kind, evidence))
    .filter(({ name }) => name !== '')
    .map(({ name }) => ({ value: name, label: name }));
  return (
    <View>
      <TextField
        control={control}
        name="group"
        label="Group (optional)"
        hint="A group prints as one labelled line on your CV."
      />
      {options.length > 0 && (
        <ChoiceChips
          label="Your groups"
          options={options}
          value={group.value}
          onChange={group.onChange}
        />
      )}
    </View>
  );
}
