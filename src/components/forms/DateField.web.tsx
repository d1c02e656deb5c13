import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { notify } from '../../hooks/feedback';
import { formatDay, isDay } from '../../utils/days';
import { getDayPattern, parseTypedDay } from '../../utils/typedDays';
import { IconButton } from '../controls/IconButton';
import type { CalendarDialog } from './CalendarDialog';
import type { DateFieldProps } from './DateField.types';
import { Input } from './Input';

const DAY_PATTERN = getDayPattern(navigator.language);

/**
 * The day can be typed in the user's own format, or picked from a calendar that loads when it is
 * first opened. It is then shown with the month's name, so that a swapped day and month is obvious.
 */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: DateFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState<string>();
  const [calendar, setCalendar] = useState<{ CalendarDialog: typeof CalendarDialog }>();
  const day: string = field.value ?? '';

  const openCalendar = (): void => {
    import('./CalendarDialog').then(setCalendar, () =>
      notify('The calendar could not be loaded. Type the date instead.'),
    );
  };

  return (
    <>
      <Input
        {...inputProps}
        ref={ref}
        value={typedText ?? (isDay(day) ? formatDay(day) : day)}
        error={fieldState.error?.message}
        onChangeText={(text) => {
          setTypedText(text);
          field.onChange(parseTypedDay(text, DAY_PATTERN) ?? text);
        }}
        onBlur={() => {
          setTypedText(undefined);
          field.onBlur();
        }}
        placeholder={DAY_PATTERN}
        autoComplete="off"
        trailing={<IconButton icon="calendar" label="Open the calendar" onPress={openCalendar} />}
      />
      {calendar && (
        <calendar.CalendarDialog
          label={inputProps.label}
          day={day}
          onClose={(chosen) => {
            setCalendar(undefined);
            if (chosen) field.onChange(chosen);
          }}
        />
      )}
    </>
  );
}
