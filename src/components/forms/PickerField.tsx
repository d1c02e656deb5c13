import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { useScrollIntoView } from '../scrolling/useScrollIntoView';
import type { DateFieldProps } from './DateField.types';
import { Input } from './Input';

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

/** A read-only field that opens the system picker: a dialog on Android, an inline view on iOS. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  format,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const containerProps = useScrollIntoView(isExpanded);
  const palette = usePalette();
  const selectedDate = format.parse(field.value ?? '');
  const valueLabel = selectedDate ? format.formatLabel(selectedDate) : '';
  const pickerProps = {
    mode: format.mode,
    value: selectedDate ?? format.getDefault(),
    onValueChange: (_: unknown, date: Date) => field.onChange(format.serialize(date)),
  };

  const togglePicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
      return;
    }
    // iOS preselects the default value and emits no change event when the user taps it.
    if (!selectedDate) field.onChange(format.serialize(pickerProps.value));
    setIsExpanded(!isExpanded);
  };

  const renderTrailingButton = (): ReactElement => {
    if (isExpanded) return <IconButton icon="check" label="Done" onPress={togglePicker} />;
    if (selectedDate)
      return (
        <IconButton icon="close" label={`Clear ${label}`} onPress={() => field.onChange('')} />
      );
    return <IconButton {...OPEN_BUTTONS[format.mode]} onPress={togglePicker} />;
  };

  return (
    <View {...containerProps} style={style}>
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
        onPress={togglePicker}
        style={styles.overlay}
      />
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display={format.mode === 'date' ? 'inline' : 'spinner'}
          accentColor={palette.primary}
          style={styles.picker}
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
  // The iOS calendar has a fixed width, which can exceed a dialog's content width.
  picker: { alignSelf: 'center' },
});
