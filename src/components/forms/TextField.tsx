import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './bound.types';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<InputProps, 'value' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
      {...input}
    />
  );
}
