import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { dateOf, dayOf, formatDay, isDay, today } from '../../utils/days';
import type { DateFieldProps } from './DateField.types';
import { PickerField, type PickerFormat } from './PickerField';

const DATE_FORMAT: PickerFormat = {
  mode: 'date',
  parse: (value) => (isDay(value) ? dateOf(value) : undefined),
  serialize: dayOf,
  formatLabel: (date) => formatDay(dayOf(date)),
  getDefault: () => dateOf(today()),
};

export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  return <PickerField {...props} format={DATE_FORMAT} />;
}
