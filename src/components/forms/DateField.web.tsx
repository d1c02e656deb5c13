import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { notify } from '../../hooks/feedback';
import { IconButton } from '../controls/IconButton';
import type { CalendarDialog } from './CalendarDialog';
import type { DateFieldProps } from './DateField.types';
import { TextField } from './TextField';

/** The day can be typed, or picked from a calendar that loads when it is first opened. */
export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const [calendar, setCalendar] = useState<{ CalendarDialog: typeof CalendarDialog }>();

  const openCalendar = (): void => {
    import('./CalendarDialog').then(setCalendar, () =>
      notify('The calendar could not be loaded. Type the date instead.'),
    );
  };

  return (
    <>
      <TextField
        {...props}
        placeholder="YYYY-MM-DD"
        autoComplete="off"
        trailing={<IconButton icon="calendar" label="Open the calendar" onPress={openCalendar} />}
      />
      {calendar && (
        <calendar.CalendarDialog
          label={props.label}
          day={field.value ?? ''}
          onClose={(chosen) => {
            setCalendar(undefined);
            if (chosen) field.onChange(chosen);
          }}
        />
      )}
    </>
  );
}
