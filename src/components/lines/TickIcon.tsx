import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_TARGET } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';

interface Props {
  checked: boolean;
  disabled: boolean;
}

export function TickIcon({ checked, disabled }: Props): ReactElement {
  const palette = usePalette();
  const color = checked ? palette.primary : palette.onSurfaceVariant;
  return (
    <View style={styles.box}>
      <Icon
        source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={disabled ? palette.onSurfaceDisabled : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
