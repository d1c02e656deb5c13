import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { InputProps } from './Input';

/** Returns input props that make the return key focus the field `nextName`. */
export function getNextFieldProps<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  nextName: Path<Values>,
): Pick<InputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
