import type { FieldValues } from 'react-hook-form';
import type { Bound } from './bound.types';
import type { InputProps } from './Input';

/** The form holds the day as `yyyy-mm-dd`, or an empty string. */
export type DateFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Pick<InputProps, 'label' | 'hint' | 'style' | 'onSubmitEditing'>;
