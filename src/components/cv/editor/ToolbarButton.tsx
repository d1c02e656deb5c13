import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { maxFontScale, radius, space, TOUCH_TARGET } from '@/styles/metrics';
import { usePalette } from '@/styles/theme';
import { IconButton } from '../../controls/IconButton';
import { Touchable } from '../../controls/Touchable';
import { memoizeButton } from '../../controls/memoizeButton';

interface Props {
  icon: string;
  label: string;
  'aria-label'?: string;
  isIconOnly?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A text button with narrow padding, so that several fit across a phone. */
export const ToolbarButton = memoizeButton(function ToolbarButton({
  icon,
  label,
  isIconOnly,
  ...touchableProps
}: Props): ReactElement {
  const palette = usePalette();
  const color = touchableProps.disabled ? palette.onSurfaceDisabled : palette.primary;
  if (isIconOnly) return <IconButton icon={icon} label={label} color={color} {...touchableProps} />;
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon source={icon} size={20} color={color} />
      <Text variant="labelLarge" maxFontSizeMultiplier={maxFontScale.bar} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.panel,
  },
});
