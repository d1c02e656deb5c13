import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readPeriod, type Period, type TypedPeriod } from '@/domain/cv/period';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import type { CvEntry } from '@/types/cv.types';
import { formatMonth } from '@/utils/months';
import { sameJson } from '@/utils/sameJson';
import { Input } from '../../forms/Input';

interface Props {
  entry: CvEntry;
  readOnly: boolean;
  onChange: (period: Period) => void;
}

/** Half a date stays in its field, and reaches the CV only once it reads as a month. */
export function PeriodFields({
  entry: { startDate, endDate, current },
  readOnly,
  onChange,
}: Props): ReactElement {
  const [held, setHeld] = useState<{ typed: TypedPeriod; over: Period }>();
  const [focused, setFocused] = useState<keyof TypedPeriod>();
  const saved = { startDate, endDate };
  // Once an undo or another device changes the dates, what was typed over them is void.
  const typed =
    held && sameJson(held.over, saved)
      ? { ...held.typed, ...(current && { endDate: '' }) }
      : { startDate: formatMonth(startDate ?? ''), endDate: formatMonth(endDate ?? '') };

  const field = (name: keyof TypedPeriod, label: string): ReactElement => (
    <Input
      label={label}
      placeholder="May 2022"
      value={typed[name]}
      error={focused === name ? undefined : readPeriod(typed).errors?.[name]}
      readOnly={readOnly}
      style={arrange.fill}
      onFocus={() => setFocused(name)}
      onBlur={() => setFocused(undefined)}
      onChangeText={(text) => {
        const next = { ...typed, [name]: text };
        const { period } = readPeriod(next);
        setHeld({ typed: next, over: period ?? saved });
        if (period) onChange(period);
      }}
    />
  );

  return (
    <View style={styles.pair}>
      {field('startDate', 'Start')}
      {!current && field('endDate', 'End')}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
});
