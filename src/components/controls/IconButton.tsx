import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Icon } from 'react-native-paper';
import { radius, TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { Touchable } from './Touchable';
import { memoizeButton } from './memoizeButton';

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  color?: string;
  ref?: Ref<View>;
}

export const IconButton = memoizeButton(function IconButton({
  icon,
  label,
  color,
  ...touchable
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} style={styles.button} {...touchable}>
      <Icon
        source={icon}
        size={22}
        color={touchable.disabled ? palette.onSurfaceDisabled : (color ?? palette.onSurfaceVariant)}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
