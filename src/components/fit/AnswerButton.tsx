import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { maxFontScale, radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';

interface Props {
  icon: string;
  label: string;
  /** Makes the button a toggle. */
  isSelected?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function AnswerButton({ icon, label, isSelected, disabled, onPress }: Props): ReactElement {
  const palette = usePalette();
  const color = isSelected ? palette.onPrimaryContainer : palette.primary;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        arrange.row,
        styles.button,
        { borderColor: isSelected ? palette.primaryContainer : palette.outlineVariant },
        isSelected && { backgroundColor: palette.primaryContainer },
        disabled && styles.disabled,
      ]}
    >
      <Icon source={isSelected ? 'check' : icon} size={18} color={color} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={maxFontScale.control}
        style={[arrange.shrink, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 120,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  disabled: { opacity: 0.45 },
});
