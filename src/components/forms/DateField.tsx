import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles/metrics';
import { dateOf, dayOf, formatDay, isDay, today } from '../../utils/days';
import { IconButton } from '../layout/IconButton';
import { Touchable } from '../layout/Touchable';
import type { DateFieldProps } from './DateField.types';
import { Input } from './Input';

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState(false);
  const day = isDay(field.value ?? '') ? String(field.value) : undefined;
  const shown = day ? formatDay(day) : '';

  const toggle = (): void => {
    Keyboard.dismiss();
    // iOS shows today as chosen, and would report no tap on it.
    if (!picking && !day && Platform.OS === 'ios') field.onChange(today());
    setPicking(!picking);
  };
  const settle = (chosen: string): void => {
    setPicking(false);
    field.onChange(chosen);
  };

  return (
    <View style={style}>
      <Input
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={shown}
        editable={false}
        aria-hidden
        trailing={
          day ? (
            <IconButton icon="close" label={`Clear ${label}`} onPress={() => settle('')} />
          ) : (
            <IconButton icon="calendar" label="Open the calendar" onPress={toggle} />
          )
        }
      />
      <Touchable
        aria-label={`${label}: ${shown || 'not set'}`}
        onPress={toggle}
        style={styles.cover}
      />
      {picking && (
        <DateTimePicker
          value={dateOf(day ?? today())}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          onValueChange={(_, date) => settle(dayOf(date))}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: TOUCH_TARGET + space.xs, height: 56 },
});
