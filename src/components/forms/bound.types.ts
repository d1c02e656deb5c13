import type { Control, FieldValues, Path } from 'react-hook-form';

/** What ties a field to its form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
  disabled?: boolean;
}
