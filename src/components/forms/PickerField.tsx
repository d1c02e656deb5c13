import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import type { DateFieldProps } from './DateField.types';
import { Input } from './Input';
import { PickerDialog } from './PickerDialog';

/** Converts between the string in the form and the `Date` in the system picker. */
export interface PickerFormat {
  mode: 'date' | 'time';
  /** Returns `undefined` if `value` is empty or invalid. */
  parse: (value: string) => Date | undefined;
  serialize: (date: Date) => string;
  formatLabel: (date: Date) => string;
  getDefault: () => Date;
}

type Props<Values extends FieldValues, Output> = DateFieldProps<Values, Output> & {
  format: PickerFormat;
};

const OPEN_BUTTONS = {
  date: { icon: 'calendar', label: 'Open the calendar' },
  time: { icon: 'clock-outline', label: 'Choose a time' },
};

/** A read-only field that opens the system picker. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  format,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedDate = format.parse(field.value ?? '');
  const valueLabel = selectedDate ? format.formatLabel(selectedDate) : '';
  const initialValue = selectedDate ?? format.getDefault();

  const selectDate = (date?: Date): void => {
    setIsDialogOpen(false);
    if (date) field.onChange(format.serialize(date));
  };

  const openPicker = (): void => {
    if (Platform.OS === 'ios') return setIsDialogOpen(true);
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode: format.mode,
      value: initialValue,
      onValueChange: (_, date) => selectDate(date),
    });
  };

  const renderTrailingButton = (): ReactElement => {
    if (selectedDate)
      return (
        <IconButton icon="close" label={`Clear ${label}`} onPress={() => field.onChange('')} />
      );
    return <IconButton {...OPEN_BUTTONS[format.mode]} onPress={openPicker} />;
  };

  return (
    <View style={style}>
      <Input
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={valueLabel}
        editable={false}
        aria-hidden
        trailing={renderTrailingButton()}
      />
      <Touchable
        aria-label={`${label}: ${valueLabel || 'not set'}`}
        onPress={openPicker}
        style={styles.overlay}
      />
      {isDialogOpen && (
        <PickerDialog
          label={label}
          mode={format.mode}
          initialValue={initialValue}
          onClose={selectDate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 6,
    left: 0,
    right: TOUCH_TARGET + space.xs,
    height: 50,
    borderRadius: radius.panel,
  },
});
