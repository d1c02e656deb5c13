import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { arrange } from '@/styles/arrange';
import { maxFontScale, radius } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { IconButton } from '../../controls/IconButton';

interface Props<Value extends number> {
  label: string;
  /** In ascending order. */
  values: readonly Value[];
  value: number;
  valueLabel: string;
  onChange: (value: Value) => void;
  disabled: boolean;
}

export function Stepper<Value extends number>({
  label,
  values,
  value,
  valueLabel,
  onChange,
  disabled,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const renderButton = (icon: string, verb: string, nextValue: Value | undefined): ReactElement => (
    <IconButton
      icon={icon}
      label={`${verb} ${label.toLowerCase()}`}
      color={palette.primary}
      disabled={disabled || nextValue === undefined}
      onPress={() => nextValue !== undefined && onChange(nextValue)}
    />
  );
  return (
    <View role="group" aria-label={label} style={arrange.row}>
      <Text variant="bodyLarge" style={arrange.fill}>
        {label}
      </Text>
      <View style={[styles.control, { backgroundColor: palette.tones.neutral.tint }]}>
        {renderButton('minus', 'Reduce', values.filter((other) => other < value).at(-1))}
        <Text
          aria-live="polite"
          variant="labelLarge"
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.value}
        >
          {valueLabel}
        </Text>
        {renderButton(
          'plus',
          'Increase',
          values.find((other) => other > value),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  value: { minWidth: 84, textAlign: 'center' },
});
