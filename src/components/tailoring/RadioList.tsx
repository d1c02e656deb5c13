import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { Tag } from '../display/Tag';
import { Touchable } from '../controls/Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  detail: string;
  /** Disables the option, and is shown as the reason. */
  disabledLabel?: string;
}

interface Props<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group whose options each have a line of `detail`. */
export function RadioList<Value extends string>({
  label,
  options,
  value: selectedValue,
  onChange,
}: Props<Value>): ReactElement {
  const { tones, outlineVariant, onSurface, onSurfaceDisabled } = usePalette();

  const renderOption = ({
    value,
    label: name,
    detail,
    disabledLabel,
  }: RadioOption<Value>): ReactElement => {
    const checked = value === selectedValue;
    const { foreground, tint } = tones[checked ? 'primary' : 'neutral'];
    const colors = checked
      ? { borderColor: foreground, backgroundColor: tint }
      : { borderColor: outlineVariant };
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={checked}
        disabled={disabledLabel !== undefined}
        onPress={() => onChange(value)}
        style={[styles.option, colors]}
      >
        <Icon
          source={checked ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={disabledLabel ? onSurfaceDisabled : foreground}
        />
        <View style={[arrange.fill, arrange.tight]}>
          <View style={arrange.wrap}>
            <Text
              variant="titleSmall"
              style={[arrange.shrink, { color: disabledLabel ? foreground : onSurface }]}
            >
              {name}
            </Text>
            {disabledLabel !== undefined && <Tag label={disabledLabel} icon="lock-outline" />}
          </View>
          <Muted>{detail}</Muted>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  option: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
});
