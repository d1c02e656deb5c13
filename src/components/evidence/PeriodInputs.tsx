import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics';
import { TextField } from '../forms/TextField';
import type { InputsProps } from './inputs.types';

interface Props extends Pick<InputsProps, 'form'> {
  isOngoing?: boolean;
}

export const MONTH_INPUT = { hint: 'May 2022, 05/2022 or just 2022', autoCorrect: false };

export function PeriodInputs({ form, isOngoing }: Props): ReactElement {
  const recheckEnd = (): void => {
    if (form.getFieldState('endDate').invalid) void form.trigger('endDate');
  };
  const shared = { ...MONTH_INPUT, control: form.control, style: styles.date };
  return (
    <View style={styles.dates}>
      <TextField {...shared} name="startDate" label="Start date" onChangeText={recheckEnd} />
      {!isOngoing && <TextField {...shared} name="endDate" label="End date" hint={undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
