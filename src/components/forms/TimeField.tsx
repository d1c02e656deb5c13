import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { today } from '../../utils/days';
import type { DateFieldProps } from './DateField.types';
import { PickerField, type PickerFormat } from './PickerField';

const formatTime = (date: Date): string => lightFormat(date, 'HH:mm');

const TIME_FORMAT: PickerFormat = {
  mode: 'time',
  parse: (value) => (value ? parseISO(`${today()}T${value}`) : undefined),
  serialize: formatTime,
  formatLabel: formatTime,
  getDefault: () => startOfHour(new Date()),
};

/** The form holds the local time as `HH:mm`, or an empty string. */
export function TimeField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  return <PickerField {...props} format={TIME_FORMAT} />;
}
