import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { Row } from './Row';

interface Props {
  icon: string;
  title: string;
  subtitle: string;
  value: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

export function SwitchRow({ value, disabled, onToggle, ...rowProps }: Props): ReactElement {
  return (
    <View style={[arrange.row, styles.row, disabled && styles.disabled]}>
      {/* Extends the touch target. Screen readers and the keyboard use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={onToggle}
        style={({ pressed }) => [arrange.fill, pressed && styles.pressed]}
      >
        <Row {...rowProps} />
      </Pressable>
      <Switch
        // React Native's Switch does not map aria-label to the native property.
        accessibilityLabel={rowProps.title}
        value={value}
        disabled={disabled}
        onValueChange={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.lg },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
