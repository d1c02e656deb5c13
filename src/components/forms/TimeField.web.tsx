import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DateFieldProps } from './DateField.types';
import { TextField } from './TextField';

/** The form holds the time as typed; its schema normalizes it to `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  return <TextField {...props} placeholder="14:30" autoComplete="off" autoCapitalize="none" />;
}
