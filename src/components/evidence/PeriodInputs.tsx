import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics';
import { getNextFieldProps } from '../forms/nextField';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';

interface Props extends Pick<InputsProps, 'form'> {
  /** The field that the return key focuses after the last date. */
  nextName: 'summary' | 'grade';
  isOngoing?: boolean;
  isOptional?: boolean;
  endHint?: string;
  onChangeEnd?: (text: string) => void;
}

export const MONTH_INPUT = { hint: 'May 2022, 05/2022 or just 2022', autoCorrect: false };

export function PeriodInputs({
  form,
  nextName,
  isOngoing,
  isOptional,
  endHint,
  onChangeEnd,
}: Props): ReactElement {
  const recheckEnd = (): void => {
    if (form.getFieldState('endDate').invalid) void form.trigger('endDate');
  };
  const shared = { ...MONTH_INPUT, control: form.control, style: styles.date };
  return (
    <View style={styles.dates}>
      <TextField
        {...shared}
        name="startDate"
        label={isOptional ? 'Start (optional)' : 'Start date'}
        {...getNextFieldProps(form, isOngoing ? nextName : 'endDate')}
        onChangeText={recheckEnd}
      />
      {!isOngoing && (
        <TextField
          {...shared}
          name="endDate"
          label="End date"
          {...getNextFieldProps(form, nextName)}
          hint={endHint}
          onChangeText={onChangeEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
