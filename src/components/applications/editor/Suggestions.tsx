import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ADVERT_FIELD_NOUNS } from '@/domain/applications/describeAdvert';
import { arrange } from '@/styles/arrange';
import type { AdvertField } from '@/types/advert.types';
import { formatDay } from '@/utils/days';
import { ActionChip } from '../labels/ActionChip';
import type { AdvertFormProps } from './roleForm.types';

interface Props extends AdvertFormProps {
  name: AdvertField;
  /** The field `name`. */
  children: ReactNode;
}

/** Shows likely phrases from the advert under a field, for as long as it is empty. */
export function Suggestions({ form, reader, name, children }: Props): ReactElement {
  const isEmpty = useWatch({ control: form.control, name, compute: (value) => !value });
  const suggestions = (isEmpty && reader.advert?.suggestions[name]) || [];
  return (
    <View>
      {children}
      <View style={[arrange.wrap, styles.chips]}>
        {suggestions.map((value) => {
          const label = name === 'deadline' ? formatDay(value) : value;
          return (
            <ActionChip
              key={value}
              label={label}
              actionLabel={`Use ${label} as the ${ADVERT_FIELD_NOUNS[name]}`}
              icon="plus"
              tone="primary"
              onPress={() => form.setValue(name, value, { shouldValidate: true })}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
