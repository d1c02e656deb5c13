import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Muted } from '../layout/Muted';
import { Tag } from '../layout/Tag';
import { Touchable } from '../layout/Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  detail: string;
  /** Why it cannot be chosen. */
  barrier?: string;
}

interface Props<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** One choice out of several that each need a line of explanation. */
export function RadioList<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  const { tones, outlineVariant, onSurface, onSurfaceDisabled } = usePalette();

  const row = ({ value, label: name, detail, barrier }: RadioOption<Value>): ReactElement => {
    const checked = value === chosen;
    const { ink, tint } = tones[checked ? 'primary' : 'neutral'];
    const frame = checked
      ? { borderColor: ink, backgroundColor: tint }
      : { borderColor: outlineVariant };
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={checked}
        disabled={barrier !== undefined}
        onPress={() => onChoose(value)}
        style={[styles.option, frame]}
      >
        <Icon
          source={checked ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={barrier ? onSurfaceDisabled : ink}
        />
        <View style={[arrange.fill, arrange.tight]}>
          <View style={arrange.wrap}>
            <Text
              variant="titleSmall"
              style={[arrange.shrink, { color: barrier ? ink : onSurface }]}
            >
              {name}
            </Text>
            {barrier !== undefined && <Tag label={barrier} icon="lock-outline" />}
          </View>
          <Muted>{detail}</Muted>
        </View>
      </Touchable>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(row)}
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
