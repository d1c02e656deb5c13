import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { arrange } from '../../styles/arrange';
import { radius, space, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Muted } from '../display/Muted';
import { Touchable } from '../controls/Touchable';

interface Props {
  label: string;
  labelVariant?: 'bodyLarge' | 'bodyMedium' | 'titleMedium';
  detail?: string;
  /** `mixed` is for a group of which only some items are checked. */
  checked: boolean | 'mixed';
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** More under the label. Nothing tappable. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TickBox({
  label,
  labelVariant = 'bodyLarge',
  detail,
  checked,
  onChange,
  disabled,
  children,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const iconColor = checked ? palette.primary : palette.onSurfaceVariant;
  const checkedIcon = checked === 'mixed' ? 'minus-box' : 'checkbox-marked';
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={[styles.box, style]}
    >
      <Icon
        source={checked ? checkedIcon : 'checkbox-blank-outline'}
        size={24}
        color={disabled ? palette.onSurfaceDisabled : iconColor}
      />
      <View style={arrange.fill}>
        <Text variant={labelVariant}>{label}</Text>
        {Boolean(detail) && <Muted>{detail}</Muted>}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    borderRadius: radius.panel,
  },
});
