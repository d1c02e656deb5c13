import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import type { Option } from './bound.types';

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice out of a few, all in view. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const chosenLook = {
    backgroundColor: palette.primaryContainer,
    borderColor: palette.primaryContainer,
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? palette.onPrimaryContainer : palette.onSurfaceVariant;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, option.disabled && styles.disabled]}
          >
            <View style={[styles.chip, chosen ? chosenLook : { borderColor: palette.outline }]}>
              {chosen && <Icon source="check" size={16} color={color} />}
              <Text variant="labelLarge" style={{ color }}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.panel },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  disabled: { opacity: 0.45 },
});
