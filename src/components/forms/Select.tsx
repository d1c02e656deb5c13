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
            <Text variant="bodyLarge" numberOfLines={1} style={arrange.fill}>
              {chosen}
            </Text>
            <Icon source="menu-down" size={24} />
          </Touchable>
        )}
      />
      {/* Outside the trigger, which clips its content. */}
      <View aria-hidden style={styles.labelRow}>
        <Muted
          variant="bodySmall"
          numberOfLines={1}
          style={[styles.label, { backgroundColor: palette.background }]}
        >
          {label}
        </Muted>
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The lengths match Paper's outlined text input, whose label also sits on the border.
  box: {
    minHeight: 50,
    marginTop: 6,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  labelRow: {
    position: 'absolute',
    top: -2,
    pointerEvents: 'none',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
  },
  label: { flexShrink: 1, paddingHorizontal: space.xs },
  disabled: { opacity: 0.45 },
});
