import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Menu } from '../overlays/Menu';
import { Muted } from '../display/Muted';
import { Touchable } from '../controls/Touchable';
import type { Option } from './bound.types';
import { FieldNote } from './FieldNote';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One choice out of many, from a menu. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
  disabled,
  style,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const chosen = options.find((option) => option.value === value)?.label ?? 'Choose…';
  return (
    <View style={style}>
      <Menu
        label={label}
        items={options.map((option) => ({
          ...option,
          selected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
        trigger={(open) => (
          <Touchable
            aria-label={`${label}: ${chosen}`}
            aria-haspopup="menu"
            onPress={open}
            disabled={disabled}
            style={[
              arrange.row,
              styles.box,
              disabled && styles.disabled,
              {
                borderColor: error ? palette.error : palette.outline,
                backgroundColor: palette.background,
              },
            ]}
          >
            <View style={arrange.fill}>
              <Muted variant="bodySmall" numberOfLines={1}>
                {label}
              </Muted>
              <Text variant="bodyLarge" numberOfLines={1}>
                {chosen}
              </Text>
            </View>
            <Icon source="menu-down" size={24} />
          </Touchable>
        )}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  disabled: { opacity: 0.45 },
});
